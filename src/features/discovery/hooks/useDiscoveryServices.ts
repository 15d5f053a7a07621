import { useEffect } from 'react';

import { createSocketClient } from '../../../api/socket';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { BLOCKS_KEY } from '../../blocking/hooks/useBlockedMembers';
import { refetchMembers, refreshVisibility } from '../lib/discoveryCache';
import { createPresenceReporter } from '../lib/PresenceReporter';

/** Reports presence and applies blocks on every screen of the signed-in app. */
export function useDiscoveryServices(): void {
  const account = useAccount();

  useEffect(
    () => account.getService(createPresenceReporter).start(),
    [account],
  );

  useEffect(() => {
    const { queryClient } = account;
    const socket = account.getService(createSocketClient);
    const cleanups = [
      socket.on('visibility:update', () => {
        refreshVisibility(queryClient);
        runDetached(
          'Refetching blocks',
          queryClient.invalidateQueries({ queryKey: BLOCKS_KEY }),
        );
      }),
      // After these, a `visibility:update` may have been lost.
      socket.on('connect', () => refetchMembers(queryClient)),
      socket.on('sync:required', () => refetchMembers(queryClient)),
    ];
    return () => cleanups.forEach(cleanup => cleanup());
  }, [account]);
}
