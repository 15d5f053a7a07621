import { findContainingGeofence } from '../../geofences/lib/geofence';
import { useGeofences } from '../../geofences/hooks/useGeofences';
import { useMe } from '../../../context/AccountContext';
import { usePresence } from './usePresence';

export type Concealment =
  | { reason: 'hidden' | 'missingGeofences' }
  /** `isConfirmed` once the server holds a presence with `insideGeofence`. */
  | { reason: 'geofence'; name: string; isConfirmed: boolean };

/** Why other members cannot see this member, or null when they can. */
export function useConcealment(): Concealment | null {
  const { hidden } = useMe();
  const { geofences, areMissing } = useGeofences();
  const position = usePresence(state => state.position);
  const isConfirmed = usePresence(
    state => state.report?.insideGeofence === true,
  );

  if (areMissing) {
    return { reason: 'missingGeofences' };
  }
  if (hidden) {
    return { reason: 'hidden' };
  }
  const geofence = position && findContainingGeofence(geofences, position);
  return geofence
    ? { reason: 'geofence', name: geofence.name, isConfirmed }
    : null;
}
