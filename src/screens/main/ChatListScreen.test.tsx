import { screen } from '@testing-library/react-native';

import { server } from '../../../dev/testing';
import {
  ANA,
  BRUNO,
  launchChat,
  relaunchChat,
  startChatServer,
  type FakeChatServer,
} from '../../../dev/testing/chat';
import {
  pressButton,
  renderChatScreen,
  runAndSettle,
} from '../../../dev/testing/chatScreens';
import { saveDraft } from '../../features/chat/lib/drafts';
import { ChatListScreen } from './ChatListScreen';
import { ChatRequestsScreen } from './ChatRequestsScreen';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
});

afterEach(() => jest.restoreAllMocks());

function stopResponses() {
  server.resetHandlers();
  server.onGet().reply(() => new Promise(() => {}));
}

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /^\w+, / })
    .map(row => row.props.accessibilityLabel);
}

function receiveRequests(count: number) {
  for (let index = 0; index < count; index++) {
    chatServer.receive(chatServer.addMember(`M${index}`), 'Hello');
  }
}

test('shows a skeleton before the first response', async () => {
  server.resetHandlers();
  server.onGet('/conversations').reply(() => new Promise(() => {}));

  await renderChatScreen(ChatListScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the stored list before any response', async () => {
  chatServer.startConversation(ANA);
  const firstLaunch = await launchChat();
  stopResponses();

  await renderChatScreen(ChatListScreen, {
    launch: await relaunchChat(firstLaunch),
  });

  expect(screen.getByText('Hi there')).toBeOnTheScreen();
});

test('leads to the map when there are no chats', async () => {
  const { navigation } = await renderChatScreen(ChatListScreen);

  await pressButton('Open the map');

  expect(navigation.getCurrentRoute()?.params).toEqual({ screen: 'Map' });
});

test('offers a retry after a failed first load', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  chatServer.isReachable = false;
  await renderChatScreen(ChatListScreen);
  chatServer.isReachable = true;

  await pressButton('Try again');

  expect(screen.getByText('Say hello to someone on the map')).toBeOnTheScreen();
});

test('keeps the list and says so when offline', async () => {
  chatServer.startConversation(ANA);
  const { device } = await renderChatScreen(ChatListScreen);

  await runAndSettle(() => device.update({ isOnline: false }));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Hi there')).toBeOnTheScreen();
});

test('shows a live message with its unread count', async () => {
  chatServer.startConversation(ANA);
  await renderChatScreen(ChatListScreen);

  await runAndSettle(() => chatServer.receive(ANA, 'Coffee?'));

  expect(listRowLabels()).toEqual([
    expect.stringMatching(/^Ana, 1 unread, Coffee\?/),
  ]);
});

test('opens the thread of a row', async () => {
  chatServer.receive(BRUNO, 'Hello');
  const { navigation } = await renderChatScreen(ChatListScreen);

  await pressButton(/^Bruno, /);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { userId: BRUNO.userId },
  });
});

test('lists a first message that is only in the outbox', async () => {
  const { chat, device } = await renderChatScreen(ChatListScreen);

  await runAndSettle(() => {
    device.update({ isOnline: false });
    chat.outbox.enqueue(ANA, 'Hello');
  });

  expect(screen.getByLabelText(/^Ana, Pending, Hello/)).toBeOnTheScreen();
});

test('lists a first message that was refused', async () => {
  const { chat } = await renderChatScreen(ChatListScreen);
  chatServer.remove(ANA);

  await runAndSettle(() => chat.outbox.enqueue(ANA, 'Hello'));

  expect(screen.getByLabelText(/^Ana, Not sent, Hello/)).toBeOnTheScreen();
});

test('previews a draft', async () => {
  chatServer.startConversation(ANA);
  const { account } = await renderChatScreen(ChatListScreen);

  await runAndSettle(() => saveDraft(account, ANA.userId, 'Flat white?'));

  expect(screen.getByLabelText(/^Ana, Draft, Flat white/)).toBeOnTheScreen();
});

test('shows three of many requests and links to the rest', async () => {
  receiveRequests(45);
  const { navigation } = await renderChatScreen(ChatListScreen);
  expect(listRowLabels()).toHaveLength(3);

  await pressButton('See all 45 requests');

  expect(navigation.getCurrentRoute()?.name).toBe('ChatRequests');
});

test('does not count a request whose reply is pending', async () => {
  receiveRequests(5);
  chatServer.receive(ANA, 'Hello');
  const { chat, device } = await renderChatScreen(ChatListScreen);

  await runAndSettle(() => {
    device.update({ isOnline: false });
    chat.outbox.enqueue(ANA, 'Hi');
  });

  expect(screen.getByText('See all 5 requests')).toBeOnTheScreen();
});

describe('the Requests screen', () => {
  test('lists every request', async () => {
    receiveRequests(5);

    await renderChatScreen(ChatRequestsScreen);

    expect(listRowLabels()).toHaveLength(5);
  });

  test('says when none is left', async () => {
    await renderChatScreen(ChatRequestsScreen);

    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });
});
