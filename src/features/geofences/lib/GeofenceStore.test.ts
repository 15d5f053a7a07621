import { createFakeDevice, START_POSITION } from '../../../../dev/gateways';
import {
  launchSignedIn,
  server,
  type SignedInOptions,
} from '../../../../dev/testing';
import { getPutBodies, serveNearby } from '../../../../dev/testing/discovery';
import { getDistanceMeters, offsetPosition } from '../../../lib/distance';
import { chooseCenter } from './geofence';
import { createGeofenceStore } from './GeofenceStore';

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([]);
});

async function launchStore(options?: SignedInOptions) {
  const signedIn = await launchSignedIn(options);
  const geofenceStore = signedIn.account.getService(createGeofenceStore);
  await jest.advanceTimersByTimeAsync(0);
  const getGeofences = () => geofenceStore.store.getState().geofences;
  return { ...signedIn, geofenceStore, getGeofences };
}

async function launchWithHome(options?: SignedInOptions) {
  const launched = await launchStore(options);
  await launched.geofenceStore.add('Home', START_POSITION);
  await jest.advanceTimersByTimeAsync(0);
  return { ...launched, home: launched.getGeofences()[0] };
}

test('offsets are spread up to 300 m', () => {
  const distances = Array.from({ length: 500 }, () =>
    getDistanceMeters(chooseCenter(START_POSITION, []), START_POSITION),
  );

  expect(Math.max(...distances)).toBeLessThan(300.1);
  expect(Math.max(...distances)).toBeGreaterThan(250);
});

test('reuses the centre after removal and a restart, despite GPS error', async () => {
  const { device, geofenceStore, home } = await launchWithHome();
  await geofenceStore.remove(home.id);

  const restarted = await launchStore({ device });
  await restarted.geofenceStore.add(
    'Flat',
    offsetPosition(START_POSITION, { east: 60 }),
  );

  expect(restarted.getGeofences()[0].center).toEqual(home.center);
});

test('gives a distant position a centre of its own', async () => {
  const { geofenceStore, getGeofences } = await launchWithHome();
  const position = offsetPosition(START_POSITION, { east: 800 });

  await geofenceStore.add('Work', position);

  expect(getDistanceMeters(getGeofences()[1].center, position)).toBeLessThan(
    300.1,
  );
});

test('sends the server nothing but the flag', async () => {
  await launchWithHome();

  expect(server.history.put.map(request => request.data)).toEqual([
    '{"usesGeofences":true}',
  ]);
});

test('sends the flag on reconnecting when the geofence was added offline', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  server.onPut('/me/geofences').networkError();
  const device = createFakeDevice({ isOnline: false });
  const { account } = await launchWithHome({ device });
  server.onPut('/me/geofences').reply(204);

  device.update({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(account.me.get().usesGeofences).toBe(true);
});

test('clears the flag with the last geofence', async () => {
  const { geofenceStore, home } = await launchWithHome();

  await geofenceStore.remove(home.id);

  expect(getPutBodies('/me/geofences').at(-1)).toEqual({
    usesGeofences: false,
  });
});

test('keeps the last geofence when the flag cannot be cleared', async () => {
  const { geofenceStore, getGeofences, home } = await launchWithHome();
  server.onPut('/me/geofences').networkError();

  await expect(geofenceStore.remove(home.id)).rejects.toThrow('network_error');

  expect(getGeofences()).toEqual([home]);
});

test('keeps geofences across a sign-out', async () => {
  const { device, runtime, home } = await launchWithHome();
  server.onPost('/auth/logout').reply(204);
  await runtime.session.signOut('requested');

  const { getGeofences } = await launchStore({ device });

  expect(getGeofences()).toEqual([home]);
});

test('gives another account on the same device none', async () => {
  const { device, runtime } = await launchWithHome();
  server.onPost('/auth/logout').reply(204);
  await runtime.session.signOut('requested');

  const { getGeofences } = await launchStore({
    device,
    me: { id: 'user-rui' },
  });

  expect(getGeofences()).toEqual([]);
});

test('erases the keystore entry when the account is deleted', async () => {
  const { device, runtime } = await launchWithHome();

  await runtime.session.signOut('deleted');

  expect(device.getState().secureItems).toEqual({});
});
