import type { StoreApi } from 'zustand/vanilla';

import type {
  BackgroundNotice,
  Coordinates,
  DeviceContact,
  HapticEffect,
  LocalImage,
  LocalNotification,
  PermissionName,
  PermissionStatus,
  TextFile,
  TextMessage,
} from '../../src/gateways';
import cities from '../demo/cities.json';

/** What a test or the device panel sets. */
export interface DeviceSettings {
  /** Null when the device has no fix. */
  position: Coordinates | null;
  accuracyMeters: number;
  /** How long before its delivery a fix was measured. */
  fixAgeSeconds: number;
  permissions: Record<PermissionName, PermissionStatus>;
  /** With null, a prompt stays open until `answerPrompt`. */
  promptAnswer: PermissionStatus | null;
  isOnline: boolean;
  isForeground: boolean;
  region: string;
  timeZone: string;
  locale: string;
  uses24HourClock: boolean;
  batteryPercent: number | null;
  hasSms: boolean;
  hasDialer: boolean;
  addressBook: DeviceContact[];
  /** The result of the next pick or selfie, which empties it. */
  nextImages: LocalImage[];
  secureItems: Record<string, string>;
}

/** What the gateways received, oldest first. */
export interface DeviceRecords {
  dialedNumbers: string[];
  composedMessages: TextMessage[];
  sharedTexts: string[];
  savedFiles: TextFile[];
  copiedTexts: string[];
  openedUrls: string[];
  hapticEffects: HapticEffect[];
  deletedImages: LocalImage[];
  promptedPermissions: PermissionName[];
  /** The permission whose prompt awaits `answerPrompt`. */
  openPrompt: PermissionName | null;
  settingsOpenCount: number;
  /** The notifications that are currently in the tray. */
  notifications: LocalNotification[];
  /** Null while the background location service is stopped. */
  backgroundNotice: BackgroundNotice | null;
}

/** JSON-serializable, so that the preview can persist it. */
export type DeviceState = DeviceSettings & DeviceRecords;
export type DeviceStore = StoreApi<DeviceState>;

/** A state change; `permissions` is merged by name. */
export type DeviceUpdate = Partial<Omit<DeviceState, 'permissions'>> & {
  permissions?: Partial<DeviceState['permissions']>;
};

export const START_POSITION: Coordinates = cities.Recife;

const EMPTY_RECORDS: DeviceRecords = {
  dialedNumbers: [],
  composedMessages: [],
  sharedTexts: [],
  savedFiles: [],
  copiedTexts: [],
  openedUrls: [],
  hapticEffects: [],
  deletedImages: [],
  promptedPermissions: [],
  openPrompt: null,
  settingsOpenCount: 0,
  notifications: [],
  backgroundNotice: null,
};

export const DEFAULT_STATE: DeviceState = {
  position: START_POSITION,
  accuracyMeters: 8,
  fixAgeSeconds: 0,
  permissions: {
    location: 'granted',
    contacts: 'granted',
    camera: 'granted',
    notifications: 'granted',
  },
  promptAnswer: 'granted',
  isOnline: true,
  isForeground: true,
  region: 'BR',
  timeZone: 'America/Recife',
  locale: 'en-US',
  uses24HourClock: false,
  batteryPercent: 82,
  hasSms: true,
  hasDialer: true,
  addressBook: [],
  nextImages: [],
  secureItems: {},
  ...EMPTY_RECORDS,
};

export function mergeUpdate(
  state: DeviceState,
  update: DeviceUpdate,
): DeviceState {
  return {
    ...state,
    ...update,
    permissions: { ...state.permissions, ...update.permissions },
  };
}

type RecordListName = {
  [Name in keyof DeviceRecords]: DeviceRecords[Name] extends unknown[]
    ? Name
    : never;
}[keyof DeviceRecords];

export function appendRecord<Name extends RecordListName>(
  store: DeviceStore,
  name: Name,
  record: DeviceRecords[Name][number],
): void {
  store.setState(state => ({ [name]: [...state[name], record] }));
}

/** Calls `listener` when the field `name` changes. Returns the unsubscribe function. */
export function subscribeToField<Name extends keyof DeviceState>(
  store: DeviceStore,
  name: Name,
  listener: (value: DeviceState[Name]) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) {
      listener(state[name]);
    }
  });
}
