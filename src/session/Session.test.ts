import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildLocalImage } from '../../dev/gateways';
import {
  buildMe,
  closeRuntime,
  getAccount,
  launchRuntime,
  launchSignedIn,
  server,
  TEST_TOKENS,
} from '../../dev/testing';
import { recordPickedImages } from '../storage/pickedImages';
import { getGeofencesKey } from '../storage/secureKeys';
import { persistedQuery } from './queryClient';

const NEW_TOKENS = { access: 'access-2', refresh: 'refresh-2' };
const storedDraft = { name: 'draft', initialValue: '', isUnsent: true };
const storedCache = { name: 'cache', initialValue: '' };

/** `/nearby` accepts only the refreshed access token. */
function expireAccessToken() {
  server
    .onGet('/nearby')
    .reply(({ headers }) =>
      headers?.Authorization === `Bearer ${NEW_TOKENS.access}`
        ? [200, 'accepted']
        : [401, { code: 'not_authenticated' }],
    );
}

describe('token refresh', () => {
  beforeEach(expireAccessToken);

  test('five 401s at once give one refresh', async () => {
    const { account } = await launchSignedIn();
    server.onPost('/auth/refresh').reply(200, NEW_TOKENS);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => account.http.get('/nearby')),
    );

    expect(responses.map(({ data }) => data)).toEqual(
      Array(5).fill('accepted'),
    );
    expect(server.history.post).toHaveLength(1);
  });

  test('a request is repeated only once', async () => {
    const { account } = await launchSignedIn();
    server
      .onPost('/auth/refresh')
      .reply(200, { ...NEW_TOKENS, access: 'other' });

    await expect(account.http.get('/nearby')).rejects.toThrow();

    expect(
      server.history.get.filter(({ url }) => url === '/nearby'),
    ).toHaveLength(2);
  });

  test('a refused refresh signs out', async () => {
    const { account, runtime } = await launchSignedIn();
    server.onPost('/auth/refresh').reply(401, { code: 'not_authenticated' });

    await expect(account.http.get('/nearby')).rejects.toThrow();

    expect(runtime.session.store.getState().signOutReason).toBe('expired');
  });

  test.each([
    ['a timeout', handler => handler.timeout()],
    ['a network error', handler => handler.networkError()],
    ['a 502', handler => handler.reply(502, '<html>')],
    ["a captive portal's 401", handler => handler.reply(401, '<html>')],
  ])('%s during the refresh keeps the session', async (_, failRefresh) => {
    const { account, runtime } = await launchSignedIn();
    failRefresh(server.onPost('/auth/refresh'));

    await expect(account.http.get('/nearby')).rejects.toThrow();

    expect(getAccount(runtime)).toBe(account);
  });
});

test.each([
  ['account_banned', 'banned'],
  ['profile_required', null],
])('a 403 with %s gives the sign-out reason %s', async (code, expected) => {
  const { account, runtime } = await launchSignedIn();
  server.onGet('/nearby').reply(403, { code });

  await expect(account.http.get('/nearby')).rejects.toThrow(code);

  expect(runtime.session.store.getState().signOutReason).toBe(expected);
});

test('a member who opens the app offline stays signed in', async () => {
  const { device, runtime } = await launchSignedIn();
  closeRuntime(runtime);
  server.onGet('/me').networkError();

  const account = getAccount(await launchRuntime(device));

  expect(account.me.get()).toEqual(buildMe());
});

test('a persisted query is there before any response after a restart', async () => {
  const { account, device, runtime } = await launchSignedIn();
  await account.queryClient.fetchQuery({
    ...persistedQuery,
    queryKey: ['nearby'],
    queryFn: () => ['Ana'],
  });
  closeRuntime(runtime);

  const { queryClient } = getAccount(await launchRuntime(device));

  expect(queryClient.getQueryData(['nearby'])).toEqual(['Ana']);
});

test('a slow /me response does not undo a confirmed change', async () => {
  const { account } = await launchSignedIn({ me: { hidden: false } });
  const refresh = account.refreshMe();

  account.setMe({ hidden: true });
  await refresh;

  expect(account.me.get().hidden).toBe(true);
});

test('two sign-ins at once open one account', async () => {
  server.onGet('/me').reply(200, buildMe());
  const { session } = await launchRuntime();
  const listener = jest.fn();
  session.store.subscribe(listener);

  await Promise.all([session.signIn(TEST_TOKENS), session.signIn(NEW_TOKENS)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a late second sign-in keeps the open account', async () => {
  const { account, runtime } = await launchSignedIn();

  await runtime.session.signIn(NEW_TOKENS);

  expect(getAccount(runtime)).toBe(account);
});

describe('signing out', () => {
  beforeEach(() => server.onPost('/auth/logout').reply(204));

  test('by choice erases everything that the account stored', async () => {
    const { account, runtime } = await launchSignedIn();
    await account.storage.open(storedDraft).set('hello');

    await runtime.session.signOut('requested');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('by force keeps only what is unsent', async () => {
    const { account, runtime } = await launchSignedIn();
    await account.storage.open(storedDraft).set('hello');
    await account.storage.open(storedCache).set('Ana');

    await runtime.session.signOut('expired');
    await runtime.session.signIn(TEST_TOKENS);

    const { storage } = getAccount(runtime);
    expect(storage.open(storedDraft).get()).toBe('hello');
    expect(storage.open(storedCache).get()).toBe('');
  });

  test('after deletion removes the geofences, without their service', async () => {
    const { account, device, runtime } = await launchSignedIn();
    await device.gateways.secureStorage.setItem(
      getGeofencesKey(account.id),
      '{}',
    );

    await runtime.session.signOut('deleted');

    expect(device.getState().secureItems).toEqual({});
  });

  test('a late write does not restore erased data', async () => {
    const { account, runtime } = await launchSignedIn();
    await runtime.session.signOut('requested');

    await account.storage.open(storedCache).set('Ana');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('erases the data even when the keystore fails', async () => {
    const { device, runtime } = await launchSignedIn();
    jest
      .spyOn(device.gateways.secureStorage, 'removeItem')
      .mockRejectedValue(new Error('Keystore unavailable'));

    await runtime.session.signOut('requested');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('repeats a failed revocation on return to the foreground', async () => {
    const { device, runtime } = await launchSignedIn();
    server.onPost('/auth/logout').timeout();
    await runtime.session.signOut('requested');
    await waitFor(() => expect(server.history.post).toHaveLength(1));

    device.update({ isForeground: false });
    device.update({ isForeground: true });

    await waitFor(() => expect(server.history.post).toHaveLength(2));
  });

  test("deletes the account's images, and not an earlier account's", async () => {
    const { account, device, runtime } = await launchSignedIn();
    await recordPickedImages(account.storage, [buildLocalImage('first.jpg')]);
    await runtime.session.signOut('expired');
    server.onGet('/me').reply(200, buildMe({ id: 'second' }));
    await runtime.session.signIn(TEST_TOKENS);
    const ownImages = [buildLocalImage('second.jpg')];
    await recordPickedImages(getAccount(runtime).storage, ownImages);

    await runtime.session.signOut('requested');

    expect(device.getState().deletedImages).toEqual(ownImages);
  });

  test('offline revokes the session after reconnecting', async () => {
    const { device, runtime } = await launchSignedIn();
    device.update({ isOnline: false });
    server.onPost('/auth/logout').networkError();
    await runtime.session.signOut('requested');
    await waitFor(() => expect(server.history.post).toHaveLength(1));

    server.onPost('/auth/logout').reply(204);
    device.update({ isOnline: true });

    await waitFor(() => expect(server.history.post).toHaveLength(2));
  });
});
