import {
  API_URL,
  captureScreen,
  expect,
  getPortraitPath,
  sendMessage,
  test,
} from '../support';
import { getPin } from '../support/discovery';
import {
  addScreenshots,
  createReport,
  fillReport,
  ModerationConsole,
  openReportForm,
  submitReport,
} from '../support/moderation';

const LONG_NAME = 'Maximiliana Albuquerque-Souz 🌻';
const SCREENSHOT_PATHS = [
  getPortraitPath('Bruno', 1),
  getPortraitPath('Bruno', 2),
];

test('report from a profile', async ({ createMember, openPhone }) => {
  await createMember('Bruno');
  const phone = await openPhone(await createMember('Maya'));
  const { page } = phone;
  await getPin(page, 'Bruno').click();
  await phone.pressButton('Report');
  await fillReport(phone);
  await addScreenshots(phone, SCREENSHOT_PATHS);
  await captureScreen(page, 'form-full');
  await page.getByRole('switch', { name: /^Also block/ }).click();
  await page.getByText('Discard draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-full-end');
  await submitReport(phone);
  await captureScreen(page, 'submitted-blocked');
});

test('report from the Security Center', async ({ createMember, openPhone }) => {
  const maya = await createMember('Maya');
  const phone = await openPhone(maya);
  const { page } = phone;
  await openReportForm(phone);
  await captureScreen(page, 'form-empty');
  await phone.pressButton('Submit report');
  await captureScreen(page, 'form-errors');
  await phone.pressButton('Choose a person');
  await captureScreen(page, 'people-empty');
  await phone.pressButton('Cancel');
  for (const name of ['Diego', 'ليلى', LONG_NAME]) {
    await sendMessage(await createMember(name), maya, 'Hello');
  }
  await phone.pressButton('Choose a person');
  await captureScreen(page, 'people');
  await page.getByRole('dialog').getByText(LONG_NAME).click();
  await fillReport(phone);
  await page.getByRole('radio', { name: 'Threat' }).click();
  await captureScreen(page, 'form-threat');
  await phone.updateDevice({ isOnline: false });
  await addScreenshots(phone, SCREENSHOT_PATHS);
  await phone.pressButton('Submit report');
  await captureScreen(page, 'form-offline-uploads');
  await phone.restartApp();
  await openReportForm(phone);
  await captureScreen(page, 'form-offline-restored');
  await phone.updateDevice({ isOnline: true });
  await phone.pressButton('Start another');
  await page.getByText('Your other unsent reports').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-other-drafts');
  await phone.pressButton(/^Threat ·/);
  await submitReport(phone);
  await captureScreen(page, 'submitted');
});

test('cases without data', async ({ createMember, openPhone }) => {
  const phone = await openPhone(await createMember('Maya'), {
    device: { isOnline: false },
  });
  const { page } = phone;
  await phone.openTab('Profile');
  await phone.pressButton('Your reports');
  await captureScreen(page, 'cases-error');
  await page.route(`${API_URL}/reports`, () => {});
  await phone.updateDevice({ isOnline: true });
  await captureScreen(page, 'cases-loading');
  await page.unrouteAll();
  await expect(page.getByText('No reports')).toBeVisible();
  await captureScreen(page, 'cases-empty');
});

test('decisions', async ({ page: consolePage, createMember, openPhone }) => {
  const maya = await createMember('Maya');
  const bruno = await createMember('Bruno');
  const dismissedId = await createReport(
    maya,
    await createMember('ليلى'),
    'fake',
    'These photos belong to a singer that I follow.',
  );
  const actionedId = await createReport(maya, bruno);
  const reviewingId = await createReport(
    maya,
    await createMember(LONG_NAME),
    'underage',
    'The bio says that they are still at school.',
  );
  await createReport(maya, null, 'other', 'The map stays empty at my gym.');
  const phone = await openPhone(maya);
  const moderation = await ModerationConsole.open(consolePage);
  await moderation.takeCase(reviewingId);
  await moderation.decideCase(actionedId, 'Warn');
  await expect(phone.page.getByText(/is closed$/)).toBeVisible();
  await captureScreen(phone.page, 'notice-case-closed');
  await moderation.decideCase(dismissedId, 'Dismiss');
  await phone.pressButton('Your reports');
  await captureScreen(phone.page, 'cases');
  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();
  await phone.openTab('Profile');
  await phone.pressButton('Your reports');
  await captureScreen(phone.page, 'cases-offline');

  await captureScreen((await openPhone(bruno)).page, 'notice-warning');
  const largeTextPhone = await openPhone(bruno, { textScale: 2 });
  await captureScreen(largeTextPhone.page, 'notice-warning-large-text');
  await openReportForm(largeTextPhone);
  await fillReport(largeTextPhone);
  await captureScreen(largeTextPhone.page, 'form-large-text');
});

test('last photo removed', async ({ page, createMember, openPhone }) => {
  const maya = await createMember('Maya', { photoCount: 1 });
  await (await ModerationConsole.open(page)).removeFirstPhoto(maya);
  const phone = await openPhone(maya);
  await captureScreen(phone.page, 'notice-photo-removed');
  await phone.pressButton('I understand');
  await captureScreen(phone.page, 'photo-required');
  await phone.openTab('Profile');
  await captureScreen(phone.page, 'settings-without-photo');
});
