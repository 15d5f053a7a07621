export type PermissionName =
  'location' | 'contacts' | 'camera' | 'notifications';

/**
 * - `limited`: approximate location, or a subset of the contacts.
 * - `requestable`: not granted, and the system may still show its prompt.
 * - `blocked`: only the system settings can grant it. Android reports this
 *   from `requestPermission` alone.
 */
export type PermissionStatus =
  'granted' | 'limited' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionGateway {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** For a `limited` location, asks for precise location. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
