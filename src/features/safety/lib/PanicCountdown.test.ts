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
  PEDRO,
  serveSafetyRoutes,
  storeContacts,
} from '../../../../dev/testing/safety';
import { HOUR_MS, MINUTE_MS } from '../../../lib/time';
import { createPanicCountdown } from './PanicCountdown';
import { createShareTracker } from './ShareTracker';

const COUNTDOWN_MS = 5000;

beforeEach(() => jest.useFakeTimers());

async function preparePanic(deviceSettings = {}, contacts = [LIA, PEDRO]) {
  serveSafetyRoutes(contacts);
  const device = createFakeDevice({
    position: { lat: -8.0631, lon: -34.8711 },
    ...deviceSettings,
  });
  const { account, runtime } = await launchSignedIn({ device });
  await storeContacts(account, contacts);
  const countdown = account.getService(createPanicCountdown);
  await jest.advanceTimersByTimeAsync(0);
  return {
    device,
    runtime,
    countdown,
    tracker: account.getService(createShareTracker),
    getTexts: () => device.getState().composedMessages,
    async runCountdown() {
      countdown.start();
      await jest.advanceTimersByTimeAsync(COUNTDOWN_MS);
    },
  };
}

test('the composer opens to every contact after five seconds', async () => {
  const { runCountdown, getTexts } = await preparePanic();

  await runCountdown();

  expect(getTexts()).toMatchObject([
    { recipients: [LIA.phoneE164, PEDRO.phoneE164] },
  ]);
});

test('a four-hour panic share is registered', async () => {
  const { runCountdown } = await preparePanic();

  await runCountdown();

  expect(getRequestBodies('post', /shares/)).toMatchObject([
    { kind: 'panic', durationMinutes: 240, contactIds: [LIA.id, PEDRO.id] },
  ]);
});

test('each second has a haptic', async () => {
  const { device, countdown } = await preparePanic();

  countdown.start();
  await jest.advanceTimersByTimeAsync(COUNTDOWN_MS - 1);

  expect(device.getState().hapticEffects).toEqual(Array(5).fill('heavyImpact'));
});

test('Cancel at the last moment leaves no trace', async () => {
  const { device, countdown } = await preparePanic();
  countdown.start();
  await jest.advanceTimersByTimeAsync(COUNTDOWN_MS - 1);

  countdown.cancel();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.history.post).toEqual([]);
  expect(device.getState()).toMatchObject({
    composedMessages: [],
    backgroundNotice: null,
  });
});

test('offline, the text holds the coordinates and the link', async () => {
  const { runCountdown, getTexts } = await preparePanic();
  disconnectServer();

  await runCountdown();

  expect(getTexts()[0]?.body).toMatch(
    /-8\.06310, -34\.87110\nLive location: https:\/\/api\.nearish\.test\/live\/[\w-]{22}$/,
  );
});

test('a server that never answers does not delay the composer', async () => {
  const { runCountdown, getTexts } = await preparePanic();
  server.onPost('/shares').reply(() => new Promise(() => {}));

  await runCountdown();

  expect(getTexts()).toHaveLength(1);
});

test('without contacts, the composer opens with no recipient', async () => {
  const { runCountdown, getTexts } = await preparePanic({}, []);

  await runCountdown();

  expect(getTexts()).toMatchObject([{ recipients: [] }]);
});

test('without any fix, the text says so', async () => {
  const { runCountdown, getTexts } = await preparePanic({ position: null });

  await runCountdown();

  expect(getTexts()[0]?.body).toMatch("doesn't have my position yet");
});

test('a fix that arrives during the countdown is in the text', async () => {
  const { device, countdown, getTexts } = await preparePanic({
    position: null,
  });
  countdown.start();

  device.update({ position: { lat: 1, lon: 2 } });
  await jest.advanceTimersByTimeAsync(COUNTDOWN_MS);

  expect(getTexts()[0]?.body).toMatch('1.00000, 2.00000');
});

test('an old fix is sent with its age', async () => {
  const { device, runCountdown, getTexts } = await preparePanic();
  device.update({ position: null });
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);

  await runCountdown();

  expect(getTexts()[0]?.body).toMatch('Last position (40 min ago');
});

test('with location denied, the composer opens without a prompt', async () => {
  const { device, runCountdown, getTexts } = await preparePanic({
    permissions: { location: 'requestable' },
  });

  await runCountdown();

  expect(getTexts()).toHaveLength(1);
  expect(device.getState().promptedPermissions).toEqual([]);
});

test('without SMS, the share sheet gets the text', async () => {
  const { device, runCountdown } = await preparePanic({ hasSms: false });

  await runCountdown();

  expect(device.getState().sharedTexts).toEqual([
    expect.stringContaining('urgent help'),
  ]);
});

test('a plain share keeps running beside the panic', async () => {
  const { tracker, runCountdown } = await preparePanic();
  tracker.startShare({ kind: 'share', durationMinutes: 15, recipients: [LIA] });

  await runCountdown();

  expect(tracker.getRunningShares().map(({ kind }) => kind)).toEqual([
    'panic',
    'share',
  ]);
});

test('a second panic offers the same link again', async () => {
  const { runCountdown, getTexts } = await preparePanic();
  await runCountdown();

  await runCountdown();

  const [firstLink, secondLink] = getTexts().map(({ body }) =>
    body.split(' ').at(-1),
  );
  expect(secondLink).toBe(firstLink);
});

test('a panic in its last hour is joined by a new one', async () => {
  const { tracker, runCountdown } = await preparePanic({ position: null });
  await runCountdown();
  await jest.advanceTimersByTimeAsync(3.5 * HOUR_MS);

  await runCountdown();

  expect(tracker.getRunningShares()).toHaveLength(2);
});

describe('sent to the background mid-countdown', () => {
  async function leaveMidCountdown() {
    const panic = await preparePanic();
    panic.countdown.start();
    await jest.advanceTimersByTimeAsync(2000);
    panic.device.update({ isForeground: false });
    await jest.advanceTimersByTimeAsync(COUNTDOWN_MS);
    return panic;
  }

  test('the share starts and uploads the position', async () => {
    await leaveMidCountdown();

    expect(getRequestBodies('put', /location/)).not.toEqual([]);
  });

  test('the composer waits for the foreground', async () => {
    const { device, getTexts } = await leaveMidCountdown();
    expect(getTexts()).toEqual([]);

    device.update({ isForeground: true });

    expect(getTexts()).toHaveLength(1);
  });

  test('a suspended timer does not lose the panic', async () => {
    const { device, countdown, getTexts } = await preparePanic();
    countdown.start();
    device.update({ isForeground: false });
    jest.setSystemTime(Date.now() + MINUTE_MS);

    device.update({ isForeground: true });

    expect(getTexts()).toHaveLength(1);
  });
});

test('a clock set back mid-countdown does not hold up the panic', async () => {
  const { countdown, getTexts } = await preparePanic();
  countdown.start();

  jest.setSystemTime(Date.now() - HOUR_MS);
  await jest.advanceTimersByTimeAsync(2 * COUNTDOWN_MS);

  expect(getTexts()).toHaveLength(1);
});

describe('after a restart', () => {
  async function restartApp({ device, runtime }, downtimeMs = MINUTE_MS) {
    closeRuntime(runtime);
    await jest.advanceTimersByTimeAsync(downtimeMs);
    const account = getAccount(await launchRuntime(device));
    account.getService(createPanicCountdown);
    return account.getService(createShareTracker).getRunningShares();
  }

  test('an interrupted countdown starts its panic', async () => {
    const panic = await preparePanic();
    panic.countdown.start();

    expect(await restartApp(panic)).toMatchObject([{ kind: 'panic' }]);
  });

  test('a cancelled countdown starts nothing', async () => {
    const panic = await preparePanic();
    panic.countdown.start();
    panic.countdown.cancel();

    expect(await restartApp(panic)).toEqual([]);
  });

  test('a countdown from over four hours ago starts nothing', async () => {
    const panic = await preparePanic();
    panic.countdown.start();

    expect(await restartApp(panic, 5 * HOUR_MS)).toEqual([]);
  });
});

test('a forced sign-out mid-countdown opens a text without a link', async () => {
  const { countdown, runtime, getTexts } = await preparePanic();
  countdown.start();

  await runtime.session.signOut('expired');

  expect(getTexts()).toEqual([
    {
      recipients: [LIA.phoneE164, PEDRO.phoneE164],
      body: expect.stringMatching(/urgent help.*-8\.06310, -34\.87110$/s),
    },
  ]);
});
