import { useStore } from 'zustand';

import { useAccount } from '../../../context/AccountContext';
import { storedDrafts } from '../lib/drafts';
import { storedOutbox } from '../lib/Outbox';

/** Whether signing out would discard a pending message, a refused one or a draft. */
export function useHasUnsentMessages(): boolean {
  const { storage } = useAccount();
  const hasOutboxEntries = useStore(
    storage.open(storedOutbox).store,
    entries => entries.length > 0,
  );
  const hasDrafts = useStore(storage.open(storedDrafts).store, drafts =>
    Object.values(drafts).some(draft => draft?.trim()),
  );
  return hasOutboxEntries || hasDrafts;
}
