import type { Coordinates } from '../../../gateways';
import { getDistanceMeters, offsetPosition } from '../../../lib/distance';
import { createRandomPoints } from '../../../lib/randomPoint';

export const MAX_GEOFENCE_COUNT = 3;
export const MAX_GEOFENCE_NAME_LENGTH = 20;
const GEOFENCE_RADIUS_METERS = 600;
const MAX_OFFSET_METERS = 300;
/** The largest offset plus GPS error; leaves 200 m to the geofence's edge. */
const SAME_CENTER_METERS = 400;

export interface Geofence {
  id: string;
  name: string;
  /** Randomly offset. The position that the member marked is not stored. */
  center: Coordinates;
}

export function findContainingGeofence(
  geofences: Geofence[],
  position: Coordinates,
): Geofence | undefined {
  return geofences.find(
    ({ center }) =>
      getDistanceMeters(center, position) <= GEOFENCE_RADIUS_METERS,
  );
}

/** Whether a geofence marked at `position` may have `center` as its centre. */
export function isCenterFor(
  center: Coordinates,
  position: Coordinates,
): boolean {
  return getDistanceMeters(center, position) <= SAME_CENTER_METERS;
}

/**
 * Reuses one of `knownCenters` where possible: the mean of several independent
 * offsets would converge on `position`.
 */
export function chooseCenter(
  position: Coordinates,
  knownCenters: Coordinates[],
): Coordinates {
  const [{ x, y }] = createRandomPoints(1);
  return (
    knownCenters.find(center => isCenterFor(center, position)) ??
    offsetPosition(position, {
      east: x * MAX_OFFSET_METERS,
      north: y * MAX_OFFSET_METERS,
    })
  );
}
