import type { Coordinates } from '..';

const EARTH_CIRCUMFERENCE_METERS = 40_075_017;
const METERS_PER_DEGREE = EARTH_CIRCUMFERENCE_METERS / 360;
/** The width of the whole map at zoom level 0. */
const WORLD_SIZE_POINTS = 512;
const CIRCLE_SEGMENT_COUNT = 96;

/** GeoJSON order: longitude, then latitude. */
export type Position = [number, number];

function getLongitudeScale({ lat }: Coordinates): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** `offset` is in circle radii: `x` to the east, `y` to the south. */
export function getOffsetPosition(
  center: Coordinates,
  radiusMeters: number,
  offset: { x: number; y: number },
): Position {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
  return [
    center.lon + (offset.x * radiusDegrees) / getLongitudeScale(center),
    center.lat - offset.y * radiusDegrees,
  ];
}

/** The zoom level at which `radiusMeters` spans `radiusPoints` on screen. */
export function getZoomLevel(
  center: Coordinates,
  radiusMeters: number,
  radiusPoints: number,
): number {
  const parallelMeters = EARTH_CIRCUMFERENCE_METERS * getLongitudeScale(center);
  const parallelPoints = (parallelMeters * radiusPoints) / radiusMeters;
  return Math.log2(parallelPoints / WORLD_SIZE_POINTS);
}

/** A closed ring: the last position equals the first. */
export function buildCircleRing(
  center: Coordinates,
  radiusMeters: number,
): Position[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle =
      (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return getOffsetPosition(center, radiusMeters, {
      x: Math.cos(angle),
      y: Math.sin(angle),
    });
  });
}

/** Centred on `center`, so that it encloses a circle on the antimeridian. */
export function buildWorldRing({ lon }: Coordinates): Position[] {
  return [
    [lon - 180, -85],
    [lon + 180, -85],
    [lon + 180, 85],
    [lon - 180, 85],
    [lon - 180, -85],
  ];
}
