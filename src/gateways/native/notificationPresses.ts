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

/** Holds the latest value while there is no listener, for the first one. */
function createBufferedEmitter<Value>(): {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
} {
  const listeners = new Set<(value: Value) => void>();
  let buffer: Value[] = [];
  return {
    emit(value) {
      buffer = listeners.size === 0 ? [value] : [];
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      buffer.splice(0).forEach(value => listener(value));
      return () => listeners.delete(listener);
    },
  };
}

/** notifee accepts one background handler, so all presses pass through here. */
export function createNotificationPresses(): NotificationPresses {
  const targets = createBufferedEmitter<NotificationTarget>();
  const stopRequests = createBufferedEmitter<void>();
  let lastPress: { id?: string; pressedAt: number } | null = null;

  function handlePress({ notification, pressAction }: EventDetail): void {
    if (pressAction?.id === STOP_ACTION_ID) {
      stopRequests.emit();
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
      targets.emit(target);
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

  return { onPress: targets.subscribe, onStopRequest: stopRequests.subscribe };
}
