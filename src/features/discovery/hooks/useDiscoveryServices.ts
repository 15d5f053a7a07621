import { useEffect } from 'react';

import { createSocketClient } from '../../../api/socket';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { BLOCKS_KEY } from '../../blocking/hooks/useBlockedMembers';
import { refreshVisibility } from '../lib/discoveryCache';
import { createPresenceReporter } from '../lib/PresenceReporter';

/** Reports presence and applies blocks on every screen of the signed-in app. */
export function useDiscoveryServices(): void {
  const account = useAccount();

  useEffect(
    () => account.getService(createPresenceReporter).start(),
    [account],
  );

  useEffect(
    () =>
      account.getService(createSocketClient).on('visibility:update', () => {
        refreshVisibility(account.queryClient);
        runDetached(
          'Refetching blocks',
          account.queryClient.invalidateQueries({ queryKey: BLOCKS_KEY }),
        );
      }),
    [account],
  );
}
