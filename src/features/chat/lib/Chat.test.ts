import { server } from '../../../../dev/testing';
import {
  advanceTime,
  ANA,
  launchChat,
  relaunchChat,
  startChatServer,
  type FakeChatServer,
} from '../../../../dev/testing/chat';
import {
  getBodies,
  getUnreadCount,
  HISTORY,
  launchWithOpenThread,
  makeServerUnreachable,
  receiveMessages,
} from '../../../../dev/testing/chatThreads';
import { fakeSocket } from '../../../../dev/testing/fakeSocket';
import { CATCH_UP_RETRY_DELAY_MS, MAX_SYNC_DELAY_MS } from './Chat';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
  chatServer.startConversation(ANA);
});

afterEach(() => jest.restoreAllMocks());

describe('catch-up', () => {
  test('five messages that arrived while offline appear in order', async () => {
    const { chat, device } = await launchWithOpenThread();
    device.update({ isOnline: false });
    const bodies = receiveMessages(chatServer, 5);

    device.update({ isOnline: true });
    await advanceTime();

    expect(getBodies(chat)).toEqual([...HISTORY, ...bodies]);
  });

  test('runs on a return to the foreground', async () => {
    const { chat, device } = await launchChat();
    device.update({ isForeground: false });
    chatServer.emitsEvents = false;
    receiveMessages(chatServer, 2);

    device.update({ isForeground: true });
    await advanceTime();

    expect(getUnreadCount(chat)).toBe(2);
  });

  test('runs after sync:required', async () => {
    const { chat } = await launchChat();
    chatServer.emitsEvents = false;
    receiveMessages(chatServer, 2);

    fakeSocket.emit('sync:required', {});
    await advanceTime(MAX_SYNC_DELAY_MS);

    expect(getUnreadCount(chat)).toBe(2);
  });

  test('fills a gap in the sequence', async () => {
    const { chat } = await launchWithOpenThread();
    chatServer.emitsEvents = false;
    chatServer.receive(ANA, 'Lost');
    chatServer.emitsEvents = true;

    chatServer.receive(ANA, 'Delivered');
    await advanceTime();

    expect(getBodies(chat)).toEqual([...HISTORY, 'Lost', 'Delivered']);
  });

  test('leaves no gap after missing more than a page', async () => {
    const { chat, device, thread } = await launchWithOpenThread();
    device.update({ isOnline: false });
    const bodies = receiveMessages(chatServer, 60);
    device.update({ isOnline: true });
    await advanceTime();
    expect(getBodies(chat)).toEqual(bodies.slice(-50));

    await thread.loadOlder();

    expect(getBodies(chat)).toEqual([...HISTORY, ...bodies]);
  });

  test('is retried after a server failure', async () => {
    makeServerUnreachable(chatServer);
    const { chat } = await launchChat();
    chatServer.isReachable = true;

    await advanceTime(CATCH_UP_RETRY_DELAY_MS);

    expect(chat.conversations.get(ANA.userId)).toBeDefined();
  });
});

describe('event order', () => {
  test('a repeated event adds no second message', async () => {
    const { chat } = await launchWithOpenThread();

    fakeSocket.emit('message:new', chatServer.receive(ANA, 'Once'));

    expect(getBodies(chat)).toEqual([...HISTORY, 'Once']);
  });

  test('a late conversation:update does not replace a newer one', async () => {
    const { chat } = await launchChat();
    const staleConversation = chatServer.conversations[ANA.userId];
    chatServer.receive(ANA, 'Newest');

    fakeSocket.emit('conversation:update', staleConversation);

    expect(getUnreadCount(chat)).toBe(1);
  });

  test('a list response from before a block does not restore the thread', async () => {
    const { chat } = await launchChat();
    const page = {
      results: [chatServer.conversations[ANA.userId]],
      nextCursor: null,
    };
    server.resetHandlers();
    server.onGet('/conversations').reply(() => {
      chatServer.remove(ANA);
      return [200, page];
    });

    await chat.conversations.refresh();

    expect(chat.conversations.get(ANA.userId)).toBeUndefined();
  });
});

describe('paging', () => {
  function receiveRequests(count: number) {
    for (let index = 0; index < count; index++) {
      chatServer.receive(chatServer.addMember(`M${index}`), 'Hello');
    }
  }

  test('the unread count includes pages that have not loaded', async () => {
    receiveRequests(45);

    const { chat } = await launchChat();

    expect(getUnreadCount(chat)).toBe(45);
  });

  test('a read lowers that count without the server', async () => {
    receiveRequests(45);
    const { chat, device } = await launchChat();
    device.update({ isOnline: false });
    makeServerUnreachable(chatServer);

    chat.reads.focus(chat.threads.get('user-m44'));
    await advanceTime();

    expect(getUnreadCount(chat)).toBe(44);
  });

  test('a refresh keeps every loaded page', async () => {
    receiveRequests(45);
    const { chat } = await launchChat();
    await chat.conversations.loadMore('requests');

    await chat.conversations.refresh();

    expect(chat.conversations.get('user-m0')).toBeDefined();
  });

  test('a stored thread pages back to its first message', async () => {
    const bodies = receiveMessages(chatServer, 70);
    const { chat } = await relaunchChat(await launchWithOpenThread());
    const thread = chat.threads.get(ANA.userId);

    await thread.loadOlder();
    await thread.loadOlder();

    expect(getBodies(chat)).toEqual([...HISTORY, ...bodies]);
  });
});
