import type { Report } from '../../../api/reports';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import type { StoredValueDefinition } from '../../../storage/StoredValue';
import { useReports } from './useReports';

const storedDismissedIds: StoredValueDefinition<string[]> = {
  name: 'dismissedReportIds',
  initialValue: [],
};

/**
 * The closed reports whose notice has not been dismissed since sign-in. A case
 * may close while the member is signed out, so each sign-in announces them once.
 */
export function useClosedCases(): { reports: Report[]; dismiss(): void } {
  const { storage } = useAccount();
  const dismissedIds = useStoredValue(storedDismissedIds);
  const { data = [] } = useReports();
  const reports = data.filter(
    ({ id, closedAt }) => closedAt !== null && !dismissedIds.includes(id),
  );

  return {
    reports,
    dismiss: () =>
      runDetached(
        'Dismissing closed cases',
        storage
          .open(storedDismissedIds)
          .update(ids => [...ids, ...reports.map(report => report.id)]),
      ),
  };
}
