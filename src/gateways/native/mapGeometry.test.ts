import {
  buildCircleRing,
  getOffsetPosition,
  getZoomLevel,
} from './mapGeometry';

test('offsets x to the east and y to the south', () => {
  const [lon, lat] = getOffsetPosition({ lat: 60, lon: 10 }, 300, {
    x: 1,
    y: 1,
  });

  expect(lon).toBeCloseTo(10.00539, 5);
  expect(lat).toBeCloseTo(59.99731, 5);
});

// At zoom level 15, a point is 2.389 m at the equator and half that at 60°.
test.each([
  [0, 238.9],
  [60, 119.45],
])(
  'at latitude %d, fits %d m into 100 points at zoom level 15',
  (lat, radiusMeters) => {
    expect(getZoomLevel({ lat, lon: 0 }, radiusMeters, 100)).toBeCloseTo(15, 2);
  },
);

test('closes the circle ring', () => {
  const ring = buildCircleRing({ lat: -8.06, lon: -34.87 }, 300);

  expect(ring.at(-1)).toEqual(ring[0]);
});
