import { screen } from '@testing-library/react-native';

import { renderScreen, server } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/forms';
import { Button } from '../../../components/Button';
import { useHasUnsentMessages } from '../../chat/hooks/useHasUnsentMessages';
import { useHasReportDraft } from '../../reports/hooks/useHasReportDraft';
import { useHasActiveShare } from '../../safety/hooks/useShares';
import { useHasUnsyncedContacts } from '../../safety/hooks/useTrustedContacts';
import { useSignOut } from './useSignOut';

jest.mock('../../chat/hooks/useHasUnsentMessages');
jest.mock('../../reports/hooks/useHasReportDraft');
jest.mock('../../safety/hooks/useShares');
jest.mock('../../safety/hooks/useTrustedContacts');

function SignOutButton() {
  return <Button label="Leave" onPress={useSignOut()} />;
}

async function openConfirmation() {
  server.onPost('/auth/logout').reply(204);
  const { runtime } = await renderScreen(SignOutButton);
  await pressButton('Leave');
  return runtime.session;
}

test('signs out once confirmed', async () => {
  const session = await openConfirmation();

  await pressButton('Sign out');

  expect(session.store.getState().signOutReason).toBe('requested');
});

test('stays signed in when cancelled', async () => {
  const session = await openConfirmation();

  await pressButton('Cancel');

  expect(session.store.getState().account).not.toBeNull();
});

test.each([
  [/live location/, useHasActiveShare],
  [/Messages that haven’t been sent/, useHasUnsentMessages],
  [/only on this phone/, useHasUnsyncedContacts],
  [/unsent report/, useHasReportDraft],
])('warns with %s', async (warning, useHasPendingWork) => {
  jest.mocked(useHasPendingWork).mockReturnValueOnce(true);

  await openConfirmation();

  expect(screen.getByText(warning)).toBeOnTheScreen();
});
