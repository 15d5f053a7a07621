import { useStore } from 'zustand';

import { useMe, useService } from '../../../context/AccountContext';
import {
  areGeofencesMissing,
  createGeofenceStore,
  type GeofenceState,
} from '../lib/GeofenceStore';

/** `areMissing` is true when the geofences exist only on another device. */
export function useGeofences(): GeofenceState & { areMissing: boolean } {
  const state = useStore(useService(createGeofenceStore).store);
  const { usesGeofences } = useMe();
  return { ...state, areMissing: areGeofencesMissing(state, usesGeofences) };
}
