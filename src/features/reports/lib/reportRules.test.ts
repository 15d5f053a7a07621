import { validateDescription } from './reportRules';

test.each([
  ['20 letters', 'a'.repeat(20)],
  ['2,000 emoji', '🌻'.repeat(2000)],
  ['2,000 decomposed accents', 'e\u0301'.repeat(2000)],
])('accepts %s', (_, description) => {
  expect(validateDescription(description)).toBe(true);
});

test.each([
  ['19 letters between spaces', ` ${'a'.repeat(19)} `, /at least 20/],
  ['10 emoji', '🌻'.repeat(10), /at least 20/],
  ['2,001 letters', 'a'.repeat(2001), /by 1 character\./],
])('refuses %s', (_, description, message) => {
  expect(validateDescription(description)).toMatch(message);
});
