import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';

import { createBackgroundLocationGateway } from './backgroundLocation';
import { STOP_ACTION_ID } from './notificationContent';
import { setPlatform } from './testing/platform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTICE = {
  title: 'Sharing',
  body: 'Until 18:00',
  canStopWhileLocked: true,
};
const setBackgroundUpdatesEnabled = jest.fn();

function createGateway(platform) {
  setPlatform(platform);
  return createBackgroundLocationGateway(
    { setBackgroundUpdatesEnabled },
    { onStopRequest: jest.fn() },
  );
}

function getAndroidOptions() {
  return notifee.displayNotification.mock.lastCall[0].android;
}

function runServiceTask() {
  return notifee.registerForegroundService.mock.lastCall[0]();
}

function getPromiseState(promise) {
  return Promise.race([
    promise.then(() => 'resolved'),
    new Promise(resolve => setImmediate(resolve, 'pending')),
  ]);
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  test('starts a foreground service of type location', async () => {
    await createGateway('android').start(NOTICE);

    expect(getAndroidOptions()).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    });
  });

  test('offers a Stop that works without opening the app', async () => {
    await createGateway('android').start(NOTICE);

    expect(getAndroidOptions().actions).toEqual([
      { title: 'Stop', pressAction: { id: STOP_ACTION_ID } },
    ]);
  });

  test('offers a Stop that only opens the app without canStopWhileLocked', async () => {
    await createGateway('android').start({
      ...NOTICE,
      canStopWhileLocked: false,
    });

    expect(getAndroidOptions().actions[0].pressAction).toEqual({
      id: 'open-app',
      launchActivity: 'default',
    });
  });

  test('keeps the service task pending until stop', async () => {
    const gateway = createGateway('android');
    await gateway.start(NOTICE);
    const task = runServiceTask();

    expect(await getPromiseState(task)).toBe('pending');
    await gateway.stop();
    expect(await getPromiseState(task)).toBe('resolved');
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('ends a service task that begins after stop', async () => {
    const gateway = createGateway('android');
    await gateway.start(NOTICE);
    await gateway.stop();

    expect(await getPromiseState(runServiceTask())).toBe('resolved');
  });

  test('shows no notification when stop interrupts start', async () => {
    const gateway = createGateway('android');

    await Promise.all([gateway.start(NOTICE), gateway.stop()]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

test('enables background updates on iOS from start to stop', async () => {
  const gateway = createGateway('ios');

  await gateway.start(NOTICE);
  await gateway.stop();

  expect(setBackgroundUpdatesEnabled.mock.calls).toEqual([[true], [false]]);
});
