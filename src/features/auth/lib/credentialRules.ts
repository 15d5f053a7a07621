export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** What a mailed code is requested for. */
export type CodePurpose = 'register' | 'resetPassword';

// Each validator returns the field's error message, or undefined when valid.

export function validateEmail(email: string): string | undefined {
  if (email.trim() === '') {
    return 'Enter your email.';
  }
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim())
    ? undefined
    : 'Enter an email like name@example.com.';
}

export function validateCode(code: string): string | undefined {
  return code.length === CODE_LENGTH
    ? undefined
    : `Enter all ${CODE_LENGTH} digits from the email.`;
}

export function validateNewPassword(password: string): string | undefined {
  // Spaces count in a password, so it is not trimmed.
  const { length } = Array.from(password.normalize('NFKC'));
  if (length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  return length > MAX_PASSWORD_LENGTH
    ? `Use at most ${MAX_PASSWORD_LENGTH} characters.`
    : undefined;
}
