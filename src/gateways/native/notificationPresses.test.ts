import notifee, { EventType } from '@notifee/react-native';

import { buildNotification, STOP_ACTION_ID } from './notificationContent';
import { createNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = { screen: 'chat', accountId: 'account-1', userId: 'user-1' };
const notification = buildNotification({
  id: 'chat-1',
  channelId: 'messages',
  title: 'Ana',
  body: 'Hi',
  target: TARGET,
});
const listener = jest.fn();

async function createPresses(initialPress = null) {
  notifee.getInitialNotification.mockResolvedValue(initialPress);
  const presses = createNotificationPresses();
  await jest.advanceTimersByTimeAsync(0);
  return presses;
}

function emitEvent({
  handler = 'onForegroundEvent',
  type = EventType.PRESS,
  actionId = 'default',
} = {}) {
  notifee[handler].mock.lastCall[0]({
    type,
    detail: { notification, pressAction: { id: actionId } },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers the target of a press from %s',
  async handler => {
    (await createPresses()).onPress(listener);

    emitEvent({ handler });

    expect(listener.mock.calls).toEqual([[TARGET]]);
  },
);

test('delivers the launching press to the first listener only', async () => {
  const presses = await createPresses({ notification });
  const secondListener = jest.fn();

  presses.onPress(listener);
  presses.onPress(secondListener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('delivers a press once when a cold start reports it twice', async () => {
  (await createPresses({ notification })).onPress(listener);

  emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers a later press on the same notification', async () => {
  (await createPresses({ notification })).onPress(listener);

  jest.advanceTimersByTime(5_000);
  emitEvent();

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal', async () => {
  (await createPresses()).onPress(listener);

  emitEvent({ type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [STOP_ACTION_ID, { stopCount: 1, pressCount: 0 }],
  ['open-app', { stopCount: 0, pressCount: 1 }],
])('routes the action %s', async (actionId, { stopCount, pressCount }) => {
  const presses = await createPresses();
  const stopListener = jest.fn();
  presses.onPress(listener);
  presses.onStopRequest(stopListener);

  emitEvent({
    handler: 'onBackgroundEvent',
    type: EventType.ACTION_PRESS,
    actionId,
  });

  expect(stopListener).toHaveBeenCalledTimes(stopCount);
  expect(listener).toHaveBeenCalledTimes(pressCount);
});

test('does not deliver an earlier Stop to a later listener', async () => {
  const presses = await createPresses();
  emitEvent({ type: EventType.ACTION_PRESS, actionId: STOP_ACTION_ID });

  presses.onStopRequest(listener);

  expect(listener).not.toHaveBeenCalled();
});
