import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/gateways';
import { renderScreen, server } from '../../../dev/testing';
import { buildReport, serveList } from '../../../dev/testing/reports';
import { ReportCasesScreen } from './ReportCasesScreen';

test.each([
  ['open', 'Open'],
  ['reviewing', 'In review'],
  ['actioned', 'Action taken'],
  ['dismissed', 'Closed'],
])('labels a case in state %s as %s', async (state, label) => {
  serveList('/reports', [buildReport({ state })]);

  await renderScreen(ReportCasesScreen);

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.getByText(/^7KQ2-XW4M/)).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  server.onGet('/reports').reply(() => new Promise(() => {}));

  await renderScreen(ReportCasesScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('leads from the empty state to the form', async () => {
  serveList('/reports', []);
  const { navigation } = await renderScreen(ReportCasesScreen, {
    destinations: ['Report'],
  });

  fireEvent.press(await screen.findByText('Report a Problem'));

  expect(navigation.getCurrentRoute().name).toBe('Report');
});

test('retries a failed load', async () => {
  server.onGet('/reports').networkError();
  await renderScreen(ReportCasesScreen, {
    device: createFakeDevice({ isOnline: false }),
  });
  const retryButton = await screen.findByText('Try again');
  serveList('/reports', [buildReport()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Harassment · Tiago')).toBeOnTheScreen();
});

test('keeps the list when a refresh fails', async () => {
  serveList('/reports', [buildReport()]);
  const { account, device } = await renderScreen(ReportCasesScreen);
  await screen.findByText('Harassment · Tiago');
  server.onGet('/reports').networkError();

  await act(async () => {
    device.update({ isOnline: false });
    await account.queryClient.invalidateQueries();
  });

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Harassment · Tiago')).toBeOnTheScreen();
});

test('loads older cases', async () => {
  server
    .onGet('/reports')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { results: [buildReport({ id: 'report-2', reportedName: 'Rui' })] }
        : { results: [buildReport()], nextCursor: 'page-2' },
    ]);
  await renderScreen(ReportCasesScreen);

  fireEvent.press(await screen.findByText('Show older'));

  expect(await screen.findByText('Harassment · Rui')).toBeOnTheScreen();
});
