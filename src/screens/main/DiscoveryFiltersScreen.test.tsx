import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/forms';
import {
  NO_FILTERS,
  storedFilters,
} from '../../features/discovery/lib/filters';
import { DiscoveryFiltersScreen } from './DiscoveryFiltersScreen';

function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('stores the chosen filters', async () => {
  const { account } = await renderScreen(DiscoveryFiltersScreen);

  adjustSlider('Minimum age', 'increment');
  adjustSlider('Maximum age', 'decrement');
  fireEvent.press(screen.getByRole('switch', { name: 'Verified only' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Coffee' }));
  await pressButton('Show people');

  expect(account.storage.open(storedFilters).get()).toEqual({
    minAge: 19,
    maxAge: 69,
    isVerifiedOnly: true,
    interests: ['Coffee'],
  });
});

test('the minimum age stays at 18 or above', async () => {
  await renderScreen(DiscoveryFiltersScreen);

  adjustSlider('Minimum age', 'decrement');

  expect(
    screen.getByRole('adjustable', { name: 'Minimum age' }),
  ).toHaveAccessibilityValue({ now: 18 });
});

test('Reset clears every filter', async () => {
  const { account } = await renderScreen(DiscoveryFiltersScreen);
  adjustSlider('Minimum age', 'increment');
  expect(screen.getByText('19+')).toBeOnTheScreen();

  await pressButton('Reset');
  await pressButton('Show people');

  expect(account.storage.open(storedFilters).get()).toEqual(NO_FILTERS);
});

test('a member without interests is sent to add some', async () => {
  const { navigation } = await renderScreen(DiscoveryFiltersScreen, {
    me: { interests: [] },
    destinations: ['EditProfile'],
  });

  await pressButton('Add interests');

  expect(navigation.getCurrentRoute()?.name).toBe('EditProfile');
});
