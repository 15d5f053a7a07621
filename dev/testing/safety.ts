import type { TrustedContact } from '../../src/api/safety';
import { storedContacts } from '../../src/features/safety/lib/ContactBook';
import type { Account } from '../../src/session/Account';
import { server } from './testRuntime';

export const LIA = { id: 'lia', name: 'Lia', phoneE164: '+5511912345678' };
export const PEDRO = {
  id: 'pedro',
  name: 'Pedro',
  phoneE164: '+5581998765432',
};

/** Accepts every safety request, and keeps the contacts as the server would. */
export function serveSafetyRoutes(initialContacts: TrustedContact[] = []) {
  let contacts = initialContacts;
  server
    .onGet('/trusted-contacts')
    .reply(() => [200, { results: contacts, nextCursor: null }]);
  server.onPost('/trusted-contacts').reply(({ data }) => {
    contacts = [...contacts, JSON.parse(data)];
    return [201];
  });
  server.onDelete(/trusted-contacts/).reply(({ url }) => {
    contacts = contacts.filter(({ id }) => !url?.endsWith(id));
    return [204];
  });
  server.onGet('/shares').reply(200, { results: [], nextCursor: null });
  server.onPost('/shares').reply(201, { active: true, remainingSeconds: 0 });
  server.onPut(/shares/).reply(204);
  server.onDelete(/shares/).reply(204);
}

/** Replaces every handler with a network error, and clears the history. */
export function disconnectServer() {
  server.reset();
  server.onAny().networkError();
}

export function reconnectServer(contacts: TrustedContact[] = []) {
  server.reset();
  serveSafetyRoutes(contacts);
}

export function storeContacts(account: Account, contacts: TrustedContact[]) {
  return account.storage.open(storedContacts).set({
    contacts: contacts.map(contact => ({ ...contact, isSynced: true })),
    removedIds: [],
  });
}
