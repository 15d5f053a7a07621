import { formatDuration, MINUTE_MS, SECOND_MS } from '../lib/time';
import { ApiError, type ErrorCode, type FieldErrorCode } from './ApiError';

const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  network_error: 'Can’t reach Nearish. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  validation_error: 'Something isn’t right. Check what you entered.',
  malformed_request: UNEXPECTED_MESSAGE,
  method_not_allowed: UNEXPECTED_MESSAGE,
  unsupported_media_type: UNEXPECTED_MESSAGE,
  conflict: UNEXPECTED_MESSAGE,
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'Too many tries. Wait a moment and try again.',
  server_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Nearish is busy right now. Try again in a moment.',

  not_authenticated: 'Your session has ended. Please sign in again.',
  invalid_credentials: 'That email and password don’t match.',
  account_banned: 'This account was banned for breaking the community rules.',
  account_deleted: 'This account was deleted.',
  account_ineligible: 'Nearish is only for people who are 18 or older.',
  account_not_found: 'There’s no account for this email yet.',
  email_taken: 'This email already has an account. Sign in instead.',
  profile_required: 'Add a photo to your profile first.',
  birth_date_already_set: 'Your date of birth is already saved.',
  birth_date_required: 'Add your date of birth first.',

  image_too_large: 'Choose an image under 10 MB and 64 megapixels.',
  image_unsupported: 'Choose a JPEG or PNG image.',

  presence_required: 'Nearish needs your location to see who’s nearby.',

  awaiting_reply: 'You can send more once they reply.',
  request_limit_reached: 'You’ve started 20 chats in the last 24 hours.',
  recipient_unavailable: 'This person can’t be messaged.',

  contact_limit_reached: 'You can have up to 5 trusted contacts.',
  contact_duplicate: 'This number is already a trusted contact.',
  share_ended: 'This location share has ended.',

  already_verified: 'Your profile is already verified.',
  verification_pending: 'Your selfie is already with our team.',
};

const FIELD_ERROR_MESSAGES: Record<FieldErrorCode, string> = {
  required: 'Fill this in to continue.',
  invalid: 'This doesn’t look right. Please check it.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  too_few: 'Add at least one.',
  too_many: 'That’s too many. Remove some to continue.',
  out_of_range: 'This is outside the allowed range.',
  invalid_characters: 'This has characters that can’t be used here.',
  duplicate: 'You’ve already added this.',
  not_found: 'This is no longer available. Remove it and add it again.',
  password_too_common: 'That password is too easy to guess. Choose another.',
  password_incorrect: 'That’s not your password.',
  code_incorrect: 'That code isn’t right. Check the latest email.',
  code_expired: 'That code has expired. Ask for a new one.',
};

/** The sentence that the member sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return UNEXPECTED_MESSAGE;
  }
  const retryAfterMs = (error.retryAfterSeconds ?? 0) * SECOND_MS;
  if (error.code === 'rate_limited' && retryAfterMs > MINUTE_MS) {
    return `Too many tries. Try again in ${formatDuration(retryAfterMs)}.`;
  }
  // A newer server may send a code that this build does not know.
  return ERROR_MESSAGES[error.code] ?? UNEXPECTED_MESSAGE;
}

/** The sentence for the field `fieldName`, if the server refused that field. */
export function getFieldErrorMessage(
  error: unknown,
  fieldName: string,
): string | undefined {
  const code = error instanceof ApiError ? error.fields[fieldName] : undefined;
  return code && (FIELD_ERROR_MESSAGES[code] ?? FIELD_ERROR_MESSAGES.invalid);
}
