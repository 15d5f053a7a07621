import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { createContactBook } from '../lib/ContactBook';
import { createPanicCountdown } from '../lib/PanicCountdown';
import { createShareTracker } from '../lib/ShareTracker';

/** Resumes stored shares and an interrupted countdown, then syncs the trusted contacts. */
export function useSafetyServices(): void {
  const account = useAccount();
  useEffect(() => {
    account.getService(createShareTracker);
    account.getService(createPanicCountdown);
    account.getService(createContactBook);
  }, [account]);
}
