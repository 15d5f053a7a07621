import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  closeRuntime,
  getAccount,
  getRequestBodies,
  launchRuntime,
  launchSignedIn,
  server,
} from '../../../../dev/testing';
import {
  disconnectServer,
  LIA,
  PEDRO,
  reconnectServer,
  serveSafetyRoutes,
} from '../../../../dev/testing/safety';
import { createContactBook } from './ContactBook';
import { SYNC_RETRY_DELAY_MS } from './SyncLoop';

beforeEach(() => jest.useFakeTimers());

async function openContactBook(serverContacts = [LIA]) {
  serveSafetyRoutes(serverContacts);
  const signedIn = await launchSignedIn();
  const contactBook = signedIn.account.getService(createContactBook);
  await jest.advanceTimersByTimeAsync(0);
  return { ...signedIn, contactBook };
}

test("a new phone receives the account's contacts", async () => {
  const { contactBook } = await openContactBook([LIA, PEDRO]);

  expect(contactBook.getContacts()).toMatchObject([LIA, PEDRO]);
});

test('a contact added offline survives a restart', async () => {
  const { contactBook, device, runtime } = await openContactBook([]);
  disconnectServer();
  await contactBook.addContact('Pedro', PEDRO.phoneE164);

  closeRuntime(runtime);
  const account = getAccount(await launchRuntime(device));

  expect(account.getService(createContactBook).getContacts()).toMatchObject([
    { name: 'Pedro', isSynced: false },
  ]);
});

test('a contact added offline syncs once the server answers', async () => {
  const { contactBook } = await openContactBook([]);
  disconnectServer();
  await contactBook.addContact('Pedro', PEDRO.phoneE164);
  await jest.advanceTimersByTimeAsync(0);

  reconnectServer();
  await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

  expect(contactBook.getContacts()).toMatchObject([{ isSynced: true }]);
});

test('a contact removed offline does not return from the server', async () => {
  const { contactBook } = await openContactBook([LIA]);
  disconnectServer();
  await contactBook.removeContact(LIA.id);
  await jest.advanceTimersByTimeAsync(0);

  reconnectServer([LIA]);
  await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

  expect(contactBook.getContacts()).toEqual([]);
});

test('a contact that the server refuses stays usable', async () => {
  const { contactBook } = await openContactBook([]);
  server
    .onPost('/trusted-contacts')
    .reply(409, { code: 'contact_limit_reached' });

  await contactBook.addContact('Pedro', PEDRO.phoneE164);
  await jest.advanceTimersByTimeAsync(0);

  expect(contactBook.getContacts()).toMatchObject([{ isSynced: false }]);
});

test('a duplicate number is refused with the name that it has', async () => {
  const { contactBook } = await openContactBook([LIA]);

  expect(contactBook.findRefusal(LIA.phoneE164)).toBe(
    'This number is already saved for Lia.',
  );
});

test('a sixth contact is refused', async () => {
  const { contactBook } = await openContactBook(
    ['1', '2', '3', '4', '5'].map(id => ({
      id,
      name: id,
      phoneE164: `+551191234000${id}`,
    })),
  );

  expect(contactBook.findRefusal(LIA.phoneE164)).toMatch('Remove one');
});

test('a contact that cannot be stored still reaches the server', async () => {
  const { contactBook } = await openContactBook([]);
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    contactBook.addContact('Pedro', PEDRO.phoneE164),
  ).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequestBodies('post', /contacts/)).toMatchObject([
    { name: 'Pedro' },
  ]);
});
