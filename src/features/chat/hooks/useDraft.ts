import { useStore } from 'zustand';

import { useAccount } from '../../../context/AccountContext';
import { storedDrafts } from '../lib/drafts';

/** The unsent text for the member `userId`. Write it with `saveDraft`. */
export function useDraft(userId: string): string {
  const { store } = useAccount().storage.open(storedDrafts);
  return useStore(store, drafts => drafts[userId] ?? '');
}
