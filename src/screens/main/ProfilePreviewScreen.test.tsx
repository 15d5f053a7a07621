import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/forms';
import { ProfilePreviewScreen } from './ProfilePreviewScreen';

test('shows the name, age, interests and bio', async () => {
  await renderScreen(ProfilePreviewScreen);

  for (const text of ['Maya, 28', 'Live music', 'New in town.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['verified', 1],
  ['pending', 0],
] as const)(
  'shows the status %s with %i badge',
  async (verificationStatus, badgeCount) => {
    await renderScreen(ProfilePreviewScreen, { me: { verificationStatus } });

    expect(screen.queryAllByText('Verified')).toHaveLength(badgeCount);
  },
);

test('opens Edit profile', async () => {
  const { navigation } = await renderScreen(ProfilePreviewScreen, {
    destinations: ['EditProfile'],
  });

  await pressButton('Edit profile');

  expect(navigation.getCurrentRoute()?.name).toBe('EditProfile');
});
