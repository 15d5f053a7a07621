import { getDatePartOrder, parseBirthDate, splitIsoDate } from './birthDate';

function parse(isoDate: string, today = '2027-03-14') {
  return parseBirthDate(splitIsoDate(isoDate), new Date(`${today}T00:00:01`));
}

test.each([
  ['en-US', ['month', 'day', 'year']],
  ['pt-BR', ['day', 'month', 'year']],
  ['ja-JP', ['year', 'month', 'day']],
  ['ar-EG', ['day', 'month', 'year']],
  ['th-TH', ['day', 'month', 'year']],
])('orders the date parts for %s', (locale, expected) => {
  expect(getDatePartOrder(locale)).toEqual(expected);
});

test.each([
  ['2009-03-14', '2027-03-14', 18],
  ['2009-03-15', '2027-03-14', 17],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('someone born %s is, on %s, %i', (birthDate, today, age) => {
  expect(parse(birthDate, today)).toMatchObject({ age });
});

test('pads a one-digit day and month', () => {
  expect(parse('1998-3-4')).toMatchObject({ isoDate: '1998-03-04' });
});

test.each([
  ['--', 'Enter your date of birth.'],
  ['1998-03-', 'Enter a day from 1 to 31.'],
  ['1998-13-04', 'Enter a month from 1 to 12.'],
  ['98-03-04', 'Enter all 4 digits of the year.'],
  ['1999-02-29', 'That month doesn’t have 29 days.'],
  ['2027-03-15', 'That date is in the future.'],
  ['1898-03-04', 'That’s too long ago. Check the year.'],
])('refuses %s', (birthDate, message) => {
  expect(parse(birthDate)).toEqual({ isValid: false, message });
});
