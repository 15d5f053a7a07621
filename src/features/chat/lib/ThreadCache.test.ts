import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  advanceTime,
  ANA,
  relaunchChat,
  startChatServer,
  type FakeChatServer,
} from '../../../../dev/testing/chat';
import {
  getBodies,
  HISTORY,
  launchWithOpenThread,
  makeServerUnreachable,
  receiveMessages,
} from '../../../../dev/testing/chatThreads';
import { RECENT_MESSAGE_COUNT } from './messageHistory';
import { STORED_THREAD_COUNT } from './ThreadCache';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
  chatServer.startConversation(ANA);
});

afterEach(() => jest.restoreAllMocks());

async function readStorage() {
  const keys = await AsyncStorage.getAllKeys();
  return JSON.stringify(await AsyncStorage.multiGet(keys));
}

test('the newest messages of a thread open without the server', async () => {
  const bodies = receiveMessages(chatServer, 40);
  const launch = await launchWithOpenThread();
  makeServerUnreachable(chatServer);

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
