import type { Report } from '../../../api/reports';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

/** Reports that this device saw open, until their closing notice is dismissed. */
export const storedOpenReportIds: StoredValueDefinition<string[]> = {
  name: 'openReportIds',
  initialValue: [],
};

export function addOpenReportIds(ids: string[], reports: Report[]): string[] {
  const openReports = reports.filter(report => report.closedAt === null);
  return [...new Set([...ids, ...openReports.map(report => report.id)])];
}
