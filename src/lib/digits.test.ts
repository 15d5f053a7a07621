import { extractDigits } from './digits';

test.each([
  ['separators', ' 120-456\n', '120456'],
  ['Arabic digits', '١٢٠٤٥٦', '120456'],
  ['Persian digits', '۱۲۰۴۵۶', '120456'],
  ['Devanagari digits', '१२०४५६', '120456'],
  ['full-width digits', '１２０４５６', '120456'],
  ['text without digits', 'code 🙂', ''],
])('extracts ASCII digits from %s', (_, text, expected) => {
  expect(extractDigits(text)).toBe(expected);
});
