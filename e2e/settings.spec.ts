import { expect, findRows, getPortraitPath, test, type Phone } from './support';
import { ModerationConsole } from './support/moderation';
import { pressButton } from './support/safety';

async function sendSelfie(phone: Phone): Promise<void> {
  await phone.pickImages(
    phone.page.getByRole('button', { name: 'Take a selfie' }),
    [getPortraitPath('Ana', 2)],
  );
  await pressButton(phone, 'Send selfie');
  await expect(phone.page.getByText('Your selfie is in review')).toBeVisible();
}

test('verification follows each decision of the moderator live', async ({
  page,
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { verified: false });
  const phone = await openPhone(ana);
  const moderation = await ModerationConsole.open(page);
  await phone.openTab('Profile');
  await pressButton(phone, /^Request Verification/);

  await sendSelfie(phone);
  await moderation.reviewSelfie(ana, 'Reject');
  await expect(
    phone.page.getByRole('heading', { name: 'We couldn’t match your selfie' }),
  ).toBeVisible();

  await sendSelfie(phone);
  await moderation.reviewSelfie(ana, 'Approve');
  await expect(phone.page.getByText('You’re verified')).toBeVisible();
});

test('the data download holds the member’s profile', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  await phone.openTab('Profile');

  await pressButton(phone, 'Download my data');

  await expect(phone.page.getByText('Your data is saved')).toBeVisible();
  expect((await phone.getDeviceState()).savedFiles).toEqual([
    expect.objectContaining({
      fileName: 'nearish-data.json',
      content: expect.stringContaining(ana.email),
    }),
  ]);
});

test('deletion needs the password, signs the member out and hides them', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  const phone = await openPhone(ana);
  const { page } = phone;
  await phone.openTab('Profile');
  await pressButton(phone, 'Delete account');

  async function deleteAccount(password: string): Promise<void> {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressButton(phone, 'Delete my account');
    await pressButton(phone, 'Delete for good');
  }

  await deleteAccount('not the password');
  await expect(page.getByText('That’s not your password.')).toBeVisible();
  await deleteAccount(ana.password);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await bruno.api.get('/nearby')).data.results).toEqual([]);
  expect(await findRows('accounts.User', { id: ana.id })).toEqual([
    expect.objectContaining({ status: 'deleted', email: null }),
  ]);
});
