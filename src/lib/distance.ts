import type { Coordinates } from '../gateways';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const computeHaversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const centralHaversine =
    computeHaversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      computeHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(centralHaversine));
}

/** Moves `origin` by `north` and `east` metres; accurate for a few kilometres. */
export function offsetPosition(
  origin: Coordinates,
  { north = 0, east = 0 }: { north?: number; east?: number },
): Coordinates {
  const metersPerDegree = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + north / metersPerDegree,
    lon: origin.lon + east / (metersPerDegree * longitudeScale),
  };
}
