import * as Keychain from 'react-native-keychain';

import { createSecureStorageGateway } from './secureStorage';
import { files } from './testing/fileSystemMock';

const mockPasswords = new Map();

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fileSystemMock'),
);
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain'),
  getAllGenericPasswordServices: jest.fn(async () => [...mockPasswords.keys()]),
  getGenericPassword: async ({ service }) =>
    mockPasswords.has(service) && { password: mockPasswords.get(service) },
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockPasswords.set(service, password),
  ),
  resetGenericPassword: async ({ service }) => mockPasswords.delete(service),
}));

let gateway;

beforeEach(async () => {
  mockPasswords.clear();
  gateway = createSecureStorageGateway();
  await gateway.setItem('session', 'token');
});

test('reads an item after a restart', async () => {
  expect(await createSecureStorageGateway().getItem('session')).toBe('token');
});

test('reads no item after a reinstall', async () => {
  files.clear();

  expect(await createSecureStorageGateway().getItem('session')).toBeNull();
});

test('reads null for a removed item', async () => {
  await gateway.removeItem('session');

  expect(await gateway.getItem('session')).toBeNull();
});

test('stores items for background access on this device only', () => {
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a write', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(gateway.setItem('session', 'token')).rejects.toThrow('session');
});

test('repeats a failed reinstall cleanup', async () => {
  files.clear();
  Keychain.getAllGenericPasswordServices.mockRejectedValueOnce(
    new Error('locked'),
  );
  const reinstalledGateway = createSecureStorageGateway();

  await expect(reinstalledGateway.getItem('session')).rejects.toThrow('locked');
  expect(await reinstalledGateway.getItem('session')).toBeNull();
});
