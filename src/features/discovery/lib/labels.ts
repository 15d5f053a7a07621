import type { City } from '../../../api/cities';
import type { NearbyEntry } from '../../../api/discovery';
import { formatNameAndAge } from '../../../lib/text';
import { getCountryName } from '../../safety/lib/countries';

export function getNearbyLabel(isOutdated: boolean): string {
  return isOutdated ? 'Was within 300 m' : 'Within 300 m';
}

export function getCityLabel(city: City, isOutdated: boolean): string {
  return `${isOutdated ? 'Was in' : 'In'} ${city.name}`;
}

/** "Browsing Portland, Oregon", with the state on a line of its own. */
export function formatCityTitle({ name, state }: City): string {
  return state ? `Browsing ${name},\n${state}` : `Browsing ${name}`;
}

/** "Oregon, United States of America" */
export function formatCityRegion({ state, country }: City): string {
  const countryName = getCountryName(country);
  return state ? `${state}, ${countryName}` : countryName;
}

/** The screen-reader label: "Ana, 27, verified, Within 300 m". */
export function describeEntry(entry: NearbyEntry, context: string): string {
  const name = formatNameAndAge(entry.displayName, entry.age);
  return `${name}, ${entry.verified ? 'verified, ' : ''}${context}`;
}
