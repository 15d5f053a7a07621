import { launchSignedIn, server } from '../../dev/testing';
import { advanceTime } from '../../dev/testing/chat';
import { fakeSocket, NO_ACK } from '../../dev/testing/fakeSocket';
import { MINUTE_MS } from '../lib/time';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import { createSocketClient } from './socket';

const NEW_TOKENS = { access: 'access-2', refresh: 'refresh-2' };
const READ = { conversationId: 'conversation-1', messageId: 'message-1' };

jest.useFakeTimers();

async function startSocket() {
  const signedIn = await launchSignedIn();
  const socket = signedIn.account.getService(createSocketClient);
  socket.start();
  await advanceTime();
  return { ...signedIn, socket };
}

function refuseFirstToken() {
  fakeSocket.getRefusalCode = token =>
    token === 'access-1' ? 'not_authenticated' : null;
}

test('refreshes a token that expired while offline, then connects', async () => {
  const { device, socket } = await startSocket();
  device.update({ isOnline: false });
  refuseFirstToken();
  server.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  device.update({ isOnline: true });
  await advanceTime();

  expect(socket.isConnected()).toBe(true);
  expect(fakeSocket.handshakeTokens.at(-1)).toBe('access-2');
});

test('reconnects with a new token when the server ends an expired one', async () => {
  await startSocket();
  server.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  fakeSocket.emit('session:revoked', { code: 'token_expired' });
  fakeSocket.disconnect();
  await advanceTime(MINUTE_MS);

  expect(fakeSocket.handshakeTokens).toEqual(['access-1', 'access-2']);
});

test('stays signed in and retries when the refresh cannot reach the server', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  refuseFirstToken();
  server.onPost('/auth/refresh').networkErrorOnce();
  server.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const { socket } = await startSocket();
  await advanceTime(MINUTE_MS);

  expect(socket.isConnected()).toBe(true);
});

test('backs off while the server refuses every new token', async () => {
  fakeSocket.getRefusalCode = () => 'not_authenticated';
  server.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await startSocket();

  expect(fakeSocket.handshakeTokens).toHaveLength(2);
});

test('connects again after the server was unavailable', async () => {
  fakeSocket.getRefusalCode = () => 'service_unavailable';
  const { socket } = await startSocket();
  fakeSocket.getRefusalCode = () => null;

  await advanceTime(MINUTE_MS);

  expect(socket.isConnected()).toBe(true);
});

test('signs out when the account is banned', async () => {
  const { runtime } = await startSocket();

  fakeSocket.emit('session:revoked', { code: 'account_banned' });
  await advanceTime();

  expect(runtime.session.store.getState().signOutReason).toBe('banned');
});

test('replaces a connection that stops acknowledging', async () => {
  const { socket } = await startSocket();
  fakeSocket.handleRequest = () => NO_ACK;

  const outcome = socket.request('message:read', READ).catch(error => error);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(fakeSocket.handshakeTokens).toHaveLength(2);
});

test('stays disconnected after the account closes', async () => {
  const { account, device } = await startSocket();

  account.close();
  device.update({ isOnline: false });
  device.update({ isOnline: true });
  await advanceTime(MINUTE_MS);

  expect(fakeSocket.isConnected()).toBe(false);
});
