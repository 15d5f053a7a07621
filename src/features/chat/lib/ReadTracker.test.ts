import {
  advanceTime,
  ANA,
  launchChat,
  relaunchChat,
  startChatServer,
  type FakeChatServer,
} from '../../../../dev/testing/chat';
import {
  getUnreadCount,
  launchWithOpenThread,
  makeServerUnreachable,
  receiveMessages,
} from '../../../../dev/testing/chatThreads';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
  chatServer.startConversation(ANA);
});

afterEach(() => jest.restoreAllMocks());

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
  receiveMessages(chatServer, 3);
  const { chat } = await launchChat();
  makeServerUnreachable(chatServer);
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
