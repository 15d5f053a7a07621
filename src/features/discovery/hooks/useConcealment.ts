import { useMe } from '../../../context/AccountContext';
import { useGeofences } from '../../geofences/hooks/useGeofences';
import { findContainingGeofence } from '../../geofences/lib/geofence';
import { usePresence } from './usePresence';

export type Concealment = (
  | { reason: 'hidden' | 'missingGeofences' }
  | { reason: 'geofence'; name: string }
) & {
  /** With false, the server may still list the member. */
  isConfirmed: boolean;
};

/** Why other members should not see this member, or null when they can. */
export function useConcealment(): Concealment | null {
  const { hidden } = useMe();
  const { geofences, areMissing } = useGeofences();
  const position = usePresence(state => state.position);
  const isConfirmed = usePresence(state => state.isConcealed) || hidden;

  if (areMissing) {
    return { reason: 'missingGeofences', isConfirmed };
  }
  if (hidden) {
    return { reason: 'hidden', isConfirmed };
  }
  const geofence = position && findContainingGeofence(geofences, position);
  return geofence
    ? { reason: 'geofence', name: geofence.name, isConfirmed }
    : null;
}
