import { shallow } from 'zustand/vanilla/shallow';

import type {
  BackgroundLocationGateway,
  LocationGateway,
  LocationListener,
} from '../../src/gateways';
import type { DeviceState, DeviceStore } from './deviceState';
import type { Emitter } from './emitter';

const FIX_INTERVAL_MS = 5000;
const APPROXIMATE_ACCURACY_METERS = 3000;

function hasLocationAccess({ permissions }: DeviceState): boolean {
  return ['granted', 'limited'].includes(permissions.location);
}

function deliverFix(state: DeviceState, listener: LocationListener): void {
  if (!state.isForeground && state.backgroundNotice === null) {
    return;
  }
  if (!hasLocationAccess(state)) {
    listener.onFailure('permissionDenied');
  } else if (state.position === null) {
    listener.onFailure('unavailable');
  } else {
    listener.onFix({
      ...state.position,
      accuracyMeters:
        state.permissions.location === 'limited'
          ? APPROXIMATE_ACCURACY_METERS
          : state.accuracyMeters,
      recordedAt: Date.now() - state.fixAgeSeconds * 1000,
    });
  }
}

function selectFixInputs(state: DeviceState): unknown[] {
  return [
    state.position,
    state.accuracyMeters,
    state.fixAgeSeconds,
    state.permissions.location,
    state.isForeground,
  ];
}

export function createFakeLocation(store: DeviceStore): LocationGateway {
  return {
    watchPosition(listener) {
      let isWatching = true;
      const notifyListener = (): void => {
        if (isWatching) {
          deliverFix(store.getState(), listener);
        }
      };
      // A phone never delivers the first fix before watchPosition returns.
      void Promise.resolve().then(notifyListener);
      const timer = setInterval(notifyListener, FIX_INTERVAL_MS);
      const unsubscribe = store.subscribe((state, previousState) => {
        if (!shallow(selectFixInputs(state), selectFixInputs(previousState))) {
          notifyListener();
        }
      });
      return () => {
        isWatching = false;
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}

export function createFakeBackgroundLocation(
  store: DeviceStore,
  stopRequests: Emitter<void>,
): BackgroundLocationGateway {
  return {
    async start(notice) {
      const state = store.getState();
      const canStart = state.isForeground && hasLocationAccess(state);
      if (state.backgroundNotice === null && !canStart) {
        throw new Error(
          `start requires the foreground and location permission: isForeground=${state.isForeground}, permission=${state.permissions.location}`,
        );
      }
      store.setState({ backgroundNotice: notice });
    },
    stop: async () => store.setState({ backgroundNotice: null }),
    onStopRequest: stopRequests.subscribe,
  };
}
