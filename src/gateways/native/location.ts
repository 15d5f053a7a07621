import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type {
  LocationFailure,
  LocationGateway,
  LocationListener,
  PermissionGateway,
  PermissionStatus,
} from '..';
import { runDetached } from '../../lib/logError';

const FIRST_FIX_TIMEOUT_MS = 20_000;
const PERMISSION_POLL_INTERVAL_MS = 2_000;
const RESTART_DELAY_MS = 15_000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default of 100 m would silence a stationary device.
  distanceFilter: 0,
  interval: 5_000,
  // Android's default accepts a cached fix of any age.
  maximumAge: 60_000,
};

export interface NativeLocationGateway extends LocationGateway {
  /** Applies to the running iOS watch too. Enable it in the foreground. */
  setBackgroundUpdatesEnabled(isEnabled: boolean): void;
}

type LocationEvent = (listener: LocationListener) => void;

function configureGeolocation(enableBackgroundLocationUpdates: boolean): void {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // The library uses Android's own provider when Play services are missing.
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates,
  });
}

/**
 * Shares one native watch among all listeners, because the library ignores a
 * second watch's options and reuses watch ids.
 */
export function createLocationGateway(
  permissions: Pick<PermissionGateway, 'checkPermission'>,
): NativeLocationGateway {
  const listeners = new Set<LocationListener>();
  let lastEvent: LocationEvent | null = null;
  let watchId: number | null = null;
  /** Incremented by `stopWatch`, to discard a pending permission check. */
  let generation = 0;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let permissionTimer: ReturnType<typeof setTimeout> | undefined;

  function emitEvent(event: LocationEvent): void {
    lastEvent = event;
    [...listeners].forEach(event);
  }

  function emitFailure(failure: LocationFailure): void {
    emitEvent(listener => listener.onFailure(failure));
  }

  function clearTimers(): void {
    clearTimeout(timeoutTimer);
    clearTimeout(restartTimer);
  }

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    clearTimers();
    const fix = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMeters: coords.accuracy,
      recordedAt: Math.round(timestamp),
    };
    emitEvent(listener => listener.onFix(fix));
  }

  function handleError(error: GeolocationError): void {
    clearTimers();
    // iOS resumes a watch by itself. Android never starts one that was
    // requested while location services were off.
    if (Platform.OS === 'android') {
      restartTimer = setTimeout(restartWatch, RESTART_DELAY_MS);
    }
    emitFailure(
      error.code === error.PERMISSION_DENIED
        ? 'permissionDenied'
        : 'unavailable',
    );
  }

  function startNativeWatch(status: PermissionStatus): void {
    // Without permission, the library's watch can stay silent.
    if (status !== 'granted' && status !== 'limited') {
      emitFailure(status === 'unavailable' ? status : 'permissionDenied');
      return;
    }
    timeoutTimer = setTimeout(emitFailure, FIRST_FIX_TIMEOUT_MS, 'timeout');
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  function stopNativeWatch(): void {
    clearTimers();
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  /**
   * Polls until the permission is granted in full, and restarts the native
   * watch on each change: Android fixes a watch's precision when it starts.
   */
  async function syncPermission(
    previousStatus?: PermissionStatus,
  ): Promise<void> {
    const startGeneration = generation;
    const status = await permissions.checkPermission('location');
    if (startGeneration !== generation) {
      return;
    }
    if (status !== 'granted') {
      permissionTimer = setTimeout(
        () => runDetached('location.watch', syncPermission(status)),
        PERMISSION_POLL_INTERVAL_MS,
      );
    }
    if (status !== previousStatus) {
      stopNativeWatch();
      startNativeWatch(status);
    }
  }

  function stopWatch(): void {
    generation += 1;
    clearTimeout(permissionTimer);
    stopNativeWatch();
  }

  function restartWatch(): void {
    stopWatch();
    runDetached('location.watch', syncPermission());
  }

  configureGeolocation(false);

  return {
    watchPosition(listener) {
      listeners.add(listener);
      if (watchId === null) {
        lastEvent = null;
        restartWatch();
      } else {
        // Deferred, so that the caller already holds the unsubscribe function.
        void Promise.resolve().then(() => {
          if (listeners.has(listener)) {
            lastEvent?.(listener);
          }
        });
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatch();
        }
      };
    },

    setBackgroundUpdatesEnabled: configureGeolocation,
  };
}
