import { runDetached } from '../../../lib/logError';
import { countCharacters } from '../../../lib/text';
import type { Account } from '../../../session/Account';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

export const MAX_MESSAGE_LENGTH = 1000;

/** Keyed by the other member's `userId`. */
export const storedDrafts: StoredValueDefinition<
  Partial<Record<string, string>>
> = { name: 'chatDrafts', initialValue: {}, isUnsent: true };

export function getDraft(account: Account, userId: string): string {
  return account.storage.open(storedDrafts).get()[userId] ?? '';
}

export function saveDraft(
  account: Account,
  userId: string,
  text: string,
): void {
  const stored = account.storage.open(storedDrafts);
  const drafts = { ...stored.get(), [userId]: text };
  if (text === '') {
    delete drafts[userId];
  }
  runDetached('Storing a draft', stored.set(drafts));
}

/** The text that the server stores for `draft`. */
export function normalizeBody(draft: string): string {
  return draft.trim().normalize('NFC');
}

export function isSendable(draft: string): boolean {
  const length = countCharacters(normalizeBody(draft));
  return length > 0 && length <= MAX_MESSAGE_LENGTH;
}
