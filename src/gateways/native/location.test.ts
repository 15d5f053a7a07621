import Geolocation from '@react-native-community/geolocation';

import { createLocationGateway } from './location';
import { setPlatform } from './testing/platform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const watchPosition = jest.mocked(Geolocation.watchPosition);
const checkPermission = jest.fn();
const FIX = { lat: -8.06, lon: -34.87, accuracyMeters: 12, recordedAt: 1500 };

function emitPosition() {
  watchPosition.mock.lastCall[0]({
    coords: { latitude: -8.06, longitude: -34.87, accuracy: 12 },
    timestamp: 1500.25,
  });
}

function emitError(code) {
  watchPosition.mock.lastCall[1]({ code, PERMISSION_DENIED: 1 });
}

let gateway;

async function subscribe() {
  const listener = { onFix: jest.fn(), onFailure: jest.fn() };
  const unsubscribe = gateway.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  checkPermission.mockResolvedValue('granted');
  gateway = createLocationGateway({ checkPermission });
});

afterEach(() => jest.clearAllTimers());

test('configures the library without prompts or background updates', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('enables background updates on request', () => {
  gateway.setBackgroundUpdatesEnabled(true);

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: true,
    }),
  );
});

test('requests fixes while stationary, and limits the age of a cached one', async () => {
  await subscribe();

  expect(watchPosition.mock.lastCall[2]).toMatchObject({
    distanceFilter: 0,
    maximumAge: 60_000,
  });
});

test('shares one native watch among listeners', async () => {
  const first = await subscribe();
  const second = await subscribe();

  emitPosition();

  expect(watchPosition).toHaveBeenCalledTimes(1);
  expect(first.onFix.mock.calls).toEqual([[FIX]]);
  expect(second.onFix.mock.calls).toEqual([[FIX]]);
});

test('starts one native watch for simultaneous listeners', async () => {
  await Promise.all([subscribe(), subscribe()]);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('replays the last fix to a later listener', async () => {
  await subscribe();
  emitPosition();

  const { onFix } = await subscribe();

  expect(onFix.mock.calls).toEqual([[FIX]]);
});

test('clears the native watch only after the last listener leaves', async () => {
  const first = await subscribe();
  const second = await subscribe();

  first.unsubscribe();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  second.unsubscribe();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('starts no watch when the listener leaves during the permission check', async () => {
  gateway.watchPosition({ onFix: jest.fn(), onFailure: jest.fn() })();
  await jest.advanceTimersByTimeAsync(0);

  expect(watchPosition).not.toHaveBeenCalled();
});

test('reports a missing permission once, and starts no watch', async () => {
  checkPermission.mockResolvedValue('blocked');
  const { onFailure } = await subscribe();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFailure.mock.calls).toEqual([['permissionDenied']]);
  expect(watchPosition).not.toHaveBeenCalled();
});

test.each([
  ['requestable', 1],
  ['limited', 2],
])(
  'starts a new watch when a %s permission becomes granted',
  async (status, watchCount) => {
    checkPermission.mockResolvedValueOnce(status);
    await subscribe();

    await jest.advanceTimersByTimeAsync(2_000);

    expect(watchPosition).toHaveBeenCalledTimes(watchCount);
  },
);

test('reports a timeout when no first fix arrives', async () => {
  const { onFailure } = await subscribe();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onFailure.mock.calls).toEqual([['timeout']]);
});

test('reports no timeout after a fix', async () => {
  const { onFailure } = await subscribe();
  emitPosition();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
])('translates error code %d to %s', async (code, failure) => {
  const { onFailure } = await subscribe();

  emitError(code);

  expect(onFailure).toHaveBeenCalledWith(failure);
});

test.each([
  ['android', 2],
  ['ios', 1],
])(
  'after an error on %s, has started %d watches',
  async (platform, watchCount) => {
    setPlatform(platform);
    await subscribe();

    emitError(2);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(watchPosition).toHaveBeenCalledTimes(watchCount);
  },
);
