import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, renderScreen } from '../../../dev/testing';
import {
  LIA,
  PEDRO,
  serveSafetyRoutes,
  storeContacts,
} from '../../../dev/testing/safety';
import { ShareLocationScreen } from './ShareLocationScreen';

async function renderWithContacts() {
  serveSafetyRoutes();
  const { account } = await renderScreen(ShareLocationScreen);
  await act(() => storeContacts(account, [LIA, PEDRO]));
}

test('without contacts, it offers to add one', async () => {
  await renderScreen(ShareLocationScreen);

  expect(screen.getByText('Add a trusted contact')).toBeOnTheScreen();
});

test('shares with the chosen contact for the chosen time', async () => {
  await renderWithContacts();
  fireEvent.press(screen.getByText('Pedro'));
  fireEvent.press(screen.getByText('15 min'));

  await act(async () =>
    fireEvent.press(screen.getByText('Start and open text')),
  );

  expect(getRequestBodies('post', /shares/)).toMatchObject([
    { kind: 'share', durationMinutes: 15, contactIds: [PEDRO.id] },
  ]);
});

test('asks for a contact when none is chosen', async () => {
  await renderWithContacts();

  fireEvent.press(screen.getByText('Start and open text'));

  expect(screen.getByText('Choose at least one contact.')).toBeOnTheScreen();
});
