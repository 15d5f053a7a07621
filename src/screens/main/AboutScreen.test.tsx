import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing';
import { AboutScreen } from './AboutScreen';

test('shows the installed version', async () => {
  const { device } = await renderScreen(AboutScreen);

  const version = device.gateways.deviceInfo.getAppVersion();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('links to the licence of the city data', async () => {
  const { device } = await renderScreen(AboutScreen);

  fireEvent.press(screen.getByText('CC BY 4.0'));

  expect(device.getState().openedUrls).toEqual([
    'https://creativecommons.org/licenses/by/4.0/',
  ]);
});
