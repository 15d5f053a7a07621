import { getCountryForTimezone } from 'countries-and-timezones';

import type { DeviceInfoGateway } from '../../../gateways';
import { getCountryName } from './countries';
import policeNumbers from './policeNumbers.json';

const POLICE_NUMBERS: Partial<Record<string, string>> = policeNumbers;
export const FALLBACK_NUMBER = '112';

export interface EmergencyNumber {
  number: string;
  countryName: string;
}

export interface EmergencyNumbers {
  /** For the device's region setting. */
  regional: EmergencyNumber;
  /** For the time zone's country, when that has another number. */
  local: EmergencyNumber | null;
}

function getEmergencyNumber(countryCode: string): EmergencyNumber {
  return {
    number: POLICE_NUMBERS[countryCode] ?? FALLBACK_NUMBER,
    countryName: getCountryName(countryCode),
  };
}

export function getEmergencyNumbers(
  deviceInfo: DeviceInfoGateway,
): EmergencyNumbers {
  const regional = getEmergencyNumber(deviceInfo.getRegion());
  const zoneCountry = getCountryForTimezone(deviceInfo.getTimeZone());
  const local = zoneCountry ? getEmergencyNumber(zoneCountry.id) : null;
  return { regional, local: local?.number === regional.number ? null : local };
}
