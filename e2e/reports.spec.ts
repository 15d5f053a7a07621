import {
  API_URL,
  expect,
  findRows,
  getPortraitPath,
  sendMessage,
  test,
} from './support';
import { getChatRow, openChat, startConversation } from './support/chat';
import { getPin } from './support/discovery';
import {
  addScreenshots,
  createReport,
  fillReport,
  ModerationConsole,
  openReportForm,
  REPORT_TEXT,
  submitReport,
} from './support/moderation';

const SCREENSHOT_PATHS = [getPortraitPath('Ana', 1), getPortraitPath('Ana', 2)];

test('acceptance check 9: report submission', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  const description = 'Someone keeps on bothering me.';
  expect(description).toHaveLength(30);

  await openReportForm(phone);
  await fillReport(phone, description);
  await addScreenshots(phone, SCREENSHOT_PATHS);
  await expect(phone.page.getByText('2 of 5')).toBeVisible();
  const caseId = await submitReport(phone);

  expect(await findRows('moderation.Report', { reporter_id: ana.id })).toEqual([
    expect.objectContaining({
      case_id: caseId,
      state: 'open',
      description,
      screenshot_ids: [expect.any(String), expect.any(String)],
    }),
  ]);
});

test('a ban signs the reported sender out and removes them from the reporter’s lists', async ({
  page,
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await startConversation(bruno, ana);
  const reporterPhone = await openPhone(ana);
  const senderPhone = await openPhone(bruno);
  await expect(getPin(reporterPhone.page, 'Bruno')).toBeVisible();
  await expect(getPin(senderPhone.page, 'Ana')).toBeVisible();
  await openChat(reporterPhone, 'Bruno');
  await reporterPhone.pressButton('Chat options');
  await reporterPhone.pressButton('Report');
  await fillReport(reporterPhone);
  const caseId = await submitReport(reporterPhone);
  await reporterPhone.pressButton('Done');
  await reporterPhone.pressButton('Back');
  await expect(getChatRow(reporterPhone, 'Bruno')).toBeVisible();

  await (await ModerationConsole.open(page)).decideCase(caseId, 'Ban');

  await expect(
    senderPhone.page.getByText('Your account was banned'),
  ).toBeVisible();
  await expect(
    reporterPhone.page.getByText(`Case ${caseId} is closed`),
  ).toBeVisible();
  await reporterPhone.pressButton('Got it');
  await expect(getChatRow(reporterPhone, 'Bruno')).toBeHidden();
  await reporterPhone.openTab('Map');
  await expect(
    reporterPhone.page.getByText('No one nearby right now'),
  ).toBeVisible({ timeout: 30_000 });
});

test('a warning arrives live, leaves the safety tools reachable and stays until acknowledged', async ({
  page,
  createMember,
  openPhone,
}) => {
  const bruno = await createMember('Bruno');
  const caseId = await createReport(await createMember('Ana'), bruno);
  const phone = await openPhone(bruno);
  const warning = phone.page.getByText('A warning from our team');
  await expect(getPin(phone.page, 'Ana')).toBeVisible();

  await (await ModerationConsole.open(page)).decideCase(caseId, 'Warn');
  await expect(warning).toBeVisible();

  await phone.openTab('Safety');
  await expect(warning).toBeHidden();
  await phone.pressButton(/^Emergency Call/);
  await expect(
    phone.page.getByRole('button', { name: /^Call 190/ }),
  ).toBeVisible();

  await phone.restartApp();
  await phone.pressButton('I understand');
  await expect(warning).toBeHidden();
  await expect
    .poll(async () => (await bruno.api.get('/warnings')).data.results)
    .toEqual([]);
});

test('a draft and its screenshots survive going offline and a restart', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  const { page } = phone;
  await openReportForm(phone);
  await phone.updateDevice({ isOnline: false });
  await fillReport(phone);
  await addScreenshots(phone, SCREENSHOT_PATHS);
  await expect(page.getByText('2 of 5')).toBeVisible();
  await phone.pressButton('Submit report');
  await expect(page.getByText(/^Can’t reach Nearish/)).toBeVisible();

  await phone.restartApp();
  await openReportForm(phone);
  await expect(page.getByLabel('What happened?')).toHaveValue(REPORT_TEXT);
  await phone.updateDevice({ isOnline: true });
  await submitReport(phone);

  expect(await findRows('moderation.Report', { reporter_id: ana.id })).toEqual([
    expect.objectContaining({
      category: 'harassment',
      screenshot_ids: [expect.any(String), expect.any(String)],
    }),
  ]);
});

test.describe('after a lost response', () => {
  for (const { name, addition, descriptions } of [
    {
      name: 'submitting again makes one case',
      addition: '',
      descriptions: [REPORT_TEXT],
    },
    {
      name: 'edited text reaches the moderators',
      addition: ' He followed me.',
      descriptions: [REPORT_TEXT, `${REPORT_TEXT} He followed me.`],
    },
  ]) {
    test(name, async ({ createMember, openPhone }) => {
      const ana = await createMember('Ana');
      const phone = await openPhone(ana);
      await openReportForm(phone);
      await fillReport(phone);
      await addScreenshots(phone, SCREENSHOT_PATHS);
      await expect(phone.page.getByText('2 of 5')).toBeVisible();
      await phone.page.route(`${API_URL}/reports`, async route => {
        await route.fetch();
        await route.abort();
      });
      await phone.pressButton('Submit report');
      await expect(phone.page.getByText(/^Can’t reach Nearish/)).toBeVisible();
      await phone.page.unrouteAll({ behavior: 'wait' });

      await fillReport(phone, REPORT_TEXT + addition);
      await submitReport(phone);

      const rows = await findRows('moderation.Report', { reporter_id: ana.id });
      expect(rows.map(row => row.description).sort()).toEqual(descriptions);
    });
  }
});

test('a member can report and block a sender who has blocked them', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await sendMessage(bruno, ana, 'Where do you live?');
  await bruno.api.post('/blocks', { userId: ana.id });
  const phone = await openPhone(ana);

  await openReportForm(phone);
  await phone.pressButton('Choose a person');
  await phone.pressButton(/^Bruno/);
  await fillReport(phone);
  await phone.page.getByRole('switch', { name: 'Also block Bruno' }).click();
  await submitReport(phone);

  await expect(phone.page.getByText('Bruno is blocked')).toBeVisible();
  expect(await findRows('moderation.Report', { reporter_id: ana.id })).toEqual([
    expect.objectContaining({
      reported_user_id: bruno.id,
      message_snapshot: [
        expect.objectContaining({ body: 'Where do you live?' }),
      ],
    }),
  ]);
  expect((await ana.api.get('/blocks')).data.results).toEqual([
    expect.objectContaining({ userId: bruno.id }),
  ]);
});
