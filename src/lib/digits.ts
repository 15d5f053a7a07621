/**
 * The code point of zero in each script that a phone's number pad offers:
 * ASCII, Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Burmese, Khmer.
 */
const ZERO_CODE_POINTS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

/** The decimal digits of `text`, as ASCII digits. */
export function extractDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), character =>
    ZERO_CODE_POINTS.map(zero => character.charCodeAt(0) - zero).find(
      digit => digit >= 0 && digit <= 9,
    ),
  ).join('');
}
