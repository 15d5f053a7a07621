import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/gateways';
import { TEST_CONFIG } from '../../dev/testing';
import { App } from './App';

function renderWithKeystoreFailure() {
  const device = createFakeDevice();
  const getItem = jest
    .spyOn(device.gateways.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Keystore unavailable'));
  jest.spyOn(console, 'error').mockImplementation();
  render(<App gateways={device.gateways} config={TEST_CONFIG} />);
  return { getItem };
}

test('the recovery screen offers the emergency call', async () => {
  renderWithKeystoreFailure();

  fireEvent.press(await screen.findByText('Emergency Call'));

  expect(screen.getByText('Call 190 · Brazil')).toBeOnTheScreen();
});

test('the recovery screen starts the app again', async () => {
  const { getItem } = renderWithKeystoreFailure();
  const retryButton = await screen.findByText('Reopen Nearish');
  getItem.mockRestore();

  fireEvent.press(retryButton);

  expect(await screen.findByText('Create account')).toBeOnTheScreen();
});
