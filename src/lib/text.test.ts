import { countCharacters, foldText, formatNameAndAge, joinNames } from './text';

test('length is the code points of the trimmed text', () => {
  expect(countCharacters(' 😀😀 ')).toBe(2);
});

test('a decomposed accent counts as one character, as on the server', () => {
  expect(countCharacters('e\u0301')).toBe(1);
});

test.each(['CAFÉ bar', ' cafe  bar', 'Cafe\u0301 Bar'])(
  '%j folds to "cafe bar"',
  text => {
    expect(foldText(text)).toBe('cafe bar');
  },
);

test('a right-to-left name stays before the age, in a left-to-right line', () => {
  expect(formatNameAndAge('ليلى', 27)).toBe('\u200e\u2068ليلى\u2069, 27');
});

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Lia'], 'Ana and Lia'],
  [['Ana', 'Lia', 'Rui'], 'Ana, Lia and Rui'],
])('%j is joined as %j', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});
