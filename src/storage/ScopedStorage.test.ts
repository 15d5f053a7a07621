import AsyncStorage from '@react-native-async-storage/async-storage';

import { ScopedStorage } from './ScopedStorage';

const storedName = { name: 'name', initialValue: '' };

async function storeName(accountId: string, name: string) {
  const storage = await ScopedStorage.loadForAccount(accountId);
  await storage.open(storedName).set(name);
}

test('a value is read back after a restart', async () => {
  await storeName('first', 'Ana');

  const storage = await ScopedStorage.loadForAccount('first');

  expect(storage.open(storedName).get()).toBe('Ana');
});

test("another account does not see the first one's value", async () => {
  await storeName('first', 'Ana');

  const storage = await ScopedStorage.loadForAccount('second');

  expect(storage.open(storedName).get()).toBe('');
});

test('an older format passes through each later migration', async () => {
  await storeName('first', 'Ana');
  const storage = await ScopedStorage.loadForAccount('first');

  const names = storage.open({
    name: 'name',
    initialValue: {},
    migrations: [(name: string) => [name], (list: string[]) => ({ list })],
  });

  expect(names.get()).toEqual({ list: ['Ana'] });
});

test('a corrupt entry leaves the others readable', async () => {
  await storeName('first', 'Ana');
  await AsyncStorage.setItem('account/first/other', '{"vers');

  const storage = await ScopedStorage.loadForAccount('first');

  expect(storage.open(storedName).get()).toBe('Ana');
});
