import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { Me } from '../../src/api/types';
import type { Account } from '../../src/session/Account';
import { createRuntime, type Runtime } from '../../src/session/runtime';
import { createFakeDevice } from '../gateways';

type FakeDevice = ReturnType<typeof createFakeDevice>;

export const TEST_CONFIG = {
  apiUrl: 'https://api.nearish.test',
  supportEmail: 'support@nearish.test',
};
export const TEST_TOKENS = { access: 'access-1', refresh: 'refresh-1' };

/** Answers every axios request. A request without a handler rejects. */
export const server = new MockAdapter(axios, {
  onNoMatch: 'throwException',
});

const runtimes: Runtime[] = [];

afterEach(() => {
  runtimes.splice(0).forEach(closeRuntime);
  server.reset();
});

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-maya',
    email: 'maya@nearish.test',
    status: 'active',
    birthDate: '1998-03-14',
    age: 28,
    displayName: 'Maya',
    bio: 'New in town.',
    interests: ['Coffee', 'Live music'],
    photos: [
      {
        id: 'photo-1',
        url: 'https://api.nearish.test/photo-1.jpg',
        thumbUrl: 'https://api.nearish.test/thumb-1.jpg',
      },
    ],
    hidden: false,
    verificationStatus: 'none',
    hasProfile: true,
    usesGeofences: false,
    reviewedPhotoIds: [],
    ...overrides,
  };
}

/** Starts the app on `device`, with whatever an earlier launch stored. */
export async function launchRuntime(
  device: FakeDevice = createFakeDevice(),
): Promise<Runtime> {
  const runtime = await createRuntime(device.gateways, TEST_CONFIG);
  runtimes.push(runtime);
  return runtime;
}

/** Stops the app as a process kill would: storage stays as it is. */
export function closeRuntime(runtime: Runtime): void {
  runtime.session.store.getState().account?.close();
}

export function getAccount(runtime: Runtime): Account {
  const { account } = runtime.session.store.getState();
  if (!account) {
    throw new Error('The runtime has no signed-in account.');
  }
  return account;
}

export interface SignedInOptions {
  device?: FakeDevice;
  me?: Partial<Me>;
}

export async function launchSignedIn({
  device = createFakeDevice(),
  me,
}: SignedInOptions = {}) {
  server.onGet('/me').reply(200, buildMe(me));
  const runtime = await launchRuntime(device);
  await runtime.session.signIn(TEST_TOKENS);
  return { device, runtime, account: getAccount(runtime) };
}
