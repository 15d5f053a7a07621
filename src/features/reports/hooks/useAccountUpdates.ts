import { useEffect } from 'react';

import { createSocketClient } from '../../../api/socket';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { REPORTS_KEY } from './useReports';
import { WARNINGS_KEY } from './useWarnings';

/** After `connect` and `sync:required`, an `account:update` may have been lost. */
const EVENT_NAMES = ['account:update', 'connect', 'sync:required'] as const;

/** Refetches what a moderator's decision can change. */
export function useAccountUpdates(): void {
  const account = useAccount();

  useEffect(() => {
    function refetchAccount(): void {
      runDetached('Refreshing /me', account.refreshMe());
      for (const queryKey of [WARNINGS_KEY, REPORTS_KEY]) {
        runDetached(
          'Refetching after a decision',
          account.queryClient.invalidateQueries({ queryKey }),
        );
      }
    }

    const socket = account.getService(createSocketClient);
    const cleanups = EVENT_NAMES.map(name => socket.on(name, refetchAccount));
    return () => cleanups.forEach(cleanup => cleanup());
  }, [account]);
}
