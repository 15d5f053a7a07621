import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/gateways';
import {
  ANA,
  startChatServer,
  type FakeChatServer,
} from '../../../dev/testing/chat';
import {
  pressButton,
  renderThread,
  runAndSettle,
  sendMessage,
  typeMessage,
} from '../../../dev/testing/chatScreens';
import { fakeSocket, NO_ACK } from '../../../dev/testing/fakeSocket';
import * as bubbleModule from '../../features/chat/components/ChatBubble';

let chatServer: FakeChatServer;

jest.useFakeTimers();

beforeEach(() => {
  chatServer = startChatServer();
});

describe('the composer', () => {
  beforeEach(() => chatServer.startConversation(ANA));

  test('a keystroke renders no message row', async () => {
    const renderBubble = jest.spyOn(bubbleModule, 'ChatBubble');
    await renderThread();
    expect(renderBubble).toHaveBeenCalled();
    renderBubble.mockClear();

    await runAndSettle(() => typeMessage('H'));

    expect(renderBubble).not.toHaveBeenCalled();
  });

  test('sends 1,000 emoji', async () => {
    await renderThread();

    await sendMessage('😀'.repeat(1000));

    expect(chatServer.listOwnBodies()).toContain('😀'.repeat(1000));
  });

  test('keeps 1,001 emoji in the input and says why', async () => {
    await renderThread();

    typeMessage('😀'.repeat(1001));

    expect(screen.getByText('1 character too many')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('counts a decomposed accent as one character', async () => {
    await renderThread();

    typeMessage('e\u0301'.repeat(990));

    expect(screen.getByText('10 characters left')).toBeOnTheScreen();
  });
});

describe('a pending message', () => {
  beforeEach(() => chatServer.startConversation(ANA));

  async function sendAndOpenMenu() {
    await sendMessage('Oops');
    await runAndSettle(() => fireEvent(screen.getByText('Oops'), 'longPress'));
  }

  async function renderOfflineThread() {
    const { device } = await renderThread();
    await runAndSettle(() => device.update({ isOnline: false }));
    return device;
  }

  test('is never sent once it is deleted', async () => {
    const device = await renderOfflineThread();
    await sendAndOpenMenu();

    await pressButton('Delete message');
    await runAndSettle(() => device.update({ isOnline: true }));

    expect(screen.queryByText('Oops')).toBeNull();
    expect(chatServer.listOwnBodies()).not.toContain('Oops');
  });

  test('offers no Delete while its ack is outstanding', async () => {
    await renderThread();
    fakeSocket.handleRequest = () => NO_ACK;

    await sendAndOpenMenu();

    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
    expect(screen.queryByText('Delete message')).toBeNull();
  });

  test('stays, and says why, when it leaves while its menu is open', async () => {
    const device = await renderOfflineThread();
    await sendAndOpenMenu();
    fakeSocket.handleRequest = () => NO_ACK;
    await runAndSettle(() => device.update({ isOnline: true }));

    await pressButton('Delete message');

    expect(screen.getByText(/Too late to delete/)).toBeOnTheScreen();
    expect(screen.getByText('Oops')).toBeOnTheScreen();
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    await renderThread();
    const { handleRequest } = fakeSocket;
    fakeSocket.handleRequest = () => ({
      error: { code: 'request_limit_reached', retryAfterSeconds: 3600 },
    });
    await sendMessage('Hello Ana');
    fakeSocket.handleRequest = handleRequest;
  });

  test('says when the member can write again', () => {
    expect(
      screen.getByText(/You can start another .*\d:\d\d/),
    ).toBeOnTheScreen();
  });

  test('Edit returns its text to the input', async () => {
    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello Ana');
  });

  test('Retry sends it', async () => {
    await pressButton('Retry');

    expect(chatServer.listOwnBodies()).toEqual(['Hello Ana']);
  });

  test('Delete removes it after a confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete message');

    expect(screen.queryByText('Hello Ana')).toBeNull();
  });
});

describe('the notification permission', () => {
  async function sendFirstMessage() {
    chatServer.startConversation(ANA);
    const permissions = { notifications: 'requestable' } as const;
    const { device } = await renderThread({
      device: createFakeDevice({ permissions }),
    });
    await sendMessage('One');
    return device;
  }

  test('is explained, then requested, after the first message', async () => {
    const device = await sendFirstMessage();
    expect(device.getState().promptedPermissions).toEqual([]);

    await pressButton('Turn on notifications');

    expect(device.getState().promptedPermissions).toEqual(['notifications']);
  });

  test('is not offered again after "Not now"', async () => {
    await sendFirstMessage();
    await pressButton('Not now');

    await sendMessage('Two');

    expect(screen.queryByText('Know when Ana replies')).toBeNull();
  });
});
