import { getCountry } from 'countries-and-timezones';

/** Regions with their own phone numbers but no ISO 3166-1 entry. */
const NON_ISO_NAMES: Record<string, string> = {
  AC: 'Ascension Island',
  TA: 'Tristan da Cunha',
  XK: 'Kosovo',
};

export function getCountryName(countryCode: string): string {
  return (
    getCountry(countryCode)?.name ?? NON_ISO_NAMES[countryCode] ?? countryCode
  );
}
