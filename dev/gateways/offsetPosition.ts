import type { Coordinates } from '../../src/gateways';

const METERS_PER_DEGREE = 111_195;

/** Moves `origin` by `north` and `east` metres; accurate for a few kilometres. */
export function offsetPosition(
  origin: Coordinates,
  { north = 0, east = 0 }: { north?: number; east?: number },
): Coordinates {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: origin.lat + north / METERS_PER_DEGREE,
    lon: origin.lon + east / (METERS_PER_DEGREE * longitudeScale),
  };
}
