import type {
  AppStateGateway,
  ConnectivityGateway,
  DeviceInfoGateway,
  HapticsGateway,
  LinkGateway,
  SecureStorageGateway,
} from './device';
import type { BackgroundLocationGateway, LocationGateway } from './location';
import type { MapCanvas } from './map';
import type {
  ClipboardGateway,
  ImagePickerGateway,
  ShareSheetGateway,
} from './media';
import type {
  NotificationGateway,
  PushFeed,
  PushGateway,
} from './notifications';
import type { PermissionGateway } from './permissions';
import type { ContactsGateway, DialerGateway, SmsGateway } from './telephony';

export type * from './device';
export type * from './location';
export type * from './map';
export type * from './media';
export type * from './notifications';
export type * from './permissions';
export type * from './telephony';

/** Everything that touches the device. The entry point supplies it. */
export interface Gateways {
  appState: AppStateGateway;
  backgroundLocation: BackgroundLocationGateway;
  clipboard: ClipboardGateway;
  connectivity: ConnectivityGateway;
  contacts: ContactsGateway;
  deviceInfo: DeviceInfoGateway;
  dialer: DialerGateway;
  haptics: HapticsGateway;
  imagePicker: ImagePickerGateway;
  links: LinkGateway;
  location: LocationGateway;
  notifications: NotificationGateway;
  permissions: PermissionGateway;
  secureStorage: SecureStorageGateway;
  shareSheet: ShareSheetGateway;
  sms: SmsGateway;
  createPushGateway(socketFeed: PushFeed): PushGateway;
  /** Null without a Mapbox access token. */
  MapCanvas: MapCanvas | null;
}
