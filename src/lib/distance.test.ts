import { getDistanceMeters, offsetPosition } from './distance';

test('measures a degree of latitude', () => {
  const distance = getDistanceMeters({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

  expect(distance).toBeCloseTo(111_195, 0);
});

test('measures across the antimeridian', () => {
  const west = { lat: 0, lon: 179.999 };
  const east = { lat: 0, lon: -179.999 };

  expect(getDistanceMeters(west, east)).toBeCloseTo(222, 0);
});

test.each([-8, 0, 78])('offsets by metres at latitude %d', lat => {
  const origin = { lat, lon: 15 };

  const moved = offsetPosition(origin, { north: 300, east: -400 });

  expect(getDistanceMeters(origin, moved)).toBeCloseTo(500, 0);
});
