import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice, START_POSITION } from '../../../dev/gateways';
import {
  launchSignedIn,
  renderInRuntime,
  renderScreen,
  server,
  type SignedInOptions,
} from '../../../dev/testing';
import {
  advanceSeconds,
  getPutBodies,
  serveNearby,
  withDiscoveryServices,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import { offsetPosition } from '../../lib/distance';
import { GeofencesScreen } from './GeofencesScreen';

const ADD_LABEL = 'Make this place private';

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([]);
});

async function renderGeofences(options?: SignedInOptions) {
  const rendered = await renderScreen(
    withDiscoveryServices(GeofencesScreen),
    options,
  );
  await advanceSeconds(1);
  const moveNorth = (north: number) =>
    act(() =>
      rendered.device.update({
        position: offsetPosition(START_POSITION, { north }),
      }),
    );
  return { ...rendered, moveNorth };
}

async function addGeofence(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name where you are now'), name);
  await pressButton(ADD_LABEL);
  await advanceSeconds(1);
}

test('adds the current position', async () => {
  await renderGeofences();

  await addGeofence(' Home ');

  expect(screen.getByText('Home')).toBeOnTheScreen();
  expect(screen.getByText('You’re here now')).toBeOnTheScreen();
});

test('offers no second geofence at the same position', async () => {
  await renderGeofences();

  await addGeofence('Home');

  expect(screen.queryByText(ADD_LABEL)).toBeNull();
});

test('stops at three', async () => {
  const { moveNorth } = await renderGeofences();

  for (const [index, name] of ['Home', 'Work', 'Gym'].entries()) {
    await addGeofence(name);
    moveNorth((index + 1) * 2000);
  }

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.queryByText(ADD_LABEL)).toBeNull();
});

test.each([
  ['  ', 'Give this place a name.'],
  ['a'.repeat(21), 'Use 20 characters or fewer.'],
  ['HÔME', 'You already have a place by this name.'],
])('refuses the name %j', async (name, expectedMessage) => {
  const { moveNorth } = await renderGeofences();
  await addGeofence('Home');
  moveNorth(2000);

  await addGeofence(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses an imprecise fix', async () => {
  await renderGeofences({ device: createFakeDevice({ accuracyMeters: 500 }) });

  await addGeofence('Home');

  expect(
    screen.getByText(/can’t tell exactly where you are/),
  ).toBeOnTheScreen();
});

test('asks for location permission', async () => {
  await renderGeofences({
    device: createFakeDevice({ permissions: { location: 'requestable' } }),
  });

  await pressButton('Allow location');

  expect(screen.getByText(ADD_LABEL)).toBeOnTheScreen();
});

test('a failed keystore write is shown, and keeps the name', async () => {
  const { device } = await renderGeofences();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(device.gateways.secureStorage, 'setItem')
    .mockRejectedValue(new Error('The keystore is locked.'));

  await addGeofence('Studio');

  expect(
    screen.getByText('This place wasn’t saved. Try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Studio')).toBeOnTheScreen();
});

test('a failed keystore read can be retried', async () => {
  const { device, runtime } = await launchSignedIn();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(device.gateways.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('The keystore is locked.'));
  await renderInRuntime(runtime, GeofencesScreen);

  await pressButton('Try again');

  expect(screen.getByText(ADD_LABEL)).toBeOnTheScreen();
});

test('removes a geofence after a confirmation', async () => {
  await renderGeofences();
  await addGeofence('Home');

  await pressButton('Remove Home');
  await pressButton('Remove');
  await advanceSeconds(1);

  expect(screen.queryByText('Your places')).toBeNull();
});

test('a member on a new device can give up the missing geofences', async () => {
  await renderGeofences({ me: { usesGeofences: true, hidden: true } });

  await pressButton('Carry on without them');
  await advanceSeconds(1);

  expect(getPutBodies('/me/geofences')).toEqual([{ usesGeofences: false }]);
  expect(screen.queryByText(/aren’t on this phone/)).toBeNull();
});

test('reports a new geofence without waiting for the throttle', async () => {
  await renderGeofences();

  await addGeofence('Home');

  expect(getPutBodies('/presence').at(-1).insideGeofence).toBe(true);
});

test('says so when a new geofence could not be reported', async () => {
  await renderGeofences();
  server.onPut('/presence').networkError();

  await addGeofence('Home');

  expect(screen.getByText(/may still be on the map/)).toBeOnTheScreen();
});
