import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/gateways';
import { renderScreen, server } from '../../../dev/testing';
import {
  disconnectServer,
  LIA,
  PEDRO,
  serveSafetyRoutes,
  storeContacts,
} from '../../../dev/testing/safety';
import { createShareTracker } from '../../features/safety/lib/ShareTracker';
import { SecurityCenterScreen } from './SecurityCenterScreen';

beforeEach(() => serveSafetyRoutes());

function renderSecurityCenter(deviceSettings = {}) {
  return renderScreen(SecurityCenterScreen, {
    device: createFakeDevice(deviceSettings),
    destinations: ['Panic'],
  });
}

async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function startShare({ account }, kind = 'share') {
  await act(async () =>
    account
      .getService(createShareTracker)
      .startShare({ kind, durationMinutes: 60, recipients: [LIA] }),
  );
}

test('Emergency Call dials only after the confirmation', async () => {
  const { device } = await renderSecurityCenter();
  await pressText('Emergency Call');
  expect(device.getState().dialedNumbers).toEqual([]);

  await pressText('Call 190 · Brazil');

  expect(device.getState().dialedNumbers).toEqual(['190']);
});

test('a traveller sees the local number, their own and 112', async () => {
  await renderSecurityCenter({ region: 'GB' });

  await pressText('Emergency Call');

  expect(
    screen.getAllByText(/^Call \d/).map(text => text.props.children),
  ).toEqual([
    'Call 190 · Brazil',
    'Call 999 · United Kingdom',
    'Call 112 · Many countries',
  ]);
});

test('a device without a dialer shows the number', async () => {
  await renderSecurityCenter({ hasDialer: false });
  await pressText('Emergency Call');

  await pressText('Call 190 · Brazil');

  expect(screen.getByText('190')).toBeOnTheScreen();
});

test('one tap on Panic opens the countdown', async () => {
  const { navigation } = await renderSecurityCenter();

  await pressText('Panic');

  expect(navigation.getCurrentRoute()?.name).toBe('Panic');
});

test('blocked location offers Settings', async () => {
  const { device } = await renderSecurityCenter({
    permissions: { location: 'blocked' },
  });

  await pressText('Open Settings');

  expect(device.getState().settingsOpenCount).toBe(1);
});

test('an active share says when the server last got a position', async () => {
  await startShare(await renderSecurityCenter());

  expect(
    await screen.findByText('Link last updated just now.'),
  ).toBeOnTheScreen();
});

test('an unregistered share says that its link does not work yet', async () => {
  const rendered = await renderSecurityCenter({ isOnline: false });
  disconnectServer();

  await startShare(rendered);

  expect(
    screen.getByText(/starts working when you reconnect/),
  ).toBeOnTheScreen();
});

test('a refused background service is reported', async () => {
  const rendered = await renderSecurityCenter();
  jest
    .spyOn(rendered.device.gateways.backgroundLocation, 'start')
    .mockRejectedValue(new Error('Service not allowed'));

  await startShare(rendered);

  expect(screen.getByText(/Keep Nearish open/)).toBeOnTheScreen();
});

test('an active share opens its text again', async () => {
  const rendered = await renderSecurityCenter();
  await startShare(rendered);

  await pressText('Open text');

  expect(rendered.device.getState().composedMessages).toHaveLength(2);
});

test('Stop offers an "I’m safe" text', async () => {
  const rendered = await renderSecurityCenter();
  await startShare(rendered);
  await pressText('Stop');

  await pressText('Text “I’m safe”');

  expect(rendered.device.getState().composedMessages.at(-1)).toEqual({
    recipients: [LIA.phoneE164],
    body: expect.stringContaining("I'm safe"),
  });
});

test('a panic keeps running when its Stop is not confirmed', async () => {
  await startShare(await renderSecurityCenter(), 'panic');
  await pressText('Stop');

  await pressText('Keep sharing');

  expect(screen.getByText('Panic is on')).toBeOnTheScreen();
});

test('a Stop that has not reached the server is reported', async () => {
  await startShare(await renderSecurityCenter());
  await screen.findByText(/last updated/);
  disconnectServer();

  await pressText('Stop');

  expect(
    screen.getByText('Stop hasn’t reached Nearish yet', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test("another phone's share can be stopped", async () => {
  server.onGet('/shares').reply(200, {
    results: [
      { id: 'remote', kind: 'share', expiresAt: '2030-01-01T10:00:00Z' },
    ],
  });
  await renderSecurityCenter();

  await pressText('Stop');

  expect(server.history.delete).toMatchObject([{ url: '/shares/remote' }]);
});

test('a panic’s text opens to the current trusted contacts', async () => {
  const rendered = await renderSecurityCenter();
  await startShare(rendered, 'panic');
  await act(() => storeContacts(rendered.account, [PEDRO]));

  await pressText('Open text');

  expect(rendered.device.getState().composedMessages.at(-1)).toMatchObject({
    recipients: [PEDRO.phoneE164],
  });
});

test('Stop Panic ends every running panic', async () => {
  const rendered = await renderSecurityCenter();
  await startShare(rendered, 'panic');
  await startShare(rendered, 'panic');
  await act(async () => fireEvent.press(screen.getAllByText('Stop')[0]));

  await pressText('Stop Panic');

  expect(
    rendered.account.getService(createShareTracker).getRunningShares(),
  ).toEqual([]);
});

test('Stop says when another share is still running', async () => {
  const rendered = await renderSecurityCenter();
  await startShare(rendered);
  await startShare(rendered);

  await act(async () => fireEvent.press(screen.getAllByText('Stop')[0]));

  expect(screen.getByText(/^Another share is still running/)).toBeOnTheScreen();
});

test('an active share says when its link shows an old position', async () => {
  await startShare(await renderSecurityCenter({ fixAgeSeconds: 40 * 60 }));

  expect(
    await screen.findByText('The link shows where you were 40 min ago.'),
  ).toBeOnTheScreen();
});
