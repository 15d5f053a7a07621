import type { Me } from '../../../api/types';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import type { StoredValueDefinition } from '../../../storage/StoredValue';
import { getProfileValues, type ProfileValues } from './profileValues';

export const SETUP_STEPS = [
  'BirthDate',
  'Name',
  'Photos',
  'Bio',
  'Interests',
  'Location',
] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupDraft {
  step: SetupStep;
  values: ProfileValues;
  /** Whether this device has sent `values` to the server. */
  isSubmitted: boolean;
}

/** Null before setup starts and after its last step. */
export const storedSetupDraft: StoredValueDefinition<SetupDraft | null> = {
  name: 'setupDraft',
  initialValue: null,
  isUnsent: true,
};

/** Stays true when a moderator removes the last photo, unlike `hasProfile`. */
export function hasSavedProfile(me: Me): boolean {
  return me.displayName !== '';
}

export function getSetupDraft(account: Account): SetupDraft {
  const me = account.me.get();
  return (
    account.storage.open(storedSetupDraft).get() ?? {
      step: me.birthDate === null ? 'BirthDate' : 'Name',
      values: getProfileValues(me),
      isSubmitted: false,
    }
  );
}

export function updateSetupDraft(
  account: Account,
  changes: Partial<SetupDraft>,
): void {
  const draft = { ...getSetupDraft(account), ...changes };
  runDetached(
    'Storing the setup draft',
    account.storage.open(storedSetupDraft).set(draft),
  );
}

export function finishSetup(account: Account): void {
  runDetached(
    'Finishing setup',
    account.storage.open(storedSetupDraft).set(null),
  );
}
