import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { createContactBook } from '../lib/ContactBook';
import { createShareTracker } from '../lib/ShareTracker';

/** Resumes stored shares, then syncs the trusted contacts. */
export function useSafetyServices(): void {
  const account = useAccount();
  useEffect(() => {
    account.getService(createShareTracker);
    account.getService(createContactBook);
  }, [account]);
}
