import type {
  NotificationGateway,
  NotificationTarget,
} from '../../src/gateways';
import { appendRecord, type DeviceStore } from './deviceState';
import { createEmitter } from './emitter';

interface FakeNotifications {
  gateway: NotificationGateway;
  emitPress(target: NotificationTarget): void;
  pressNotification(id: string): void;
}

export function createFakeNotifications(store: DeviceStore): FakeNotifications {
  const presses = createEmitter<NotificationTarget>();
  let undeliveredTarget: NotificationTarget | null = null;

  function removeNotification(id: string): void {
    store.setState(state => ({
      notifications: state.notifications.filter(item => item.id !== id),
    }));
  }

  function emitPress(target: NotificationTarget): void {
    store.setState({ isForeground: true });
    undeliveredTarget = presses.hasListeners() ? null : target;
    presses.emit(target);
  }

  return {
    emitPress,
    pressNotification(id) {
      const notification = store
        .getState()
        .notifications.find(item => item.id === id);
      if (notification === undefined) {
        throw new Error(`No notification with id=${id} is in the tray`);
      }
      removeNotification(id);
      emitPress(notification.target);
    },
    gateway: {
      async showNotification(notification) {
        if (store.getState().permissions.notifications === 'granted') {
          removeNotification(notification.id);
          appendRecord(store, 'notifications', notification);
        }
      },
      cancelNotification: async id => removeNotification(id),
      cancelAllNotifications: async () => store.setState({ notifications: [] }),
      onPress(listener) {
        const unsubscribe = presses.subscribe(listener);
        if (undeliveredTarget !== null) {
          emitPress(undeliveredTarget);
        }
        return unsubscribe;
      },
    },
  };
}
