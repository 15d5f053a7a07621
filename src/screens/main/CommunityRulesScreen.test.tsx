import { screen } from '@testing-library/react-native';

import { launchRuntime, renderInRuntime } from '../../../dev/testing';
import { CommunityRulesScreen } from './CommunityRulesScreen';

test('renders without an account', async () => {
  await renderInRuntime(await launchRuntime(), CommunityRulesScreen);

  expect(screen.getByText('Adults only')).toBeOnTheScreen();
});
