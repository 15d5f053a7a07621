import { layOutPins, MAX_PIN_COUNT, PinSlots } from './pinLayout';

const CROWD_IDS = Array.from({ length: 50 }, (_, index) => `user-${index}`);
const RADII = [44, 72, 100, 128, 144, 179, 200];
const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

/** Replaces the random source with a Park-Miller generator. */
function createSeededSlots(seed: number): PinSlots {
  let state = seed;
  jest.spyOn(crypto, 'getRandomValues').mockImplementationOnce(array =>
    (array as Uint32Array).map(() => {
      state = (state * 48_271) % 2_147_483_647;
      return 2 * state;
    }),
  );
  return new PinSlots();
}

function layOutCrowd(seed: number, radiusPoints: number) {
  const slots = createSeededSlots(seed).assign(CROWD_IDS);
  const { pinSize, offsets } = layOutPins(slots, radiusPoints);
  const centers = [...offsets.values()].map(({ x, y }) => ({
    x: x * radiusPoints,
    y: y * radiusPoints,
  }));
  return { pinSize, centers };
}

test.each(RADII)('no two pins overlap at radius %d', radiusPoints => {
  for (const seed of SEEDS) {
    const { pinSize, centers } = layOutCrowd(seed, radiusPoints);
    const distances = centers.flatMap((a, index) =>
      centers.slice(index + 1).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
    );

    expect(Math.min(...distances)).toBeGreaterThan(pinSize);
  }
});

test.each(RADII)(
  'every pin is inside the circle at radius %d',
  radiusPoints => {
    for (const seed of SEEDS) {
      const { pinSize, centers } = layOutCrowd(seed, radiusPoints);
      const distances = centers.map(({ x, y }) => Math.hypot(x, y));

      expect(Math.max(...distances) + pinSize / 2).toBeLessThan(radiusPoints);
    }
  },
);

test.each([144, 179])(
  'a crowd gets about 20 pins at radius %d',
  radiusPoints => {
    for (const seed of SEEDS) {
      const { centers } = layOutCrowd(seed, radiusPoints);

      expect(centers.length).toBeGreaterThanOrEqual(16);
      expect(centers.length).toBeLessThanOrEqual(MAX_PIN_COUNT);
    }
  },
);

test('a member keeps a slot while others come and go', () => {
  const pinSlots = new PinSlots();
  const slot = pinSlots.assign(['ana', 'bruno']).get('bruno');

  const slots = pinSlots.assign(['camila', 'diego', 'bruno']);

  expect(slots.get('bruno')).toEqual(slot);
});

test('arriving members displace no pin in a small circle', () => {
  const pinSlots = createSeededSlots(1);
  pinSlots.assign(CROWD_IDS.slice(0, 15));
  const stayingIds = CROWD_IDS.slice(10, 15);
  const before = layOutPins(pinSlots.assign(stayingIds), 100).offsets;

  const slots = pinSlots.assign([...CROWD_IDS.slice(20), ...stayingIds]);

  expect([...layOutPins(slots, 100).offsets]).toEqual(
    expect.arrayContaining([...before]),
  );
});

test('each launch draws other points', () => {
  expect(new PinSlots().assign(CROWD_IDS)).not.toEqual(
    new PinSlots().assign(CROWD_IDS),
  );
});
