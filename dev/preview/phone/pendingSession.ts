import { storedMe } from '../../../src/session/Account';
import { CredentialStore } from '../../../src/session/credentials';
import { ScopedStorage } from '../../../src/storage/ScopedStorage';
import { PENDING_SESSION_KEY, type PendingSession } from '../launchOptions';
import { device } from './device';

/** Stores what the app's own sign-in stores, so that it starts signed in. */
export async function installPendingSession(): Promise<void> {
  const json = sessionStorage.getItem(PENDING_SESSION_KEY);
  if (json === null) {
    return;
  }
  const { me, tokens }: PendingSession = JSON.parse(json);
  const storage = await ScopedStorage.loadForAccount(me.id);
  await storage.open(storedMe).set(me);
  await new CredentialStore(device.gateways.secureStorage).save({
    accountId: me.id,
    tokens,
  });
  sessionStorage.removeItem(PENDING_SESSION_KEY);
}
