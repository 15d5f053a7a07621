import type { Gateways } from '..';
import type { BuildConfig } from '../../config/buildConfig';
import { appStateGateway } from './appState';
import { createBackgroundLocationGateway } from './backgroundLocation';
import { clipboardGateway } from './clipboard';
import { createConnectivityGateway } from './connectivity';
import { contactsGateway } from './contacts';
import { deviceInfoGateway } from './deviceInfo';
import { hapticsGateway } from './haptics';
import { imagePickerGateway } from './imagePicker';
import { dialerGateway, linkGateway } from './links';
import { createLocationGateway } from './location';
import { configureMapbox, MapboxCanvas } from './MapboxCanvas';
import { createNotificationPresses } from './notificationPresses';
import { createNotificationGateway } from './notifications';
import { permissionGateway } from './permissions';
import { createPushGateway } from './push';
import { createSecureStorageGateway } from './secureStorage';
import { shareSheetGateway } from './shareSheet';
import { smsGateway } from './sms';

/** Call once, outside React: it registers notifee's process-wide handlers. */
export function createNativeGateways(config: BuildConfig): Gateways {
  const location = createLocationGateway(permissionGateway);
  const presses = createNotificationPresses();
  if (config.mapboxAccessToken) {
    configureMapbox(config.mapboxAccessToken);
  }
  return {
    appState: appStateGateway,
    backgroundLocation: createBackgroundLocationGateway(location, presses),
    clipboard: clipboardGateway,
    connectivity: createConnectivityGateway(config.apiUrl),
    contacts: contactsGateway,
    deviceInfo: deviceInfoGateway,
    dialer: dialerGateway,
    haptics: hapticsGateway,
    imagePicker: imagePickerGateway,
    links: linkGateway,
    location,
    notifications: createNotificationGateway(presses),
    permissions: permissionGateway,
    secureStorage: createSecureStorageGateway(),
    shareSheet: shareSheetGateway,
    sms: smsGateway,
    createPushGateway,
    // The Mapbox SDK crashes on Android when it renders without a token.
    MapCanvas: config.mapboxAccessToken ? MapboxCanvas : null,
  };
}
