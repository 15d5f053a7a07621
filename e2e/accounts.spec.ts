import type { Page } from '@playwright/test';

import {
  createAccount,
  expect,
  findRows,
  getPortraitPath,
  readMailedCode,
  test,
  updateRows,
  type Account,
} from './support';
import {
  getButton,
  getField,
  pressButton,
  submitBirthDate,
  submitName,
  waitForHeading,
} from './support/signUp';

async function signIn(page: Page, email: string, password: string) {
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

async function fetchMe(account: Account) {
  return (await account.api.get('/me')).data;
}

test('acceptance check 8: underage sign-up', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;

  await submitBirthDate(page, 17);

  await expect(page.getByText('Nearish is for adults only')).toBeVisible();
  await phone.restartApp();
  await expect(page.getByText('Nearish is for adults only')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
  const nearby = await account.api.get('/nearby', { validateStatus: null });
  expect(nearby.data.code).toBe('account_ineligible');
});

test('an underage account can be deleted', async ({ openPhone }) => {
  const account = await createAccount();
  const { page } = await openPhone(account);
  await submitBirthDate(page, 17);

  await pressButton(page, 'Delete account');
  await getField(page, 'Password').fill(account.password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('a member signs in with their address in any case', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const { page } = await openPhone();

  await signIn(page, ` ${ana.email.toUpperCase()} `, ana.password);

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const { page } = await openPhone();
  const password = 'amber-lantern-77';
  await signIn(page, ana.email, 'not-my-password');
  await expect(
    page.getByText('That email and password don’t match.'),
  ).toBeVisible();

  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill(await readMailedCode(ana.email));
  await getField(page, 'New password').fill(password);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tablist')).toBeVisible();
  const login = await ana.api.post('/auth/login', {
    email: ana.email,
    password,
  });
  expect(login.status).toBe(200);
});

test('a member who restarts the app offline stays signed in', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const phone = await openPhone();
  await signIn(phone.page, ana.email, ana.password);
  await expect(phone.page.getByRole('tablist')).toBeVisible();

  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();

  await phone.openTab('Profile');
  await expect(phone.page.getByText(`Ana, ${ana.age}`)).toBeVisible();
});

test('signing out takes the member off the map', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  await phone.openTab('Profile');

  await pressButton(phone.page, 'Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(getButton(phone.page, 'Create account')).toBeVisible();
  await expect
    .poll(() => findRows('discovery.Presence', { user_id: ana.id }))
    .toEqual([]);
});

test('setup resumes after a restart, and uploads a photo that the server lost', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  const { page } = phone;
  await submitBirthDate(page, 27);
  await submitName(page, 'Ana');
  await phone.pickImages(getButton(page, 'Add photo'), [
    getPortraitPath('Ana'),
  ]);
  await expect(page.getByText('Main photo')).toBeVisible();
  await pressButton(page, 'Continue');
  await getField(page, 'Bio').fill('New in town.');
  // To its former owner, an upload that changed hands looks deleted.
  const { id: otherId } = await createAccount();
  await updateRows(
    'uploads.Upload',
    { owner_id: account.id },
    { owner_id: otherId },
  );

  await phone.restartApp();
  await expect(getField(page, 'Bio')).toHaveValue('New in town.');
  await pressButton(page, 'Continue');
  await waitForHeading(page, 'What are you into?');
  await pressButton(page, 'Continue');

  await waitForHeading(page, 'See who’s nearby');
  expect(await fetchMe(account)).toMatchObject({
    displayName: 'Ana',
    bio: 'New in town.',
    photos: [expect.anything()],
  });
});

test('a member edits their profile and reorders its photos', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { photoCount: 2 });
  const { photos } = await fetchMe(ana);
  const phone = await openPhone(ana);
  const { page } = phone;
  await phone.openTab('Profile');
  await pressButton(page, 'Edit profile');

  await pressButton(page, 'Move photo 2');
  await pressButton(page, 'Make main photo');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Name').fill('Ana Luísa');
  await pressButton(page, 'Save');

  await expect(page.getByText(`Ana Luísa, ${ana.age}`)).toBeVisible();
  expect((await fetchMe(ana)).photos).toEqual([photos[1], photos[0]]);
});
