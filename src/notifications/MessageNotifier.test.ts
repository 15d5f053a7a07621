import type { FakeDevice } from '../../dev/gateways';
import {
  advanceTime,
  ANA,
  BRUNO,
  launchChat,
  startChatServer,
  type FakeChatServer,
} from '../../dev/testing/chat';
import { fakeSocket } from '../../dev/testing/fakeSocket';
import { storedNotificationChannels } from './notificationSettings';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
  chatServer.startConversation(ANA);
});

async function launchWithFocusedThread() {
  const launch = await launchChat();
  const thread = launch.chat.threads.get(ANA.userId);
  thread.open();
  launch.chat.reads.focus(thread);
  await advanceTime();
  return launch;
}

function getBodies(device: FakeDevice) {
  return device.getState().notifications.map(({ body }) => body);
}

test('shows a message, targeting its thread and account', async () => {
  const { account, device } = await launchChat();

  chatServer.receive(ANA, 'Coffee?');

  expect(device.getState().notifications).toMatchObject([
    {
      channel: 'messages',
      title: 'Ana',
      body: 'Coffee?',
      target: { screen: 'chat', accountId: account.id, userId: ANA.userId },
    },
  ]);
});

test('shows a request on its own channel', async () => {
  const { device } = await launchChat();

  chatServer.receive(BRUNO, 'Hello');

  expect(device.getState().notifications).toMatchObject([
    { channel: 'requests', title: 'Bruno wants to chat' },
  ]);
});

test('shows a message that the push gateway delivers', async () => {
  const { device } = await launchChat();

  device.emitPush({
    kind: 'message',
    messageId: 'message-9',
    senderId: ANA.userId,
    senderName: 'Ana',
    body: 'Pushed',
  });

  expect(getBodies(device)).toEqual(['Pushed']);
});

test('shows nothing for the open thread', async () => {
  const { device } = await launchWithFocusedThread();

  chatServer.receive(ANA, 'Coffee?');

  expect(getBodies(device)).toEqual([]);
});

test('shows a message of the open thread while the phone is locked', async () => {
  const { device } = await launchWithFocusedThread();
  device.update({ isForeground: false });

  chatServer.receive(ANA, 'Coffee?');

  expect(getBodies(device)).toEqual(['Coffee?']);
});

test('shows nothing for an own message from another device', async () => {
  const { device } = await launchChat();

  chatServer.send(ANA, 'From the tablet');

  expect(getBodies(device)).toEqual([]);
});

test('shows a repeated event once', async () => {
  const { device } = await launchChat();
  const show = jest.spyOn(device.gateways.notifications, 'showNotification');

  fakeSocket.emit('message:new', chatServer.receive(ANA, 'Coffee?'));

  expect(show).toHaveBeenCalledTimes(1);
});

test('shows a message that a catch-up finds in the background', async () => {
  const { device } = await launchChat();
  device.update({ isForeground: false, isOnline: false });
  chatServer.receive(ANA, 'Coffee?');

  device.update({ isOnline: true });
  await advanceTime();

  expect(getBodies(device)).toEqual(['Coffee?']);
});

test('shows only the channels that are turned on', async () => {
  const { account, device } = await launchChat();
  await account.storage
    .open(storedNotificationChannels)
    .set({ messages: true, requests: false });

  chatServer.receive(BRUNO, 'A request');
  chatServer.receive(ANA, 'A message');

  expect(getBodies(device)).toEqual(['A message']);
});

test('removes the notification when its thread is read', async () => {
  const { chat, device } = await launchChat();
  chatServer.receive(BRUNO, 'Hello');

  chat.reads.focus(chat.threads.get(BRUNO.userId));

  expect(getBodies(device)).toEqual([]);
});

test('removes the notification when the sender is blocked', async () => {
  const { device } = await launchChat();
  chatServer.receive(ANA, 'Coffee?');

  chatServer.remove(ANA);

  expect(getBodies(device)).toEqual([]);
});
