import { act, screen } from '@testing-library/react-native';

import { renderScreen, server } from '../../../dev/testing';
import {
  advanceSeconds,
  buildEntry,
  buildProfile,
  serveNearby,
  withDiscoveryServices,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import { fakeSocket } from '../../../dev/testing/fakeSocket';
import { MemberProfileScreen } from './MemberProfileScreen';

const ANA = buildEntry('Ana');
const PROFILE = buildProfile(ANA);
const PATH = `/users/${ANA.userId}`;

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([]);
  server.onGet(PATH).reply(200, PROFILE);
});

async function renderProfile(
  params: object = { preview: ANA, locationLabel: 'Within 300 m' },
) {
  const rendered = await renderScreen(
    withDiscoveryServices(MemberProfileScreen),
    {
      params: { userId: ANA.userId, ...params },
      destinations: ['Chat', 'Report'],
    },
  );
  await advanceSeconds(2);
  return rendered;
}

async function confirmBlock() {
  await pressButton('Block');
  expect(screen.getByText('Block Ana?')).toBeOnTheScreen();
  await pressButton('Block');
  await advanceSeconds(1);
}

test('opens from the preview before the response', async () => {
  server.onGet(PATH).reply(() => new Promise(() => {}));

  await renderProfile();

  expect(screen.getByText('Ana, 27')).toBeOnTheScreen();
  expect(screen.getByText('Within 300 m')).toBeOnTheScreen();
});

test('shows no location when no list opened it', async () => {
  await renderProfile({});

  expect(screen.getByText(PROFILE.bio)).toBeOnTheScreen();
  expect(screen.queryByText('Within 300 m')).toBeNull();
});

test.each([
  ['Message', { name: 'Chat', params: { userId: ANA.userId } }],
  ['Report', { name: 'Report', params: { subject: { userId: ANA.userId } } }],
])('%s opens its screen for the member', async (label, expectedRoute) => {
  const { navigation } = await renderProfile();

  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a confirmed block returns to the tabs and says so', async () => {
  server.onPost('/blocks', { userId: ANA.userId }).reply(201);
  const { navigation } = await renderProfile();

  await confirmBlock();

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  expect(screen.getByText('Ana is blocked')).toBeOnTheScreen();
});

test('a cancelled block sends nothing', async () => {
  await renderProfile();

  await pressButton('Block');
  await pressButton('Cancel');

  expect(server.history.post).toEqual([]);
});

test('a failed block says so', async () => {
  server.onPost('/blocks').networkError();
  await renderProfile();

  await confirmBlock();

  expect(screen.getByText(/^Ana isn’t blocked yet/)).toBeOnTheScreen();
});

test('becomes unavailable when the other member blocks', async () => {
  await renderProfile();
  server.onGet(PATH).reply(404, { code: 'not_found' });

  act(() => fakeSocket.emit('visibility:update', {}));
  await advanceSeconds(1);

  expect(screen.getByText('This profile isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Ana, 27')).toBeNull();
});

test('keeps the preview after a failure, and retries', async () => {
  server.onGet(PATH).networkError();
  await renderProfile();
  expect(screen.getByText('Ana, 27')).toBeOnTheScreen();
  server.onGet(PATH).reply(200, PROFILE);

  await pressButton('Retry');

  expect(await screen.findByText(PROFILE.bio)).toBeOnTheScreen();
});

test('shows an error state without a preview', async () => {
  server.onGet(PATH).networkError();

  await renderProfile({});

  expect(screen.getByText('Couldn’t load this profile')).toBeOnTheScreen();
});
