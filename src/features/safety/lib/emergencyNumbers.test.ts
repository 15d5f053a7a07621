import { createFakeDevice } from '../../../../dev/gateways';
import { getEmergencyNumbers } from './emergencyNumbers';

function getNumbers(region: string, timeZone: string) {
  const { gateways } = createFakeDevice({ region, timeZone });
  return getEmergencyNumbers(gateways.deviceInfo);
}

test.each([
  ['BR', '190'],
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['ZZ', '112'],
])('the police number for region %s is %s', (region, expected) => {
  expect(getNumbers(region, 'UTC').regional.number).toBe(expected);
});

test("a traveller is also offered the time zone's country", () => {
  expect(getNumbers('US', 'America/Recife').local).toEqual({
    number: '190',
    countryName: 'Brazil',
  });
});

test.each([
  ['Europe/Oslo', 'Norway'],
  ['Asia/Calcutta', 'India'],
])('the linked time zone %s resolves to %s', (timeZone, expected) => {
  expect(getNumbers('BR', timeZone).local?.countryName).toBe(expected);
});

test('a local number that equals the regional one is not offered twice', () => {
  expect(getNumbers('US', 'America/Toronto').local).toBeNull();
});
