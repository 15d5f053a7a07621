import { useStore } from 'zustand';

import { useAccount, useMe } from '../../../context/AccountContext';
import { storedSetupDraft } from '../lib/setupDraft';

/** The draft outlasts the saved profile, until the location step is done. */
export function useIsOnboardingComplete(): boolean {
  const { status, hasProfile } = useMe();
  const { store } = useAccount().storage.open(storedSetupDraft);
  const hasDraft = useStore(store, draft => draft !== null);
  return status === 'active' && hasProfile && !hasDraft;
}
