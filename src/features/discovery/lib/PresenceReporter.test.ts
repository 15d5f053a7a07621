import {
  createFakeDevice,
  START_POSITION,
  type DeviceUpdate,
} from '../../../../dev/gateways';
import { launchSignedIn, server } from '../../../../dev/testing';
import { getPutBodies, serveNearby } from '../../../../dev/testing/discovery';
import { offsetPosition } from '../../../lib/distance';
import { createGeofenceStore } from '../../geofences/lib/GeofenceStore';
import { createPresenceReporter } from './PresenceReporter';

const FAR_POSITION = offsetPosition(START_POSITION, { north: 1000 });

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([]);
});

async function launchDevice(
  deviceUpdate: DeviceUpdate = {},
  usesGeofences = false,
) {
  const device = createFakeDevice(deviceUpdate);
  return launchSignedIn({ device, me: { usesGeofences } });
}

async function startReporter(...options: Parameters<typeof launchDevice>) {
  const { account, device } = await launchDevice(...options);
  const reporter = account.getService(createPresenceReporter);
  reporter.start();
  await advanceTimers(0);
  return { account, device, reporter };
}

function advanceTimers(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

function getReports() {
  return getPutBodies('/presence');
}

test('reports the first fix at once', async () => {
  await startReporter();

  expect(getReports()).toEqual([
    { ...START_POSITION, insideGeofence: false, hasGeofences: false },
  ]);
});

test('reports once a minute while standing still', async () => {
  await startReporter();

  await advanceTimers(59);
  expect(getReports()).toHaveLength(1);
  await advanceTimers(1);
  expect(getReports()).toHaveLength(2);
});

test.each([
  [49, 1],
  [51, 2],
])('a move of %d m gives %d reports', async (north, expectedCount) => {
  const { device } = await startReporter();
  await advanceTimers(10);

  device.update({ position: offsetPosition(START_POSITION, { north }) });
  await advanceTimers(0);

  expect(getReports()).toHaveLength(expectedCount);
});

test('reports at most once in 10 s, with the latest position', async () => {
  const { device } = await startReporter();

  device.update({ position: offsetPosition(START_POSITION, { north: 500 }) });
  device.update({ position: FAR_POSITION });
  await advanceTimers(9);
  expect(getReports()).toHaveLength(1);
  await advanceTimers(1);

  expect(getReports().slice(1)).toMatchObject([FAR_POSITION]);
});

test.each<[string, DeviceUpdate]>([
  ['a stale fix', { fixAgeSeconds: 120 }],
  ['an imprecise fix', { accuracyMeters: 500 }],
  ['approximate permission', { permissions: { location: 'limited' } }],
  ['no permission', { permissions: { location: 'blocked' } }],
  ['no network', { isOnline: false }],
])('reports nothing with %s', async (_, deviceUpdate) => {
  await startReporter(deviceUpdate);

  await advanceTimers(90);

  expect(getReports()).toEqual([]);
});

test('a coarse first fix counts as searching until the timeout', async () => {
  const { reporter } = await startReporter({ accuracyMeters: 500 });

  expect(reporter.store.getState().fixStatus).toBe('searching');
  await advanceTimers(20);
  expect(reporter.store.getState().fixStatus).toBe('imprecise');
});

test('reports nothing in the background, even while a live share gets fixes', async () => {
  const { device } = await startReporter();
  const notice = { title: 'Sharing', body: '', canStopWhileLocked: true };
  await device.gateways.backgroundLocation.start(notice);

  device.update({ isForeground: false, position: FAR_POSITION });
  await advanceTimers(120);

  expect(getReports()).toHaveLength(1);
});

test('reports again on returning to the foreground', async () => {
  const { device } = await startReporter();
  device.update({ isForeground: false });
  await advanceTimers(120);

  device.update({ isForeground: true });
  await advanceTimers(0);

  expect(getReports()).toHaveLength(2);
});

test('repeats a failed report after 10 s', async () => {
  server.onPut('/presence').networkError();
  await startReporter();

  await advanceTimers(10);

  expect(getReports()).toHaveLength(2);
});

test('waits for retryAfterSeconds', async () => {
  server
    .onPut('/presence')
    .reply(429, { code: 'rate_limited', retryAfterSeconds: 40 });
  await startReporter();

  await advanceTimers(39);
  expect(getReports()).toHaveLength(1);
  await advanceTimers(1);
  expect(getReports()).toHaveLength(2);
});

test('stops at sign-out', async () => {
  const { account } = await startReporter();

  account.close();
  await advanceTimers(120);

  expect(getReports()).toHaveLength(1);
});

describe('with geofences', () => {
  test('reports nothing until they have loaded', async () => {
    const { account, device } = await launchDevice();
    let finishLoading = (_json: null) => {};
    jest
      .spyOn(device.gateways.secureStorage, 'getItem')
      .mockReturnValue(new Promise(resolve => (finishLoading = resolve)));
    account.getService(createPresenceReporter).start();

    await advanceTimers(90);
    expect(getReports()).toEqual([]);
    finishLoading(null);
    await advanceTimers(0);
    expect(getReports()).toHaveLength(1);
  });

  test('reports nothing when the keystore cannot be read', async () => {
    const { account, device } = await launchDevice();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(device.gateways.secureStorage, 'getItem')
      .mockRejectedValue(new Error('The keystore is locked.'));
    account.getService(createPresenceReporter).start();

    await advanceTimers(90);

    expect(getReports()).toEqual([]);
  });

  test('reports a new geofence without a move or the 60 s interval', async () => {
    const { account } = await startReporter();
    await advanceTimers(10);

    await account.getService(createGeofenceStore).add('Home', START_POSITION);
    await advanceTimers(0);

    expect(getReports()[1].insideGeofence).toBe(true);
  });

  test('clears insideGeofence after leaving', async () => {
    const { account, device } = await startReporter();
    await account.getService(createGeofenceStore).add('Home', START_POSITION);
    await advanceTimers(20);

    device.update({ position: FAR_POSITION });
    await advanceTimers(0);

    expect(getReports().map(report => report.insideGeofence)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('sets insideGeofence everywhere when they are on another device', async () => {
    await startReporter({}, true);

    expect(getReports()[0].insideGeofence).toBe(true);
  });

  test('flushReport waits for a pending request', async () => {
    server.onPut('/presence').reply(() => new Promise(() => {}));
    const { account, reporter } = await startReporter();
    await account.getService(createGeofenceStore).add('Home', START_POSITION);

    void reporter.flushReport();
    await advanceTimers(5);

    expect(getReports()).toHaveLength(1);
  });

  test('reports re-entry after an exit report whose response was lost', async () => {
    const { account, device } = await startReporter();
    await account.getService(createGeofenceStore).add('Home', START_POSITION);
    await advanceTimers(20);
    server.onPut('/presence').timeout();
    device.update({ position: FAR_POSITION });
    await advanceTimers(1);

    device.update({ position: START_POSITION });
    await advanceTimers(10);

    expect(getReports().at(-1).insideGeofence).toBe(true);
  });
});
