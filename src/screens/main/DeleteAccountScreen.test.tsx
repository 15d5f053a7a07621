import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedIn,
  renderInRuntime,
  renderScreen,
  server,
} from '../../../dev/testing';
import { useSessionState } from '../../context/RuntimeContext';
import { DeleteAccountScreen } from './DeleteAccountScreen';

function SignedInScreen() {
  return useSessionState().account && <DeleteAccountScreen />;
}

async function submitPassword(answer = 'Delete for good') {
  fireEvent.changeText(screen.getByLabelText('Password'), 'my password');
  fireEvent.press(screen.getByText('Delete my account'));
  fireEvent.press(await screen.findByText(answer));
}

test('sends the password and signs out with the reason', async () => {
  server.onDelete('/me').reply(204);
  const { runtime } = await launchSignedIn();
  await renderInRuntime(runtime, SignedInScreen);

  await submitPassword();

  await waitFor(() =>
    expect(runtime.session.store.getState().signOutReason).toBe('deleted'),
  );
  expect(server.history.delete[0].data).toBe('{"password":"my password"}');
});

test('a lost response still ends as a deletion', async () => {
  const { runtime } = await launchSignedIn();
  await renderInRuntime(runtime, SignedInScreen);
  server.onDelete('/me').timeout();
  server.onGet('/me').reply(401, { code: 'not_authenticated' });
  server.onPost('/auth/refresh').reply(401, { code: 'account_deleted' });

  await submitPassword();

  await waitFor(() =>
    expect(runtime.session.store.getState().signOutReason).toBe('deleted'),
  );
});

test('requires the password', async () => {
  await renderScreen(DeleteAccountScreen);

  fireEvent.press(screen.getByText('Delete my account'));

  expect(await screen.findByText(/^Enter your password/)).toBeOnTheScreen();
});

test('sends nothing when the confirmation is cancelled', async () => {
  await renderScreen(DeleteAccountScreen);

  await submitPassword('Cancel');

  await waitFor(() => expect(screen.queryByText('Cancel')).toBeNull());
  expect(server.history.delete).toEqual([]);
});

test.each([
  [
    400,
    { code: 'validation_error', fields: { password: 'password_incorrect' } },
    'That’s not your password.',
  ],
  [503, { code: 'service_unavailable' }, /^Nearish is busy/],
])('explains status %i and stays signed in', async (status, body, message) => {
  server.onDelete('/me').reply(status, body);
  const { runtime } = await renderScreen(DeleteAccountScreen);

  await submitPassword();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(runtime.session.store.getState().account).not.toBeNull();
});

test('tells an ineligible member what is kept, and offers no export', async () => {
  await renderScreen(DeleteAccountScreen, {
    me: { status: 'ineligible', hasProfile: false },
  });

  expect(screen.getByText('This email can’t join again')).toBeOnTheScreen();
  expect(screen.queryByText('Download my data')).toBeNull();
});
