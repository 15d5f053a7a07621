import type { Coordinates } from '../../../gateways';
import { getDistanceMeters, offsetPosition } from '../../../lib/distance';
import { createRandomPoints } from '../../../lib/randomPoint';
import { countCharacters, foldText } from '../../../lib/text';

export const MAX_GEOFENCE_COUNT = 3;
const MAX_NAME_LENGTH = 20;
const SUGGESTED_NAMES = ['Home', 'Work'];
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

function isNameTaken(name: string, geofences: Geofence[]): boolean {
  return geofences.some(geofence => foldText(geofence.name) === foldText(name));
}

export function suggestGeofenceName(geofences: Geofence[]): string {
  return SUGGESTED_NAMES.find(name => !isNameTaken(name, geofences)) ?? '';
}

/** Returns true, or the sentence that the member sees. */
export function validateGeofenceName(
  name: string,
  geofences: Geofence[],
): true | string {
  const length = countCharacters(name);
  if (length === 0) {
    return 'Give this place a name.';
  }
  if (length > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  return (
    !isNameTaken(name, geofences) || 'You already have a place by this name.'
  );
}
