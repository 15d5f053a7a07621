import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen, server } from '../../../dev/testing';
import { TIAGO } from '../../../dev/testing/reports';
import { ReportSubmittedScreen } from './ReportSubmittedScreen';

function renderConfirmation(params) {
  return renderScreen(ReportSubmittedScreen, {
    params: { caseId: '7KQ2-XW4M', ...params },
  });
}

test('copies the case ID', async () => {
  const { device } = await renderConfirmation();

  fireEvent.press(screen.getByRole('button', { name: 'Copy case ID' }));

  expect(device.getState().copiedTexts).toEqual(['7KQ2-XW4M']);
});

test('offers no block for a report about nobody', async () => {
  await renderConfirmation();

  expect(screen.queryByText(/block/i)).toBeNull();
});

test('offers a failed block again', async () => {
  server.onPost('/blocks').reply(201);
  await renderConfirmation({ subject: TIAGO, blockResult: 'failed' });

  fireEvent.press(screen.getByText('The block didn’t go through. Try again.'));
  fireEvent.press(await screen.findByRole('button', { name: 'Block' }));

  expect(await screen.findByText(/^You can undo this/)).toBeOnTheScreen();
});
