import { buildMe } from '../../../../dev/testing';
import { resolveProfile } from './profileRules';
import { getProfileValues, type ProfileValues } from './profileValues';

const FIVE_INTERESTS = ['Café', 'Gym', 'Art', 'Books', 'Travel'];

function getInvalidFields(changes: Partial<ProfileValues>): string[] {
  const values = { ...getProfileValues(buildMe()), ...changes };
  return Object.keys(resolveProfile(values).errors);
}

test.each<[string, Partial<ProfileValues>]>([
  ['a name of 30 emoji', { displayName: '🌻'.repeat(30) }],
  ['a name of 30 decomposed letters', { displayName: 'e\u0301'.repeat(30) }],
  ['a bio of 300 characters and outer spaces', { bio: ` ${'a'.repeat(300)} ` }],
  ['no bio and no interests', { bio: '', interests: [] }],
  [
    'a typed duplicate at the limit',
    { interests: FIVE_INTERESTS, customInterest: ' CAFE ' },
  ],
])('accepts %s', (_, changes) => {
  expect(getInvalidFields(changes)).toEqual([]);
});

test.each<[string, Partial<ProfileValues>, string]>([
  ['a name of one letter and spaces', { displayName: ' A  ' }, 'displayName'],
  ['a name of 31 characters', { displayName: 'a'.repeat(31) }, 'displayName'],
  ['no photo', { photos: [] }, 'photos'],
  ['a bio of 301 characters', { bio: 'a'.repeat(301) }, 'bio'],
  [
    'an interest of 31 characters',
    { customInterest: 'a'.repeat(31) },
    'customInterest',
  ],
  [
    'a sixth interest',
    { interests: FIVE_INTERESTS, customInterest: 'Chess' },
    'customInterest',
  ],
])('refuses %s', (_, changes, fieldName) => {
  expect(getInvalidFields(changes)).toEqual([fieldName]);
});
