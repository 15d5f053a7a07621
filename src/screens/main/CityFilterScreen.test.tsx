import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen, server } from '../../../dev/testing';
import {
  advanceSeconds,
  buildCity,
  getListRequests,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import {
  createCitySelection,
  storedRecentCities,
} from '../../features/discovery/hooks/useCitySelection';
import { CityFilterScreen } from './CityFilterScreen';

const OREGON = buildCity({
  id: 1,
  name: 'Portland',
  state: 'Oregon',
  country: 'US',
});
const MAINE = { ...OREGON, id: 2, state: 'Maine' };

beforeEach(() => {
  jest.useFakeTimers();
  server.onGet('/cities').reply(200, { results: [OREGON, MAINE] });
});

async function typeQuery(...texts: string[]) {
  texts.forEach(text =>
    fireEvent.changeText(screen.getByLabelText('City'), text),
  );
  await advanceSeconds(3);
}

test('selects one of two cities with the same name', async () => {
  const { account, navigation } = await renderScreen(CityFilterScreen);
  await typeQuery('port');

  await pressButton(/Maine, United States/);

  expect(account.getService(createCitySelection).getState().city).toEqual(
    MAINE,
  );
  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test('debounces and trims the query', async () => {
  await renderScreen(CityFilterScreen);

  await typeQuery('p', 'po', 'por', ' port ');

  expect(getListRequests('/cities').map(({ params }) => params.q)).toEqual([
    'p',
    'port',
  ]);
});

test('moves a reselected recent city to the front', async () => {
  const { account } = await renderScreen(CityFilterScreen);
  const recentCities = account.storage.open(storedRecentCities);
  await act(() => recentCities.set([OREGON, MAINE]));

  await pressButton(/Maine/);

  expect(recentCities.get()).toEqual([MAINE, OREGON]);
});

test('clears the recent cities', async () => {
  const { account } = await renderScreen(CityFilterScreen);
  await act(() => account.storage.open(storedRecentCities).set([OREGON]));

  await pressButton('Clear recent cities');

  expect(screen.queryByText('Portland')).toBeNull();
});

test('"Near me" clears the selected city', async () => {
  const { account } = await renderScreen(CityFilterScreen);
  const selection = account.getService(createCitySelection);
  act(() => selection.setState({ city: OREGON }));

  await pressButton(/Near me/);

  expect(selection.getState().city).toBeNull();
});

test('no results', async () => {
  server.onGet('/cities').reply(200, { results: [] });
  await renderScreen(CityFilterScreen);

  await typeQuery('qqq');

  expect(screen.getByText('No city by that name')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  server.onGet('/cities').networkError();
  await renderScreen(CityFilterScreen);
  await typeQuery('port');
  server.onGet('/cities').reply(200, { results: [OREGON] });

  await pressButton('Try again');

  expect(await screen.findByText('Portland')).toBeOnTheScreen();
});
