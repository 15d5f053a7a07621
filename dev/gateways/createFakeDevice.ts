import { createStore } from 'zustand/vanilla';

import type {
  Gateways,
  NotificationTarget,
  PermissionStatus,
  PushMessage,
} from '../../src/gateways';
import {
  DEFAULT_STATE,
  appendRecord,
  mergeUpdate,
  subscribeToField,
  type DeviceState,
  type DeviceStore,
  type DeviceUpdate,
} from './deviceState';
import { createEmitter } from './emitter';
import { createFakeImagePicker } from './fakeImagePicker';
import {
  createFakeBackgroundLocation,
  createFakeLocation,
} from './fakeLocation';
import { createFakeNotifications } from './fakeNotifications';
import { answerPrompt, createFakePermissions } from './fakePermissions';

export interface DeviceControls {
  getState(): DeviceState;
  update(update: DeviceUpdate): void;
  /** Answers the open prompt; prompts stay open when `promptAnswer` is null. */
  answerPrompt(status: PermissionStatus): void;
  emitPush(message: PushMessage): void;
  /** Presses the tray's notification `id` and brings the app to the front. */
  pressNotification(id: string): void;
  /** Like `pressNotification`, for a notification of an earlier launch. */
  emitNotificationPress(target: NotificationTarget): void;
  /** Presses Stop on the background location notification. */
  pressBackgroundStop(): void;
}

export interface FakeDevice extends DeviceControls {
  gateways: Gateways;
  store: DeviceStore;
}

/** An in-memory phone for Jest and the browser preview. Uses no DOM API. */
export function createFakeDevice(overrides: DeviceUpdate = {}): FakeDevice {
  const store = createStore(() => mergeUpdate(DEFAULT_STATE, overrides));
  const { getState } = store;
  const pushMessages = createEmitter<PushMessage>();
  const stopRequests = createEmitter();
  const notifications = createFakeNotifications(store);

  const gateways: Gateways = {
    appState: {
      isForeground: () => getState().isForeground,
      onChange: listener => subscribeToField(store, 'isForeground', listener),
    },
    backgroundLocation: createFakeBackgroundLocation(store, stopRequests),
    clipboard: { copyText: text => appendRecord(store, 'copiedTexts', text) },
    connectivity: {
      isOnline: () => getState().isOnline,
      onChange: listener => subscribeToField(store, 'isOnline', listener),
      refresh: () => Promise.resolve(),
    },
    contacts: {
      async listContacts() {
        const { addressBook, permissions } = getState();
        if (!['granted', 'limited'].includes(permissions.contacts)) {
          throw new Error(`The contacts permission is ${permissions.contacts}`);
        }
        return addressBook;
      },
    },
    deviceInfo: {
      getRegion: () => getState().region,
      getTimeZone: () => getState().timeZone,
      getLocale: () => getState().locale,
      uses24HourClock: () => getState().uses24HourClock,
      getBatteryPercent: async () => getState().batteryPercent,
      getAppVersion: () => '1.0.0',
    },
    dialer: {
      async openDialer(phoneNumber) {
        if (getState().hasDialer) {
          appendRecord(store, 'dialedNumbers', phoneNumber);
        }
        return getState().hasDialer;
      },
    },
    haptics: {
      trigger: effect => appendRecord(store, 'hapticEffects', effect),
    },
    imagePicker: createFakeImagePicker(store),
    links: {
      async openUrl(url) {
        appendRecord(store, 'openedUrls', url);
        return true;
      },
    },
    location: createFakeLocation(store),
    notifications: notifications.gateway,
    permissions: createFakePermissions(store),
    secureStorage: {
      getItem: async key => getState().secureItems[key] ?? null,
      setItem: async (key, value) =>
        store.setState({
          secureItems: { ...getState().secureItems, [key]: value },
        }),
      async removeItem(key) {
        const secureItems = { ...getState().secureItems };
        delete secureItems[key];
        store.setState({ secureItems });
      },
    },
    shareSheet: {
      shareText: async text => appendRecord(store, 'sharedTexts', text),
      async saveFile(file) {
        appendRecord(store, 'savedFiles', file);
        return true;
      },
    },
    sms: {
      async openComposer(message) {
        if (getState().hasSms) {
          appendRecord(store, 'composedMessages', message);
        }
        return getState().hasSms;
      },
    },
    createPushGateway: socketFeed => ({
      register: async () => 'fake-push-token',
      onMessage(listener) {
        const subscriptions = [
          socketFeed.onMessage(listener),
          pushMessages.subscribe(listener),
        ];
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    }),
    MapCanvas: null,
  };

  return {
    gateways,
    store,
    getState,
    update: update => store.setState(state => mergeUpdate(state, update)),
    answerPrompt: status => answerPrompt(store, status),
    emitPush: pushMessages.emit,
    pressNotification: notifications.pressNotification,
    emitNotificationPress: notifications.emitPress,
    pressBackgroundStop() {
      const { backgroundNotice } = getState();
      if (backgroundNotice === null) {
        throw new Error('The background location service is not running');
      }
      if (backgroundNotice.canStopWhileLocked) {
        stopRequests.emit();
      } else {
        notifications.emitPress({ screen: 'securityCenter' });
      }
    },
  };
}
