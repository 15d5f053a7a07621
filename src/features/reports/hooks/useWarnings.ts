import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  acknowledgeWarning,
  fetchWarnings,
  type Warning,
} from '../../../api/reports';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { persistedQuery } from '../../../session/queryClient';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

export const WARNINGS_KEY = ['warnings'];

const storedAcknowledgedIds: StoredValueDefinition<string[]> = {
  name: 'acknowledgedWarningIds',
  initialValue: [],
  isUnsent: true,
};

/**
 * The unacknowledged warnings. An acknowledgement takes effect offline, and is
 * sent again after each fetch that still lists its warning.
 */
export function useWarnings(): {
  warnings: Warning[];
  acknowledge(warningId: string): void;
} {
  const { http, storage } = useAccount();
  const acknowledgedIds = useStoredValue(storedAcknowledgedIds);
  const { data, dataUpdatedAt } = useQuery({
    ...persistedQuery,
    queryKey: WARNINGS_KEY,
    queryFn: () => fetchWarnings(http),
  });

  useEffect(() => {
    for (const { id } of data ?? []) {
      if (acknowledgedIds.includes(id)) {
        runDetached('Acknowledging a warning', acknowledgeWarning(http, id));
      }
    }
  }, [acknowledgedIds, data, dataUpdatedAt, http]);

  return {
    warnings: data?.filter(({ id }) => !acknowledgedIds.includes(id)) ?? [],
    acknowledge: warningId =>
      runDetached(
        'Storing an acknowledgement',
        storage.open(storedAcknowledgedIds).update(ids => [...ids, warningId]),
      ),
  };
}
