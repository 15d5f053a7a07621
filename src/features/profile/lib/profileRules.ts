import type { FieldErrors, ResolverResult } from 'react-hook-form';

import { countCharacters, normalizeLine } from '../../../lib/text';
import { addInterest, type ProfileValues } from './profileValues';

const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 300;
export const MAX_PHOTO_COUNT = 4;
export const MAX_INTEREST_COUNT = 5;
const MAX_INTEREST_LENGTH = 30;

export const INTEREST_LIMIT_MESSAGE = `You can have ${MAX_INTEREST_COUNT} interests. Remove one to add another.`;

// Each validator returns the field's error message, or undefined when valid.

function validateName(name: string): string | undefined {
  const length = countCharacters(normalizeLine(name));
  if (length < MIN_NAME_LENGTH) {
    return `Enter a name of at least ${MIN_NAME_LENGTH} characters.`;
  }
  return validateMaxLength(normalizeLine(name), MAX_NAME_LENGTH, 'your name');
}

function validateCustomInterest({
  interests,
  customInterest,
}: ProfileValues): string | undefined {
  if (addInterest(interests, customInterest).length > MAX_INTEREST_COUNT) {
    return INTEREST_LIMIT_MESSAGE;
  }
  const interest = normalizeLine(customInterest);
  return validateMaxLength(interest, MAX_INTEREST_LENGTH, 'an interest');
}

function validateMaxLength(
  text: string,
  maxLength: number,
  subject: string,
): string | undefined {
  return countCharacters(text) > maxLength
    ? `Keep ${subject} to ${maxLength} characters.`
    : undefined;
}

/** A react-hook-form resolver, so that fields on other screens are checked too. */
export function resolveProfile(
  values: ProfileValues,
): ResolverResult<ProfileValues> {
  const messages = {
    displayName: validateName(values.displayName),
    photos: values.photos.length === 0 && 'Add at least one photo.',
    bio: validateMaxLength(values.bio, MAX_BIO_LENGTH, 'your bio'),
    customInterest: validateCustomInterest(values),
  };
  const errorEntries = Object.entries(messages)
    .filter(([, message]) => message)
    .map(([name, message]) => [name, { type: 'validate', message }]);
  const errors: FieldErrors<ProfileValues> = Object.fromEntries(errorEntries);
  return errorEntries.length === 0
    ? { values, errors: {} }
    : { values: {}, errors };
}
