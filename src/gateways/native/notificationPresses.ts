import notifee, {
  type Event,
  type EventDetail,
  EventType,
} from '@notifee/react-native';

import type { NotificationGateway, NotificationTarget } from '..';
import { runDetached } from '../../lib/logError';
import { getTarget, STOP_ACTION_ID } from './notificationContent';

/** A cold start reports one press both as an event and as the initial one. */
const DUPLICATE_WINDOW_MS = 2_000;

export interface NotificationPresses {
  onPress: NotificationGateway['onPress'];
  onStopRequest(listener: () => void): () => void;
}

/** notifee accepts one background handler, so all presses pass through here. */
export function createNotificationPresses(): NotificationPresses {
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  const stopListeners = new Set<() => void>();
  // Only targets are buffered: a buffered Stop could end a later share.
  let pendingTarget: NotificationTarget | null = null;
  let lastPress: { id?: string; pressedAt: number } | null = null;

  function handlePress({ notification, pressAction }: EventDetail): void {
    if (pressAction?.id === STOP_ACTION_ID) {
      stopListeners.forEach(listener => listener());
      return;
    }
    const target = notification && getTarget(notification);
    if (!target) {
      return;
    }
    const isDuplicate =
      lastPress !== null &&
      lastPress.id === notification.id &&
      Date.now() - lastPress.pressedAt < DUPLICATE_WINDOW_MS;
    if (!isDuplicate) {
      lastPress = { id: notification.id, pressedAt: Date.now() };
      pendingTarget = pressListeners.size === 0 ? target : null;
      pressListeners.forEach(listener => listener(target));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  runDetached(
    'notifications.getInitialNotification',
    notifee
      .getInitialNotification()
      .then(initialPress => initialPress && handlePress(initialPress)),
  );

  return {
    onPress(listener) {
      const target = pendingTarget;
      pendingTarget = null;
      pressListeners.add(listener);
      if (target) {
        listener(target);
      }
      return () => pressListeners.delete(listener);
    },

    onStopRequest(listener) {
      stopListeners.add(listener);
      return () => stopListeners.delete(listener);
    },
  };
}
