import { useStore } from 'zustand';

import { useAccount, useMe } from '../../../context/AccountContext';
import { hasSavedProfile, storedSetupDraft } from '../lib/setupDraft';

/**
 * A submitted draft keeps setup open until its location step is done. Any other
 * draft gives way to a profile that was finished on another device.
 */
export function useIsOnboardingComplete(): boolean {
  const me = useMe();
  const { store } = useAccount().storage.open(storedSetupDraft);
  const isFinishing = useStore(store, draft => draft?.isSubmitted === true);
  return me.status === 'active' && hasSavedProfile(me) && !isFinishing;
}
