export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** Epoch milliseconds at which the device measured the position. */
  recordedAt: number;
}

export type LocationFailure = 'permissionDenied' | 'unavailable' | 'timeout';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

export interface LocationGateway {
  /**
   * Delivers a first fix as soon as one exists, and further fixes whether or
   * not the device moves. The first may be a cached one: check `recordedAt`.
   * Never shows a permission prompt. Returns the unsubscribe function.
   */
  watchPosition(listener: LocationListener): () => void;
}

export interface BackgroundNotice {
  title: string;
  body: string;
  /** With false, the notification's Stop action only opens the app. */
  canStopWhileLocked: boolean;
}

/** Keeps `watchPosition`, timers and requests running in the background. */
export interface BackgroundLocationGateway {
  /**
   * Requires the foreground and location permission. A repeated call updates
   * the Android notification.
   */
  start(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
  /** Fires for the notification's Stop action when `canStopWhileLocked`. */
  onStopRequest(listener: () => void): () => void;
}
