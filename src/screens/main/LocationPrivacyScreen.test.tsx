import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing';
import { LocationPrivacyScreen } from './LocationPrivacyScreen';

test.each([
  ['a faked position', /fakes their GPS/],
  ['closing the app', /stay listed for 10 minutes/],
  ['a block', /from another one/],
])('states the limit of protection for %s', async (_, expectedText) => {
  await renderScreen(LocationPrivacyScreen);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
