import {
  API_URL,
  expect,
  findRows,
  getPortraitPath,
  test,
  type Phone,
} from './support';
import { getPin } from './support/discovery';
import { ModerationConsole } from './support/moderation';
import { submitDeletion } from './support/settings';

async function sendSelfie(phone: Phone): Promise<void> {
  await phone.pickImages(
    phone.page.getByRole('button', { name: 'Take a selfie' }),
    [getPortraitPath('Ana', 2)],
  );
  await phone.pressButton('Send selfie');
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
  await phone.pressButton(/^Request Verification/);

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

  await phone.pressButton('Download my data');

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
  await phone.pressButton('Delete account');

  await submitDeletion(phone, 'not the password');
  await expect(page.getByText('That’s not your password.')).toBeVisible();
  await submitDeletion(phone, ana.password);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await bruno.api.get('/nearby')).data.results).toEqual([]);
  expect(await findRows('accounts.User', { id: ana.id })).toEqual([
    expect.objectContaining({ status: 'deleted', email: null }),
  ]);
});

test('a deletion whose response is lost leaves nothing on the phone', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  const { page } = phone;
  await page.route(`${API_URL}/me`, async route => {
    if (route.request().method() !== 'DELETE') {
      return route.fallback();
    }
    await route.fetch();
    await route.abort();
  });
  await phone.openTab('Profile');
  await phone.pressButton('Delete account');

  await submitDeletion(phone, ana.password);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(ana.id);
});

test('a member whose last photo is removed returns to the map with a new one', async ({
  page: consolePage,
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { photoCount: 1 });
  await createMember('Bruno');
  const phone = await openPhone(ana);
  const moderation = await ModerationConsole.open(consolePage);
  await moderation.removeFirstPhoto(ana);
  await phone.pressButton('I understand');

  await phone.pressButton('Add a photo');
  await phone.pickImages(
    phone.page.getByRole('button', { name: 'Add photo' }),
    [getPortraitPath('Ana', 2)],
  );
  await phone.pressButton('Save');

  await expect(getPin(phone.page, 'Bruno')).toBeVisible({ timeout: 20_000 });
});
