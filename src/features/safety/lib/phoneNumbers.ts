// The default metadata checks only length, and accepts a missing area code.
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

import { foldText } from '../../../lib/text';
import { getCountryName } from './countries';

export interface CallingCountry {
  code: CountryCode;
  name: string;
  callingCode: string;
}

/**
 * The E.164 form of `text` as dialled from `countryCode`, or null when it is
 * not a valid number.
 */
export function normalizePhoneNumber(
  text: string,
  countryCode: string,
): string | null {
  // Address books wrap numbers in direction marks and use narrow spaces.
  const plainText = text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  const phoneNumber = parsePhoneNumberFromString(
    plainText,
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(phoneE164: string): string {
  return (
    parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164
  );
}

export function getCallingCountry(countryCode: string): CallingCountry | null {
  return isSupportedCountry(countryCode) ? describeCountry(countryCode) : null;
}

export function listCallingCountries(): CallingCountry[] {
  const { compare } = new Intl.Collator('en');
  return getCountries()
    .map(describeCountry)
    .sort((first, second) => compare(first.name, second.name));
}

/** Matches `query` in the name, or as the ISO code or the calling code. */
export function searchCallingCountries(
  countries: CallingCountry[],
  query: string,
): CallingCountry[] {
  const foldedQuery = foldText(query);
  const callingCode = foldedQuery.replace(/^\+?/, '+');
  return countries.filter(
    country =>
      foldText(country.name).includes(foldedQuery) ||
      foldText(country.code) === foldedQuery ||
      country.callingCode.startsWith(callingCode),
  );
}

function describeCountry(code: CountryCode): CallingCountry {
  return {
    code,
    name: getCountryName(code),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}
