// Must be first: it registers the mocks for the modules below.
import './testing/libraryMocks';

import notifee, { EventType } from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { setAccessToken } from '@rnmapbox/maps';

import { createNativeGateways } from '.';
import { MapboxCanvas } from './MapboxCanvas';
import { STOP_ACTION_ID } from './notificationContent';
import { setPlatform } from './testing/platform';

function createGateways(mapboxAccessToken = null) {
  return createNativeGateways({
    apiUrl: 'https://api.example.com',
    supportEmail: 'help@example.com',
    mapboxAccessToken,
  });
}

beforeEach(() => jest.clearAllMocks());

test('leaves Mapbox unused without an access token', () => {
  expect(createGateways().MapCanvas).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('provides the Mapbox canvas with an access token', () => {
  expect(createGateways('pk.token').MapCanvas).toBe(MapboxCanvas);
  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
});

test('probes connectivity at the configured server', () => {
  createGateways();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.example.com/health',
  );
});

test("registers each of notifee's process-wide handlers once on Android", () => {
  setPlatform('android');

  createGateways();

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});

test('routes the Stop action to the background location gateway', async () => {
  const listener = jest.fn();
  createGateways().backgroundLocation.onStopRequest(listener);

  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: STOP_ACTION_ID } },
  });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('enables background updates of the location watch on iOS', async () => {
  await createGateways().backgroundLocation.start({
    title: 'Sharing',
    body: 'Until 18:00',
    canStopWhileLocked: true,
  });

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({ enableBackgroundLocationUpdates: true }),
  );
});
