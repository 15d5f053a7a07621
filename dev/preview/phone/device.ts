import { createFakeDevice, type DeviceState } from '../../gateways';
import { DEMO_ADDRESS_BOOK } from '../../demo/addressBook';
import { DEVICE_STATE_KEY } from '../launchOptions';

const FIRST_LAUNCH_STATE: Partial<DeviceState> = {
  permissions: {
    location: 'requestable',
    contacts: 'requestable',
    camera: 'requestable',
    notifications: 'requestable',
  },
  promptAnswer: null,
  addressBook: DEMO_ADDRESS_BOOK,
};

// A reload is an app restart: it ends the process's prompt and service.
const RESTART_STATE: Partial<DeviceState> = {
  isForeground: true,
  openPrompt: null,
  backgroundNotice: null,
};

export const device = createFakeDevice({
  ...FIRST_LAUNCH_STATE,
  ...JSON.parse(sessionStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  ...RESTART_STATE,
});

device.store.subscribe(state =>
  sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
);
window.fakeDevice = device;

// AsyncStorage writes to localStorage, which all tabs would share.
Object.defineProperty(window, 'localStorage', { value: sessionStorage });
