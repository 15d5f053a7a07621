import { createFakeDevice } from '../../../../dev/gateways';
import {
  closeRuntime,
  getAccount,
  getRequestBodies,
  launchRuntime,
  launchSignedIn,
  server,
} from '../../../../dev/testing';
import {
  disconnectServer,
  LIA,
  reconnectServer,
  serveSafetyRoutes,
} from '../../../../dev/testing/safety';
import { DAY_MS, MINUTE_MS } from '../../../lib/time';
import { createShareToken, storedShares } from './shares';
import { createShareTracker } from './ShareTracker';

const LOCATION_URL = /\/location$/;

beforeEach(() => {
  jest.useFakeTimers();
  serveSafetyRoutes();
});

async function startShare({
  device = createFakeDevice(),
  kind = 'share' as 'share' | 'panic',
  isOffline = false,
} = {}) {
  const signedIn = await launchSignedIn({ device });
  if (isOffline) {
    disconnectServer();
  }
  const tracker = signedIn.account.getService(createShareTracker);
  await jest.advanceTimersByTimeAsync(0);
  tracker.startShare({ kind, durationMinutes: 15, recipients: [LIA] });
  await jest.advanceTimersByTimeAsync(0);
  return { ...signedIn, tracker, share: tracker.getRunningShares()[0]! };
}

test('a token is 128 bits of base64url', () => {
  expect(createShareToken()).toMatch(/^[\w-]{22}$/);
});

test('the position and battery level upload at once', async () => {
  const device = createFakeDevice({
    position: { lat: 1, lon: 2 },
    batteryPercent: 40,
  });

  await startShare({ device });

  expect(getRequestBodies('put', LOCATION_URL)).toMatchObject([
    { lat: 1, lon: 2, batteryPercent: 40, ageSeconds: 0 },
  ]);
});

test("a traveller's share carries the local police number", async () => {
  await startShare({ device: createFakeDevice({ region: 'US' }) });

  expect(getRequestBodies('post', /shares/)).toMatchObject([
    { policeNumber: '190' },
  ]);
});

test('the position keeps uploading in the background', async () => {
  const { device } = await startShare();

  device.update({ isForeground: false, position: { lat: 3, lon: 4 } });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(getRequestBodies('put', LOCATION_URL).at(-1)).toMatchObject({
    lat: 3,
  });
});

test('a share started offline registers with the time that has passed', async () => {
  await startShare({ isOffline: true });
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  reconnectServer();
  await jest.advanceTimersByTimeAsync(10_000);

  const [registration] = getRequestBodies('post', /shares/);
  expect(registration.elapsedSeconds).toBeGreaterThanOrEqual(300);
});

test('a share stopped offline ends on the server without a position', async () => {
  const { tracker, share } = await startShare({ isOffline: true });
  tracker.stopShare(share.id);
  await jest.advanceTimersByTimeAsync(0);

  reconnectServer();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(server.history.map(({ method }) => method)).toEqual([
    'delete',
    'post',
  ]);
});

test('Stop ends background tracking without the network', async () => {
  const { device, tracker, share } = await startShare({ isOffline: true });

  tracker.stopShare(share.id);

  expect(device.getState().backgroundNotice).toBeNull();
});

test("the notification's Stop ends a plain share", async () => {
  const { device, tracker } = await startShare();

  device.pressBackgroundStop();

  expect(tracker.getRunningShares()).toEqual([]);
});

test('a panic cannot be stopped from a locked phone', async () => {
  const { device } = await startShare({ kind: 'panic' });

  expect(device.getState().backgroundNotice?.canStopWhileLocked).toBe(false);
});

test('expiry ends background tracking', async () => {
  const { device } = await startShare();

  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  expect(device.getState().backgroundNotice).toBeNull();
});

test("expiry sends no Stop, which would erase a panic's last position", async () => {
  await startShare({ kind: 'panic' });

  await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);

  expect(server.history.delete).toEqual([]);
});

test('a share resumes after a restart', async () => {
  const { device, runtime } = await startShare();
  closeRuntime(runtime);

  getAccount(await launchRuntime(device)).getService(createShareTracker);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState().backgroundNotice).not.toBeNull();
});

test('a restart does not open the composer again', async () => {
  const { device, runtime } = await startShare();
  closeRuntime(runtime);

  getAccount(await launchRuntime(device)).getService(createShareTracker);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState().composedMessages).toHaveLength(1);
});

test('signing out ends background tracking', async () => {
  const { device, runtime } = await startShare();

  await runtime.session.signOut('requested');

  expect(device.getState().backgroundNotice).toBeNull();
});

test('a share that another phone stopped ends here', async () => {
  const { account } = await startShare();
  server.onPut(/shares/).reply(409, { code: 'share_ended' });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(account.storage.open(storedShares).get()).toEqual([]);
});

test('tracking starts when location is allowed during a share', async () => {
  const device = createFakeDevice({ permissions: { location: 'requestable' } });
  const { account } = await startShare({ device });

  await account.permissions.request('location');
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequestBodies('put', LOCATION_URL)).toHaveLength(1);
});

test('a clock corrected forward does not end a registered panic', async () => {
  const { tracker } = await startShare({ kind: 'panic' });
  server.onPost('/shares').reply(201, { active: true, remainingSeconds: 600 });

  jest.setSystemTime(Date.now() + DAY_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(tracker.getRunningShares()).toHaveLength(1);
});

test('a suspension ends background tracking', async () => {
  const { account, device } = await startShare({ kind: 'panic' });

  account.handleApiError({ code: 'account_ineligible' });

  expect(device.getState().backgroundNotice).toBeNull();
});
