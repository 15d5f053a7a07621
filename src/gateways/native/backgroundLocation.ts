import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { BackgroundLocationGateway, BackgroundNotice } from '..';
import type { NativeLocationGateway } from './location';
import {
  BACKGROUND_NOTICE_ID,
  buildNotification,
  STOP_ACTION_ID,
} from './notificationContent';
import type { NotificationPresses } from './notificationPresses';

const CHANNEL_ID = 'live-location';

type BackgroundMode = Pick<BackgroundLocationGateway, 'start' | 'stop'>;

function buildServiceNotification(notice: BackgroundNotice): Notification {
  const notification = buildNotification({
    id: BACKGROUND_NOTICE_ID,
    channelId: CHANNEL_ID,
    title: notice.title,
    body: notice.body,
    target: { screen: 'securityCenter' },
  });
  // Android asks for the unlock before it launches an activity.
  const pressAction = notice.canStopWhileLocked
    ? { id: STOP_ACTION_ID }
    : { id: 'open-app', launchActivity: 'default' };
  return {
    ...notification,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [{ title: 'Stop', pressAction }],
    },
  };
}

function createForegroundService(): BackgroundMode {
  let isStarted = false;
  let finishTask: (() => void) | null = null;

  // Android runs JavaScript timers in the background only while this task is
  // pending. The task begins some time after `displayNotification` resolves.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
        if (!isStarted) {
          resolve();
        }
      }),
  );

  return {
    async start(notice) {
      isStarted = true;
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: 'Live location sharing',
        // Silent: a sound could endanger a member who pressed Panic.
        importance: AndroidImportance.LOW,
        vibration: false,
      });
      if (isStarted) {
        await notifee.displayNotification(buildServiceNotification(notice));
      }
    },

    async stop() {
      isStarted = false;
      finishTask?.();
      await notifee.stopForegroundService();
    },
  };
}

/** iOS keeps the app running while a watch has background updates enabled. */
function createIosBackgroundMode(
  location: Pick<NativeLocationGateway, 'setBackgroundUpdatesEnabled'>,
): BackgroundMode {
  return {
    start: async () => location.setBackgroundUpdatesEnabled(true),
    stop: async () => location.setBackgroundUpdatesEnabled(false),
  };
}

export function createBackgroundLocationGateway(
  location: Pick<NativeLocationGateway, 'setBackgroundUpdatesEnabled'>,
  presses: Pick<NotificationPresses, 'onStopRequest'>,
): BackgroundLocationGateway {
  const backgroundMode =
    Platform.OS === 'android'
      ? createForegroundService()
      : createIosBackgroundMode(location);
  return { ...backgroundMode, onStopRequest: presses.onStopRequest };
}
