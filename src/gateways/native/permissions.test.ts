import * as Permissions from 'react-native-permissions';

import { permissionGateway } from './permissions';
import { setPlatform } from './testing/platform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ANDROID, IOS } = Permissions.PERMISSIONS;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['denied', 'requestable'],
  ['limited', 'limited'],
  ['blocked', 'blocked'],
])('translates the contacts status %s to %s', async (status, expected) => {
  Permissions.check.mockResolvedValue(status);

  expect(await permissionGateway.checkPermission('contacts')).toBe(expected);
});

test.each([
  ['ios', 'contacts', IOS.CONTACTS],
  ['ios', 'camera', IOS.CAMERA],
  ['android', 'contacts', ANDROID.READ_CONTACTS],
])('on %s, requests %s as %s', async (platform, name, permission) => {
  setPlatform(platform);

  await permissionGateway.requestPermission(name);

  expect(Permissions.request).toHaveBeenCalledWith(permission);
});

test('needs no camera permission on Android', async () => {
  setPlatform('android');

  expect(await permissionGateway.requestPermission('camera')).toBe('granted');
  expect(Permissions.request).not.toHaveBeenCalled();
});

test('returns the answer to the notification prompt', async () => {
  Permissions.requestNotifications.mockResolvedValue({ status: 'blocked' });

  expect(await permissionGateway.requestPermission('notifications')).toBe(
    'blocked',
  );
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'limited'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
])(
  'on Android, fine %s with coarse %s is %s',
  async (fine, coarse, expected) => {
    setPlatform('android');
    Permissions.requestMultiple.mockResolvedValue({
      [ANDROID.ACCESS_FINE_LOCATION]: fine,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
    });

    expect(await permissionGateway.requestPermission('location')).toBe(
      expected,
    );
  },
);

test('on iOS, asks for precise location when the accuracy is reduced', async () => {
  Permissions.check.mockResolvedValue('granted');
  Permissions.checkLocationAccuracy
    .mockResolvedValueOnce('reduced')
    .mockResolvedValueOnce('full');

  expect(await permissionGateway.requestPermission('location')).toBe('granted');
  expect(Permissions.requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'PreciseLocation',
  });
});

test('on iOS, shows no second prompt after approximate location is chosen', async () => {
  Permissions.check
    .mockResolvedValueOnce('denied')
    .mockResolvedValueOnce('granted');
  Permissions.checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await permissionGateway.requestPermission('location')).toBe('limited');
  expect(Permissions.requestLocationAccuracy).not.toHaveBeenCalled();
});
