import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/gateways';
import { renderScreen } from '../../../dev/testing';
import { serveSafetyRoutes } from '../../../dev/testing/safety';
import { ContactPickerScreen } from './ContactPickerScreen';

beforeEach(() => serveSafetyRoutes());

test.each([
  ['requestable', 'Pick from your contacts'],
  ['blocked', 'Nearish can’t see your contacts'],
  ['limited', 'Showing only some contacts'],
  ['granted', 'No contacts with a number'],
] as const)(
  '%s contacts say "%s" and allow typing',
  async (contacts, title) => {
    const device = createFakeDevice({ permissions: { contacts } });

    await renderScreen(ContactPickerScreen, { device });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Type a number')).toBeOnTheScreen();
  },
);

test('an unreadable address book offers a retry', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.gateways.contacts, 'listContacts')
    .mockRejectedValue(new Error('Provider failed'));

  await renderScreen(ContactPickerScreen, { device });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});
