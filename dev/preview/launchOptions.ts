import type { Me, TokenPair } from '../../src/api/types';
import type { FakeDevice } from '../gateways';

/** Settings that the phone page reads once, when the app starts. */
export interface LaunchOptions {
  /** The system's text size, as a multiple of the default. */
  textScale: number;
  /** With false, the app runs as a build without a Mapbox access token. */
  hasMapTiles: boolean;
  /** With false, the dialer, the composer and Settings do not cover the app. */
  showsSystemApps: boolean;
}

export const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  textScale: 1,
  hasMapTiles: true,
  showsSystemApps: true,
};

/** A session that the phone page installs before its next start. */
export interface PendingSession {
  me: Me;
  tokens: TokenPair;
}

// sessionStorage keys: each browser tab is a phone of its own.
export const LAUNCH_OPTIONS_KEY = 'preview/launchOptions';
export const DEVICE_STATE_KEY = 'preview/deviceState';
export const PENDING_SESSION_KEY = 'preview/pendingSession';

export function loadLaunchOptions(): LaunchOptions {
  return {
    ...DEFAULT_LAUNCH_OPTIONS,
    ...JSON.parse(sessionStorage.getItem(LAUNCH_OPTIONS_KEY) ?? '{}'),
  };
}

export function saveLaunchOptions(options: LaunchOptions): void {
  sessionStorage.setItem(LAUNCH_OPTIONS_KEY, JSON.stringify(options));
}

declare global {
  interface Window {
    /** Set by the phone page, for the device panel and Playwright. */
    fakeDevice: FakeDevice;
  }
}
