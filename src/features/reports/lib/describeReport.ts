import type { ReportCategory } from '../../../api/reports';
import { isolateDirection } from '../../../lib/text';
import { CATEGORY_LABELS } from './reportRules';

/** "Harassment · Tiago"; either part may be absent. */
export function formatReportTitle(
  category: ReportCategory | null,
  subjectName?: string | null,
): string {
  const parts = [
    category ? CATEGORY_LABELS[category] : 'Report',
    subjectName && isolateDirection(subjectName),
  ];
  return parts.filter(Boolean).join(' · ');
}
