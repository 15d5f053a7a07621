import {
  API_URL,
  captureScreen,
  createEmail,
  readMailedCode,
  test,
  updateRows,
} from '../support';
import { submitDeletion } from '../support/settings';
import { getField, pressButton, waitForHeading } from '../support/signUp';

test('welcome and create account', async ({ openPhone }) => {
  const { page } = await openPhone();
  const email = createEmail();
  await waitForHeading(page, 'Meet the people');
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create account');
  await captureScreen(page, 'email');
  await getField(page, 'Email').fill('ana@example');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'email-invalid');

  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  const code = await readMailedCode(email);
  await getField(page, '6-digit code').fill(code.slice(0, 4));
  await captureScreen(page, 'code');
  await getField(page, '6-digit code').fill(code);
  await getField(page, 'Choose a password').fill('password');
  await pressButton(page, 'Create account');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'code-weak-password');
});

test('sign in', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill('ana@example.com');
  await getField(page, 'Password').fill('not-my-password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await phone.updateDevice({ isOnline: false });
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'reset-offline');
});

test('welcome after a ban', async ({ createMember, openPhone }) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  await updateRows('accounts.User', { id: ana.id }, { status: 'banned' });
  await phone.restartApp();
  await phone.page.getByText('Your account was banned').waitFor();
  await captureScreen(phone.page, 'welcome-banned');
});

test('welcome after the session ended', async ({ createMember, openPhone }) => {
  const ana = await createMember('Ana');
  const { page } = await openPhone(ana);
  await ana.api.post('/auth/logout', { refresh: ana.tokens.refresh });
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'welcome-expired');
});

test('welcome after deletion', async ({ createMember, openPhone }) => {
  const ana = await createMember('Ana');
  const phone = await openPhone(ana);
  await phone.openTab('Profile');
  await pressButton(phone.page, 'Delete account');
  await submitDeletion(phone, ana.password);
  await phone.page.getByText('Your account was deleted').waitFor();
  await captureScreen(phone.page, 'welcome-deleted');
});

test('recovery after a render error', async ({ createMember, openPhone }) => {
  const phone = await openPhone(await createMember('Ana'));
  // The Profile tab cannot render a `photos` of null.
  await phone.page.route(`${API_URL}/me`, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), photos: null },
    });
  });
  await phone.restartApp();
  await phone.openTab('Profile');
  await waitForHeading(phone.page, 'Something went wrong');
  await captureScreen(phone.page, 'recovery');
});

test('welcome with large text', async ({ openPhone }) => {
  const { page } = await openPhone(null, { textScale: 2 });
  await waitForHeading(page, 'Meet the people');
  await captureScreen(page, 'welcome-large-text');
});
