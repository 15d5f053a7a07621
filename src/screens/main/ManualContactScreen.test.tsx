import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, renderScreen } from '../../../dev/testing';
import { LIA, serveSafetyRoutes } from '../../../dev/testing/safety';
import { ManualContactScreen } from './ManualContactScreen';

async function submitContact(name: string, number: string) {
  serveSafetyRoutes([LIA]);
  await renderScreen(ManualContactScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Phone number'), number);
  await act(async () => fireEvent.press(screen.getByText('Add contact')));
}

test('saves the trimmed name and the E.164 number', async () => {
  await submitContact('  Pedro ', '(81) 99876-5432');

  expect(getRequestBodies('post', /contacts/)).toMatchObject([
    { name: 'Pedro', phoneE164: '+5581998765432' },
  ]);
});

test('an invalid number names the country and stays in the field', async () => {
  await submitContact('Pedro', '9876');

  expect(screen.getByText(/valid number in Brazil/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9876')).toBeOnTheScreen();
});

test('a duplicate in another format is refused', async () => {
  await submitContact('Lia again', '(11) 91234-5678');

  expect(screen.getByText(/already saved for Lia/)).toBeOnTheScreen();
});

test('a name is required', async () => {
  await submitContact(' ', '(81) 99876-5432');

  expect(screen.getByText('Enter their name.')).toBeOnTheScreen();
});
