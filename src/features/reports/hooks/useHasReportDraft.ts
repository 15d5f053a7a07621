import { useStoredValue } from '../../../context/AccountContext';
import { storedReportDrafts } from '../lib/reportDraft';

export function useHasReportDraft(): boolean {
  return useStoredValue(storedReportDrafts).length > 0;
}
