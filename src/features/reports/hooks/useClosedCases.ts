import { useEffect } from 'react';

import type { Report } from '../../../api/reports';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { addOpenReportIds, storedOpenReportIds } from '../lib/openCases';
import { useReports } from './useReports';

/** The reports that have closed since this device saw them open. */
export function useClosedCases(): { reports: Report[]; dismiss(): void } {
  const storedIds = useAccount().storage.open(storedOpenReportIds);
  const openIds = useStoredValue(storedOpenReportIds);
  const { data } = useReports();
  const reports = (data ?? []).filter(
    report => report.closedAt !== null && openIds.includes(report.id),
  );

  useEffect(() => {
    if (data?.length) {
      runDetached(
        'Storing open reports',
        storedIds.update(ids => addOpenReportIds(ids, data)),
      );
    }
  }, [data, storedIds]);

  return {
    reports,
    dismiss: () =>
      runDetached(
        'Dismissing closed cases',
        storedIds.update(ids =>
          ids.filter(id => !reports.some(report => report.id === id)),
        ),
      ),
  };
}
