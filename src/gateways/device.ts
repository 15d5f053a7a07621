export interface SecureStorageGateway {
  /** Readable in the background once the device was unlocked after boot. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectivityGateway {
  /** True until the device is known to be offline. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): () => void;
  /** Probes the network again. */
  refresh(): Promise<void>;
}

export interface AppStateGateway {
  /** False while the app is in the background or the device is locked. */
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): () => void;
}

export interface DeviceInfoGateway {
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegion(): string;
  /** IANA time zone name. */
  getTimeZone(): string;
  /** BCP 47 language tag. */
  getLocale(): string;
  uses24HourClock(): boolean;
  /** 0 to 100, or null when the device does not report it. */
  getBatteryPercent(): Promise<number | null>;
  getAppVersion(): string;
}

export type HapticEffect = 'selection' | 'success' | 'warning' | 'heavyImpact';

export interface HapticsGateway {
  trigger(effect: HapticEffect): void;
}

export interface LinkGateway {
  /** Resolves to false when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}
