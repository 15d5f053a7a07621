import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLocalImage, createFakeDevice } from '../../../dev/gateways';
import {
  closeRuntime,
  getRequestBodies,
  launchRuntime,
  renderInRuntime,
  renderScreen,
  server,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/forms';
import {
  buildReport,
  REPORT_TEXT,
  RUI,
  serveList,
  TIAGO,
} from '../../../dev/testing/reports';
import { storedReportDrafts } from '../../features/reports/lib/reportDraft';
import { ReportScreen } from './ReportScreen';

const destinations = ['ReportSubmitted'];

function renderForm(subject, device = createFakeDevice()) {
  return renderScreen(ReportScreen, {
    device,
    params: { subject },
    destinations,
  });
}

async function restartForm({ runtime, device }, subject) {
  screen.unmount();
  closeRuntime(runtime);
  await renderInRuntime(await launchRuntime(device), ReportScreen, {
    params: { subject },
    destinations,
  });
}

function getDescription() {
  return screen.getByLabelText('What happened?');
}

async function fillForm(description = REPORT_TEXT) {
  fireEvent.press(screen.getByRole('radio', { name: 'Harassment' }));
  fireEvent.changeText(getDescription(), description);
  await screen.findByText('Draft saved');
}

async function submitForm({ navigation }) {
  await pressButton('Submit report');
  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe('ReportSubmitted'),
  );
  return navigation.getCurrentRoute().params;
}

async function addScreenshots(device, count) {
  device.update({
    nextImages: Array.from({ length: count }, (_, index) =>
      buildLocalImage(`${index}.jpg`),
    ),
  });
  await pressButton('Add screenshots');
  await screen.findByText(`${count} of 5`);
}

beforeEach(() => {
  let uploadCount = 0;
  server
    .onPost('/uploads')
    .reply(() => [201, { id: `upload-${++uploadCount}` }]);
  server.onPost('/reports').reply(201, buildReport());
});

describe('submission', () => {
  test('sends the form and opens the confirmation with the case ID', async () => {
    const form = await renderForm(TIAGO);
    await fillForm();
    await addScreenshots(form.device, 2);

    expect(await submitForm(form)).toMatchObject({ caseId: '7KQ2-XW4M' });
    expect(getRequestBodies('post', '/reports')).toEqual([
      {
        id: expect.any(String),
        reportedUserId: TIAGO.userId,
        category: 'harassment',
        description: REPORT_TEXT,
        screenshotIds: ['upload-1', 'upload-2'],
      },
    ]);
  });

  test('deletes the draft and its files after success', async () => {
    const form = await renderForm();
    await fillForm();
    await addScreenshots(form.device, 1);

    await submitForm(form);

    expect(form.account.storage.open(storedReportDrafts).get()).toEqual([]);
    expect(form.device.getState().deletedImages).toHaveLength(1);
  });

  test('requires a category', async () => {
    await renderForm();
    fireEvent.changeText(getDescription(), REPORT_TEXT);

    await pressButton('Submit report');

    expect(
      await screen.findByText('Choose the closest category.'),
    ).toBeOnTheScreen();
    expect(getRequestBodies('post', '/reports')).toEqual([]);
  });

  test('keeps an overlong description and names the excess', async () => {
    await renderForm();
    await fillForm('a'.repeat(2003));

    await pressButton('Submit report');

    expect(
      await screen.findByText('Shorten this by 3 characters.'),
    ).toBeOnTheScreen();
    expect(getDescription()).toHaveDisplayValue('a'.repeat(2003));
  });

  test('repeats the report id after a timeout', async () => {
    const form = await renderForm();
    await fillForm();
    server.onPost('/reports').timeout();
    await pressButton('Submit report');
    await screen.findByText(/took too long/);
    server.onPost('/reports').reply(201, buildReport());

    await submitForm(form);

    const [first, second] = getRequestBodies('post', '/reports');
    expect(second.id).toBe(first.id);
  });

  test('shows the server’s refusal beside the description', async () => {
    await renderForm();
    await fillForm();
    server.onPost('/reports').reply(400, {
      code: 'validation_error',
      fields: { description: 'invalid_characters' },
    });

    await pressButton('Submit report');

    expect(
      await screen.findByText(/characters that can’t be used/),
    ).toBeOnTheScreen();
  });

  test('sends no report while a screenshot cannot be uploaded', async () => {
    const form = await renderForm();
    server.onPost('/uploads').networkError();
    await fillForm();
    await addScreenshots(form.device, 1);

    await pressButton('Submit report');

    expect(await screen.findByText(/^Can’t reach Nearish/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry screenshot 1')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/reports')).toEqual([]);
  });

  test('offers no sixth screenshot', async () => {
    const form = await renderForm();

    await addScreenshots(form.device, 5);

    expect(screen.queryByLabelText('Add screenshots')).toBeNull();
  });

  test('offers Emergency Call for a threat', async () => {
    await renderForm();

    fireEvent.press(screen.getByRole('radio', { name: 'Threat' }));
    fireEvent.press(await screen.findByText('Emergency Call'));

    expect(
      await screen.findByRole('button', { name: /^Call 190/ }),
    ).toBeOnTheScreen();
  });
});

describe('subject', () => {
  test.each([
    [201, 'blocked'],
    [500, 'failed'],
  ])(
    'a block answered with %i is reported as %s',
    async (status, blockResult) => {
      server.onPost('/blocks').reply(status);
      const form = await renderForm(TIAGO);
      await fillForm();
      fireEvent.press(screen.getByRole('switch', { name: 'Also block Tiago' }));

      expect(await submitForm(form)).toMatchObject({ blockResult });
      expect(getRequestBodies('post', '/blocks')).toEqual([
        { userId: TIAGO.userId },
      ]);
    },
  );

  test('choosing another person turns the block off', async () => {
    serveList('/reports/candidates', [
      { ...RUI, lastMessageAt: '2026-05-04T12:00:00Z' },
    ]);
    await renderForm(TIAGO);
    fireEvent.press(screen.getByRole('switch', { name: 'Also block Tiago' }));

    await pressButton('Remove Tiago');
    await pressButton('Choose a person');
    fireEvent.press(await screen.findByText('Rui'));

    expect(
      await screen.findByRole('switch', { name: 'Also block Rui' }),
    ).not.toBeChecked();
  });

  test('explains an empty list of people', async () => {
    serveList('/reports/candidates', []);
    await renderForm();

    await pressButton('Choose a person');

    expect(await screen.findByText('No recent chats')).toBeOnTheScreen();
  });

  test('offers a retry when the list of people fails', async () => {
    server.onGet('/reports/candidates').networkError();
    await renderForm(undefined, createFakeDevice({ isOnline: false }));

    await pressButton('Choose a person');

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('restores the person, text and screenshots after a restart', async () => {
    const form = await renderForm(TIAGO);
    await fillForm();
    await addScreenshots(form.device, 2);

    await restartForm(form);

    expect(screen.getByText('Tiago')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Harassment' })).toBeChecked();
    expect(getDescription()).toHaveDisplayValue(REPORT_TEXT);
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  test('starts empty for another person', async () => {
    const form = await renderForm(TIAGO);
    await fillForm();

    await restartForm(form, RUI);

    expect(getDescription()).toHaveDisplayValue('');
  });

  test('switches between drafts about different people', async () => {
    const form = await renderForm(TIAGO);
    await fillForm();
    await restartForm(form, RUI);
    await fillForm('A different report, about Rui.');

    fireEvent.press(screen.getByText('Harassment · Tiago'));

    expect(getDescription()).toHaveDisplayValue(REPORT_TEXT);
    expect(screen.getByText('Harassment · Rui')).toBeOnTheScreen();
  });

  test('stores nothing without text or a screenshot', async () => {
    const { account } = await renderForm(TIAGO);

    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: 'Other' })),
    );

    expect(account.storage.open(storedReportDrafts).get()).toEqual([]);
  });

  test('discards the draft and its files after a confirmation', async () => {
    const { account, device } = await renderForm();
    await fillForm();
    await addScreenshots(device, 1);

    await pressButton('Discard draft');
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    await waitFor(() =>
      expect(device.getState().deletedImages).toHaveLength(1),
    );
    expect(getDescription()).toHaveDisplayValue('');
    expect(account.storage.open(storedReportDrafts).get()).toEqual([]);
  });

  test('says so when the draft cannot be written', async () => {
    const { account } = await renderForm();
    const storedDrafts = account.storage.open(storedReportDrafts);
    jest
      .spyOn(storedDrafts, 'writeRecord')
      .mockRejectedValue(new Error('full'));

    fireEvent.changeText(getDescription(), REPORT_TEXT);

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });
});
