import {
  listCallingCountries,
  normalizePhoneNumber,
  searchCallingCountries,
} from './phoneNumbers';

test.each([
  ['(11) 91234-5678', 'BR'],
  ['+55 11 91234 5678', 'US'],
  ['011 55 11 91234-5678', 'US'],
  ['0 21 11 91234-5678', 'BR'],
  ['  11.91234.5678 ', 'BR'],
  ['\u202a+55\u202f11\u00a091234\u20115678\u202c', 'BR'],
  ['＋５５ １１ ９１２３４ ５６７８', 'JP'],
  ['+٥٥١١٩١٢٣٤٥٦٧٨', 'EG'],
  ['+55 11 91234 5678', 'ZZ'],
])('%j dialled from %s is +5511912345678', (text, country) => {
  expect(normalizePhoneNumber(text, country)).toBe('+5511912345678');
});

test.each(['', '123', '91234-5678', 'call me'])('%j is refused', text => {
  expect(normalizePhoneNumber(text, 'BR')).toBeNull();
});

test.each(['portu', ' PORTUGAL ', '+351', '351'])(
  'the country search finds Portugal for %j',
  query => {
    const matches = searchCallingCountries(listCallingCountries(), query);

    expect(matches.map(country => country.code)).toEqual(['PT']);
  },
);

test('every calling country has a name', () => {
  const unnamed = listCallingCountries().filter(
    ({ code, name }) => code === name,
  );

  expect(unnamed).toEqual([]);
});
