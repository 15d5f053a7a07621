import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/gateways';
import { launchSignedIn, renderInRuntime, server } from '../../../dev/testing';
import {
  advanceSeconds,
  buildCity,
  buildEntry,
  getListRequests,
  serveMemberList,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import { createCitySelection } from '../../features/discovery/hooks/useCitySelection';
import {
  NO_FILTERS,
  storedFilters,
} from '../../features/discovery/lib/filters';
import { MapScreen } from './MapScreen';

const CITY = buildCity();
const MEMBERS_PATH = `/city/${CITY.id}/members`;

beforeEach(() => {
  jest.useFakeTimers();
  serveMemberList(MEMBERS_PATH, [buildEntry('Caio', { bucket: 'city' })]);
});

/** Location is blocked throughout, because city mode must not need it. */
async function renderCity(filters = NO_FILTERS) {
  const device = createFakeDevice({ permissions: { location: 'blocked' } });
  const { runtime, account } = await launchSignedIn({ device });
  account.getService(createCitySelection).setState({ city: CITY });
  await account.storage.open(storedFilters).set(filters);
  const { navigation } = await renderInRuntime(runtime, MapScreen, {
    destinations: ['MemberProfile'],
  });
  await advanceSeconds(2);
  return { device, navigation };
}

test('names the city and its state', async () => {
  await renderCity();

  expect(screen.getByText('Browsing Recife, Pernambuco')).toBeOnTheScreen();
});

test('a card opens the profile with "In <city>"', async () => {
  const { navigation } = await renderCity();

  await pressButton('Caio, 27, In Recife');

  expect(navigation.getCurrentRoute()?.params).toMatchObject({
    locationLabel: 'In Recife',
  });
});

test('clearing the city returns to the live map', async () => {
  await renderCity();

  await pressButton('Back to people near me');

  expect(screen.getByText('Location is off for Nearish')).toBeOnTheScreen();
});

test('sends the filters, without interests that the member has dropped', async () => {
  await renderCity({
    minAge: 25,
    maxAge: 70,
    isVerifiedOnly: true,
    interests: ['COFFEE', 'Chess'],
  });

  expect(getListRequests(MEMBERS_PATH)[0].params).toEqual({
    minAge: 25,
    verified: true,
    interest: ['Coffee'],
  });
});

test('loading', async () => {
  server.onGet(MEMBERS_PATH).reply(() => new Promise(() => {}));

  await renderCity();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test.each([
  [NO_FILTERS, 'No one here right now'],
  [{ ...NO_FILTERS, minAge: 40 }, 'No one here matches your filters'],
])('empty with %j', async (filters, expectedTitle) => {
  serveMemberList(MEMBERS_PATH, []);

  await renderCity(filters);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('server error', async () => {
  server.onGet(MEMBERS_PATH).reply(500, { code: 'server_error' });

  await renderCity();

  expect(screen.getByText('Couldn’t load Recife')).toBeOnTheScreen();
});

test('offline keeps the grid, in the past tense', async () => {
  const { device } = await renderCity();

  act(() => device.update({ isOnline: false }));

  expect(screen.getByText('Was in Recife')).toBeOnTheScreen();
});
