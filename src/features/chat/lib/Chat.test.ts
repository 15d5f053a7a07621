import AsyncStorage from '@react-native-async-storage/async-storage';

import { server } from '../../../../dev/testing';
import {
  advanceTime,
  ANA,
  launchChat,
  relaunchChat,
  startChatServer,
  type FakeChatServer,
} from '../../../../dev/testing/chat';
import { fakeSocket } from '../../../../dev/testing/fakeSocket';
import { CATCH_UP_RETRY_DELAY_MS, MAX_SYNC_DELAY_MS, type Chat } from './Chat';
import { selectSummary } from './ConversationList';
import { RECENT_MESSAGE_COUNT } from './messageHistory';
import { STORED_THREAD_COUNT } from './ThreadCache';

const HISTORY = ['Hello!', 'Hi there'];

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
  chatServer.startConversation(ANA);
});

afterEach(() => jest.restoreAllMocks());

async function launchWithOpenThread() {
  const launch = await launchChat();
  const thread = launch.chat.threads.get(ANA.userId);
  const closeThread = thread.open();
  await advanceTime();
  return { ...launch, thread, closeThread };
}

function getBodies(chat: Chat, userId = ANA.userId) {
  return chat.threads
    .get(userId)
    .getMessages()
    .map(message => message.body);
}

function getUnreadCount(chat: Chat) {
  return selectSummary(chat.conversations.store.getState()).unreadCount;
}

function receiveMessages(count: number) {
  return Array.from(
    { length: count },
    (_, index) => chatServer.receive(ANA, `Message ${index + 1}`).body,
  );
}

function makeServerUnreachable() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  chatServer.isReachable = false;
}

async function readStorage() {
  const keys = await AsyncStorage.getAllKeys();
  return JSON.stringify(await AsyncStorage.multiGet(keys));
}

describe('catch-up', () => {
  test('five messages that arrived while offline appear in order', async () => {
    const { chat, device } = await launchWithOpenThread();
    device.update({ isOnline: false });
    const bodies = receiveMessages(5);

    device.update({ isOnline: true });
    await advanceTime();

    expect(getBodies(chat)).toEqual([...HISTORY, ...bodies]);
  });

  test('runs on a return to the foreground', async () => {
    const { chat, device } = await launchChat();
    device.update({ isForeground: false });
    chatServer.emitsEvents = false;
    receiveMessages(2);

    device.update({ isForeground: true });
    await advanceTime();

    expect(getUnreadCount(chat)).toBe(2);
  });

  test('runs after sync:required', async () => {
    const { chat } = await launchChat();
    chatServer.emitsEvents = false;
    receiveMessages(2);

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
    const bodies = receiveMessages(60);
    device.update({ isOnline: true });
    await advanceTime();
    expect(getBodies(chat)).toEqual(bodies.slice(-50));

    await thread.loadOlder();

    expect(getBodies(chat)).toEqual([...HISTORY, ...bodies]);
  });

  test('is retried after a server failure', async () => {
    makeServerUnreachable();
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

describe('reading', () => {
  test('a message in the focused thread is read', async () => {
    const { chat, thread } = await launchWithOpenThread();
    chat.reads.focus(thread);

    chatServer.receive(ANA, 'Coffee?');
    await advanceTime();

    expect(chatServer.conversations[ANA.userId].readSequence).toBe(3);
  });

  test('a locked phone leaves messages unread until it is unlocked', async () => {
    const { chat, device, thread } = await launchWithOpenThread();
    chat.reads.focus(thread);
    device.update({ isForeground: false });
    chatServer.receive(ANA, 'Coffee?');
    await advanceTime();
    expect(chatServer.conversations[ANA.userId].unreadCount).toBe(1);

    device.update({ isForeground: true });
    await advanceTime();

    expect(chatServer.conversations[ANA.userId].unreadCount).toBe(0);
  });

  test('a thread under another screen stays unread', async () => {
    const { chat, thread } = await launchWithOpenThread();
    const blur = chat.reads.focus(thread);
    blur();

    chatServer.receive(ANA, 'Coffee?');
    await advanceTime();

    expect(getUnreadCount(chat)).toBe(1);
  });

  test('messages that failed to load stay unread', async () => {
    receiveMessages(3);
    const { chat } = await launchChat();
    makeServerUnreachable();
    const thread = chat.threads.get(ANA.userId);

    thread.open();
    chat.reads.focus(thread);
    await advanceTime();

    expect(getUnreadCount(chat)).toBe(3);
  });

  test('a read made offline reaches the server after a restart', async () => {
    const launch = await launchWithOpenThread();
    chatServer.receive(ANA, 'Coffee?');
    launch.device.update({ isOnline: false });
    launch.chat.reads.focus(launch.thread);
    const { device } = await relaunchChat(launch);

    device.update({ isOnline: true });
    await advanceTime();

    expect(chatServer.conversations[ANA.userId].unreadCount).toBe(0);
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
    makeServerUnreachable();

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
    const bodies = receiveMessages(70);
    const { chat } = await relaunchChat(await launchWithOpenThread());
    const thread = chat.threads.get(ANA.userId);

    await thread.loadOlder();
    await thread.loadOlder();

    expect(getBodies(chat)).toEqual([...HISTORY, ...bodies]);
  });
});

describe('storage', () => {
  test('the newest messages of a thread open without the server', async () => {
    const bodies = receiveMessages(40);
    const launch = await launchWithOpenThread();
    makeServerUnreachable();

    const { chat } = await relaunchChat(launch);

    expect(getBodies(chat)).toEqual(bodies.slice(-RECENT_MESSAGE_COUNT));
  });

  test('a thread stored before its last message gets that message', async () => {
    const launch = await launchWithOpenThread();
    const keys = await AsyncStorage.getAllKeys();
    const threadsKey = keys.find(key => key.endsWith('threads'))!;
    const earlierThreads = await AsyncStorage.getItem(threadsKey);
    chatServer.receive(ANA, 'Coffee?');
    await advanceTime();
    await AsyncStorage.setItem(threadsKey, earlierThreads!);

    const { chat } = await relaunchChat(launch);

    expect(getBodies(chat)).toEqual([...HISTORY, 'Coffee?']);
  });

  test('only the most recent threads are stored', async () => {
    await launchWithOpenThread();

    for (let index = 0; index < STORED_THREAD_COUNT; index++) {
      const member = chatServer.addMember(`M${index}`);
      chatServer.receive(member, 'Hey');
      chatServer.send(member, 'Hey');
    }

    expect(await readStorage()).not.toContain('Hello!');
  });

  test('a block erases the stored thread', async () => {
    await launchWithOpenThread();

    chatServer.remove(ANA);

    expect(await readStorage()).not.toMatch(/Hello!|Hi there/);
  });

  test('a block made while offline erases it at the next catch-up', async () => {
    const { closeThread, device } = await launchWithOpenThread();
    closeThread();
    device.update({ isOnline: false });
    chatServer.remove(ANA);

    device.update({ isOnline: true });
    await advanceTime();

    expect(await readStorage()).not.toMatch(/Hello!|Hi there/);
  });
});
