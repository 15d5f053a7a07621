import { captureScreen, expect, getPortraitPath, test } from '../support';
import { ModerationConsole } from '../support/moderation';

test('settings pages', async ({ createMember, openPhone }) => {
  const phone = await openPhone(
    await createMember('Camila', { verified: false }),
  );
  const { page } = phone;
  await phone.openTab('Profile');
  await captureScreen(page, 'settings');
  for (const [rowName, screenName] of [
    ['Community rules', 'rules'],
    ['About Nearish', 'about'],
    ['How location is protected', 'location'],
  ] as const) {
    await phone.pressButton(rowName);
    await captureScreen(page, screenName);
    await phone.pressButton('Back');
  }
  await page.getByText('Delete account').evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'settings-end');
  await phone.pressButton('Delete account');
  await captureScreen(page, 'delete');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await phone.pressButton('Delete my account');
  await captureScreen(page, 'delete-confirm');
  await phone.pressButton('Delete for good');
  await captureScreen(page, 'delete-wrong-password');
});

test('long name and large text', async ({ createMember, openPhone }) => {
  const member = await createMember('Maximiliana Albuquerque-Souz 🌻', {
    verified: true,
    hidden: true,
  });
  for (const [textScale, screenName] of [
    [1, 'settings-long-name'],
    [2, 'settings-large-text'],
  ] as const) {
    const phone = await openPhone(member, { textScale });
    await phone.openTab('Profile');
    await captureScreen(phone.page, screenName);
  }
});

test('verification', async ({ page: consolePage, createMember, openPhone }) => {
  const ana = await createMember('Ana', { verified: false });
  const phone = await openPhone(ana);
  const { page } = phone;
  const moderation = await ModerationConsole.open(consolePage);
  const takeSelfie = () =>
    phone.pickImages(page.getByRole('button', { name: 'Take a selfie' }), [
      getPortraitPath('Ana', 2),
    ]);

  await phone.openTab('Profile');
  await phone.pressButton(/^Request Verification/);
  await captureScreen(page, 'verification-none');
  await takeSelfie();
  await captureScreen(page, 'verification-selfie');
  await phone.updateDevice({ isOnline: false });
  await phone.pressButton('Send selfie');
  await captureScreen(page, 'verification-offline');
  await phone.updateDevice({ isOnline: true });
  await phone.pressButton('Send selfie');
  await captureScreen(page, 'verification-pending');
  await moderation.reviewSelfie(ana, 'Reject');
  await captureScreen(page, 'verification-rejected');
  await takeSelfie();
  await phone.pressButton('Send selfie');
  await expect(page.getByText('Your selfie is in review')).toBeVisible();
  await moderation.reviewSelfie(ana, 'Approve');
  await captureScreen(page, 'verification-verified');
});

test('camera denied', async ({ createMember, openPhone }) => {
  const phone = await openPhone(
    await createMember('Ana', { verified: false }),
    { device: { permissions: { camera: 'blocked' } } },
  );
  await phone.openTab('Profile');
  await phone.pressButton(/^Request Verification/);
  await captureScreen(phone.page, 'verification-denied');
});
