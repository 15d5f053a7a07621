import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import {
  buildMe,
  getAccount,
  getRequestBodies,
  launchRuntime,
  launchSignedIn,
  server,
  TEST_TOKENS,
} from '../../dev/testing';
import {
  buildValidationError,
  fillField,
  pressButton,
} from '../../dev/testing/forms';
import { Providers } from '../app/Providers';
import type { Runtime } from '../session/runtime';
import { AuthNavigator } from './AuthNavigator';

const EMAIL = 'maya@nearish.test';
const PASSWORD = 'quiet-harbour-42';

async function renderWelcome(existingRuntime?: Runtime): Promise<Runtime> {
  const runtime = existingRuntime ?? (await launchRuntime());
  server.onGet('/me').reply(200, buildMe());
  server.onPost('/auth/code').reply(202);
  render(
    <Providers runtime={runtime}>
      <NavigationContainer>
        <AuthNavigator />
      </NavigationContainer>
    </Providers>,
  );
  return runtime;
}

async function openCodeScreen(): Promise<Runtime> {
  const runtime = await renderWelcome();
  await pressButton('Create account');
  await fillField('Email', ` ${EMAIL} `);
  await pressButton('Send code');
  return runtime;
}

async function submitCode(code = '123456', password = PASSWORD) {
  await fillField('6-digit code', code);
  await fillField('Choose a password', password);
  await pressButton('Create account');
}

async function submitSignIn(): Promise<Runtime> {
  const runtime = await renderWelcome();
  await pressButton('Sign in');
  await fillField('Email', EMAIL);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
  return runtime;
}

afterEach(() => jest.useRealTimers());

describe('Welcome', () => {
  test.each([
    ['banned', 'Your account was banned'],
    ['expired', 'Your session has ended'],
    ['deleted', 'Your account was deleted'],
  ] as const)(
    'explains a sign-out for the reason %s',
    async (reason, title) => {
      const { runtime } = await launchSignedIn();
      await runtime.session.signOut(reason);

      await renderWelcome(runtime);

      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  test('offers the emergency call while signed out', async () => {
    await renderWelcome();

    expect(
      screen.getByRole('button', { name: 'Emergency call' }),
    ).toBeOnTheScreen();
  });
});

describe('creating an account', () => {
  test('shows the community rules before joining', async () => {
    await renderWelcome();
    await pressButton('Create account');

    await pressButton(/Community rules/);

    expect(
      screen.getByRole('heading', { name: 'Community rules' }),
    ).toBeOnTheScreen();
  });

  test('refuses a malformed email without a request', async () => {
    await renderWelcome();
    await pressButton('Create account');

    await fillField('Email', 'maya@nearish');
    await pressButton('Send code');

    expect(
      screen.getByText('Enter an email like name@example.com.'),
    ).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });

  test('registers with the digits of a pasted code', async () => {
    const runtime = await openCodeScreen();
    server.onPost('/auth/register').reply(201, TEST_TOKENS);

    await submitCode('Code: ١٢٣ ٤٥٦');

    expect(getRequestBodies('post', '/auth/register')).toEqual([
      { email: EMAIL, verificationCode: '123456', password: PASSWORD },
    ]);
    expect(getAccount(runtime).id).toBe('user-maya');
  });

  test('replaces earlier digits with a pasted code', async () => {
    await openCodeScreen();
    await fillField('6-digit code', '99');

    await fillField('6-digit code', '99123456');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test('explains a short code and a short password', async () => {
    await openCodeScreen();

    await submitCode('123', 'short');

    expect(
      screen.getByText('Enter all 6 digits from the email.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test.each([
    [{ verificationCode: 'code_incorrect' }, /That code isn’t right/],
    [{ verificationCode: 'code_expired' }, /That code has expired/],
    [{ password: 'password_too_common' }, /too easy to guess/],
  ])('explains the refusal %j and keeps the input', async (fields, message) => {
    await openCodeScreen();
    server.onPost('/auth/register').reply(400, buildValidationError(fields));

    await submitCode();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Choose a password')).toHaveDisplayValue(
      PASSWORD,
    );
  });

  test('offers a password reset when the email already has an account', async () => {
    const runtime = await openCodeScreen();
    server.onPost('/auth/register').reply(409, { code: 'email_taken' });
    server.onPost('/auth/password-reset').reply(200, TEST_TOKENS);
    await submitCode();

    await pressButton('Use this password');

    expect(getAccount(runtime).id).toBe('user-maya');
  });

  test('spends the code once when loading the account must be retried', async () => {
    const runtime = await openCodeScreen();
    server.onPost('/auth/register').reply(201, TEST_TOKENS);
    server.onGet('/me').networkError();
    await submitCode();

    server.onGet('/me').reply(200, buildMe());
    await pressButton('Create account');

    expect(getRequestBodies('post', '/auth/register')).toHaveLength(1);
    expect(getAccount(runtime).id).toBe('user-maya');
  });

  test('sends a new code only after the cooldown', async () => {
    jest.useFakeTimers();
    await openCodeScreen();
    expect(screen.getByText(/new code in 30\ss/)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send a new code');

    expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
    expect(screen.getByText(/new code in 30\ss/)).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('opens the account', async () => {
    server.onPost('/auth/login').reply(200, TEST_TOKENS);

    const runtime = await submitSignIn();

    expect(getAccount(runtime).id).toBe('user-maya');
  });

  test.each([
    [400, 'invalid_credentials', /don’t match/],
    [403, 'account_banned', /was banned/],
    [429, 'rate_limited', /Too many tries/],
  ])('explains a %i %s and keeps the input', async (status, code, message) => {
    server.onPost('/auth/login').reply(status, { code });

    await submitSignIn();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  test('succeeds on a second try after a network error', async () => {
    server.onPost('/auth/login').networkErrorOnce();
    server.onPost('/auth/login').reply(200, TEST_TOKENS);
    const runtime = await submitSignIn();

    await pressButton('Sign in');

    expect(getAccount(runtime).id).toBe('user-maya');
  });

  test('carries the email over to a password reset', async () => {
    server.onPost('/auth/login').reply(400, { code: 'invalid_credentials' });
    await submitSignIn();

    await pressButton('Forgot your password?');
    await pressButton('Send code');

    expect(getRequestBodies('post', '/auth/code')).toEqual([{ email: EMAIL }]);
    expect(screen.getByLabelText('New password')).toBeOnTheScreen();
  });
});
