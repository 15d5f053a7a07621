import { countCharacters } from '../../../lib/text';
import { MAX_CONTACT_NAME_LENGTH } from './ContactBook';
import { getCountryName } from './countries';
import { normalizePhoneNumber } from './phoneNumbers';

// Each rule returns the sentence for the member, or undefined for valid input.

export function validateContactName(name: string): string | undefined {
  const length = countCharacters(name);
  if (length === 0) {
    return 'Enter their name.';
  }
  return length > MAX_CONTACT_NAME_LENGTH
    ? `Use at most ${MAX_CONTACT_NAME_LENGTH} characters.`
    : undefined;
}

export function validatePhoneNumber(
  number: string,
  countryCode: string,
): string | undefined {
  if (number.trim() === '') {
    return 'Enter their phone number.';
  }
  if (normalizePhoneNumber(number, countryCode)) {
    return undefined;
  }
  return number.includes('+')
    ? 'That isn’t a valid international number. Check the digits.'
    : `That isn’t a valid number in ${getCountryName(countryCode)}. Check the area code and the country.`;
}
