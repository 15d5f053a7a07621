import { buildMe, getAccount, server } from '../../../../dev/testing';
import {
  advanceTime,
  ANA,
  BRUNO,
  launchChat,
  relaunchChat,
  startChatServer,
  type FakeChatServer,
} from '../../../../dev/testing/chat';
import { fakeSocket, NO_ACK } from '../../../../dev/testing/fakeSocket';
import { REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import { SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import { createChat } from './Chat';
import { getDraft, saveDraft } from './drafts';
import { RETRY_DELAY_MS, storedOutbox } from './Outbox';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
});

function getEntries(account: Account) {
  return account.storage.open(storedOutbox).get();
}

/** Replaces the server's handling of the next request only. */
function interceptNextRequest(handler: typeof fakeSocket.handleRequest) {
  const { handleRequest } = fakeSocket;
  fakeSocket.handleRequest = request => {
    fakeSocket.handleRequest = handleRequest;
    return handler(request);
  };
}

function loseNextAck() {
  interceptNextRequest(request => {
    chatServer.handleRequest(request);
    return NO_ACK;
  });
}

function refuseNextSend(code: string, retryAfterSeconds?: number) {
  interceptNextRequest(() => ({ error: { code, retryAfterSeconds } }));
}

test('a lost ack is resent with the same clientId and stores one message', async () => {
  const { account, chat } = await launchChat();
  loseNextAck();

  chat.outbox.enqueue(ANA, 'Hello');
  await advanceTime(REQUEST_TIMEOUT_MS + RETRY_DELAY_MS);

  expect(fakeSocket.requests).toHaveLength(2);
  expect(chatServer.listOwnBodies()).toEqual(['Hello']);
  expect(getEntries(account)).toEqual([]);
});

test('an app killed mid-send finishes the send once after a restart', async () => {
  const launch = await launchChat();
  loseNextAck();
  launch.chat.outbox.enqueue(ANA, 'Hello');
  await advanceTime();

  const { account } = await relaunchChat(launch);

  expect(fakeSocket.requests).toHaveLength(2);
  expect(chatServer.listOwnBodies()).toEqual(['Hello']);
  expect(getEntries(account)).toEqual([]);
});

test('three messages queued offline are sent in order', async () => {
  const { chat, device } = await launchChat();
  device.update({ isOnline: false });
  ['One', 'Two', 'Three'].forEach(body => chat.outbox.enqueue(ANA, body));

  device.update({ isOnline: true });
  await advanceTime();

  expect(chatServer.listOwnBodies()).toEqual(['One', 'Two', 'Three']);
});

test('the second message waits for the ack of the first', async () => {
  const { chat } = await launchChat();
  loseNextAck();

  chat.outbox.enqueue(ANA, 'One');
  chat.outbox.enqueue(ANA, 'Two');
  await advanceTime(REQUEST_TIMEOUT_MS - 1);

  expect(chatServer.listOwnBodies()).toEqual(['One']);
});

test('a queued message is sent after the token expired while offline', async () => {
  const { chat, device } = await launchChat();
  device.update({ isOnline: false });
  chat.outbox.enqueue(ANA, 'Hello');
  fakeSocket.getRefusalCode = token =>
    token === 'access-1' ? 'not_authenticated' : null;
  server.onPost('/auth/refresh').reply(200, { access: 'a2', refresh: 'r2' });

  device.update({ isOnline: true });
  await advanceTime();

  expect(chatServer.listOwnBodies()).toEqual(['Hello']);
});

test('a rate-limited message is resent after retryAfterSeconds', async () => {
  const { chat } = await launchChat();
  refuseNextSend('rate_limited', 30);
  chat.outbox.enqueue(ANA, 'Hello');
  await advanceTime(29 * SECOND_MS);
  expect(chatServer.listOwnBodies()).toEqual([]);

  await advanceTime(SECOND_MS);

  expect(chatServer.listOwnBodies()).toEqual(['Hello']);
});

test('a refused message is kept and does not block the next', async () => {
  const { account, chat } = await launchChat();
  refuseNextSend('recipient_unavailable');

  chat.outbox.enqueue(ANA, 'For Ana');
  chat.outbox.enqueue(BRUNO, 'For Bruno');
  await advanceTime();

  expect(chatServer.listOwnBodies()).toEqual(['For Bruno']);
  expect(getEntries(account)).toMatchObject([
    { body: 'For Ana', refusal: { code: 'recipient_unavailable' } },
  ]);
});

test('of 21 first messages queued at once, the one past the limit is kept', async () => {
  const { account, chat } = await launchChat();
  fakeSocket.handleRequest = request =>
    chatServer.messages.length < 20
      ? chatServer.handleRequest(request)
      : { error: { code: 'request_limit_reached', retryAfterSeconds: 60 } };

  for (let index = 1; index <= 21; index++) {
    chat.outbox.enqueue(chatServer.addMember(`M${index}`), `Hello ${index}`);
  }
  await advanceTime();

  expect(getEntries(account)).toMatchObject([
    { body: 'Hello 21', refusal: { retryAt: Date.now() + 60 * SECOND_MS } },
  ]);
});

test('the ack alone creates the sent request when its events are lost', async () => {
  const { chat } = await launchChat();
  chatServer.emitsEvents = false;

  chat.outbox.enqueue(ANA, 'Hello');
  await advanceTime();

  expect(chat.conversations.get(ANA.userId)).toEqual(
    chatServer.conversations[ANA.userId],
  );
});

test('a repeated ack does not restore a request that a block has hidden', async () => {
  const { chat } = await launchChat();
  loseNextAck();
  chat.outbox.enqueue(ANA, 'Hello');
  await advanceTime();
  chatServer.remove(ANA);

  await advanceTime(REQUEST_TIMEOUT_MS + RETRY_DELAY_MS);

  expect(chat.conversations.get(ANA.userId)).toBeUndefined();
});

test('two first messages at once give one active thread with both', async () => {
  const { chat } = await launchChat();
  const thread = chat.threads.get(ANA.userId);
  thread.open();
  await advanceTime();
  chatServer.emitsEvents = false;
  chatServer.receive(ANA, 'Hello Maya');

  chat.outbox.enqueue(ANA, 'Hello Ana');
  await advanceTime();

  expect(chat.conversations.get(ANA.userId)?.state).toBe('active');
  expect(thread.getMessages().map(message => message.body)).toEqual([
    'Hello Maya',
    'Hello Ana',
  ]);
});

test('a draft survives a restart', async () => {
  const launch = await launchChat();
  saveDraft(launch.account, ANA.userId, 'Flat white?');

  const { account } = await relaunchChat(launch);

  expect(getDraft(account, ANA.userId)).toBe('Flat white?');
});

describe('blocking a member with unsent text', () => {
  async function blockWithUnsentText() {
    const launch = await launchChat();
    launch.device.update({ isOnline: false });
    ['One', 'Two'].forEach(body => launch.chat.outbox.enqueue(ANA, body));
    saveDraft(launch.account, ANA.userId, 'Draft');
    launch.chat.removeMember(ANA.userId);
    return launch;
  }

  test('sends none of it', async () => {
    const { device } = await blockWithUnsentText();

    device.update({ isOnline: true });
    await advanceTime();

    expect(fakeSocket.requests).toEqual([]);
  });

  test('keeps all of it as the draft', async () => {
    const { account } = await blockWithUnsentText();

    expect(getDraft(account, ANA.userId)).toBe('One\nTwo\nDraft');
  });
});

describe('after a forced sign-out with an unsent message', () => {
  async function signInAgain(accountId: string) {
    chatServer.startConversation(ANA);
    const { account, chat, device, runtime } = await launchChat();
    device.update({ isOnline: false });
    chat.outbox.enqueue(ANA, 'Unsent');
    saveDraft(account, ANA.userId, 'Draft');
    await advanceTime();
    await runtime.session.signOut('expired');
    device.update({ isOnline: true });
    server.onGet('/me').reply(200, buildMe({ id: accountId }));
    await runtime.session.signIn({ access: 'access-2', refresh: 'refresh-2' });
    return getAccount(runtime);
  }

  test('the same account sends it', async () => {
    const account = await signInAgain(buildMe().id);

    account.getService(createChat).start();
    await advanceTime();

    expect(chatServer.listOwnBodies()).toContain('Unsent');
  });

  test('another account on the same phone sees nothing of the first', async () => {
    const account = await signInAgain('user-other');

    const chat = account.getService(createChat);

    expect(getEntries(account)).toEqual([]);
    expect(getDraft(account, ANA.userId)).toBe('');
    expect(chat.conversations.store.getState().conversations).toEqual({});
    expect(chat.threads.get(ANA.userId).getMessages()).toEqual([]);
  });
});
