import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing';
import { LocationPrivacyScreen } from './LocationPrivacyScreen';

test('states what a faked position can reveal', async () => {
  await renderScreen(LocationPrivacyScreen);

  expect(screen.getByText(/fakes their GPS/)).toBeOnTheScreen();
});
