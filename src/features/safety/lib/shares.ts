import type { TrustedContact } from '../../../api/safety';
import type { Schemas } from '../../../api/types';
import { runDetached } from '../../../lib/logError';
import { MINUTE_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

type NewShare = Schemas['CreateShareRequest'];

export type ShareDuration = NewShare['durationMinutes'];

export const PANIC_DURATION_MINUTES = 240;

/** A share that this device started. */
export interface LocalShare extends Pick<
  NewShare,
  'id' | 'token' | 'kind' | 'durationMinutes' | 'policeNumber'
> {
  recipients: TrustedContact[];
  /** Epoch milliseconds on the device's clock, as are the times of `lastUpload`. */
  startedAt: number;
  /** `stopped` and `expired` last until the server has confirmed them. */
  status: 'running' | 'stopped' | 'expired';
  isRegistered: boolean;
  /** The last position that the server accepted. */
  lastUpload: { sentAt: number; recordedAt: number } | null;
  /** What happened when the app last offered the text. */
  textStatus: 'notOffered' | 'composerOpened' | 'composerUnavailable';
}

export const storedShares: StoredValueDefinition<LocalShare[]> = {
  name: 'shares',
  initialValue: [],
  isUnsent: true,
};

/** A full disk must not hold up a share, which keeps running from memory. */
export function updateShares(
  account: Account,
  update: (shares: LocalShare[]) => LocalShare[],
): void {
  runDetached(
    'Storing location shares',
    account.storage.open(storedShares).update(update),
  );
}

export function getExpiryTime(share: LocalShare): number {
  return share.startedAt + share.durationMinutes * MINUTE_MS;
}

/** Compares the time too: the expiry timer does not fire in a suspended app. */
export function isRunning(share: LocalShare): boolean {
  return share.status === 'running' && Date.now() < getExpiryTime(share);
}

export function patchShare(
  shareId: string,
  changes: Partial<LocalShare>,
): (shares: LocalShare[]) => LocalShare[] {
  return shares =>
    shares.map(share =>
      share.id === shareId ? { ...share, ...changes } : share,
    );
}

/** 128 random bits as base64url. */
export function createShareToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}
