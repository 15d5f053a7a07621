import { palettes, TEXT_COLORS } from './palettes';

/** WCAG 2 relative luminance of a six-digit hex colour. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    ['background', 'surface', 'surfaceRaised'].map(ground => [text, ground]),
  ),
  ['onFill', 'primary'],
  ['onFill', 'danger'],
  ['onFill', 'scrim'],
];

describe.each(Object.entries(palettes))('%s palette', (_, palette) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of 4.5:1', (text, ground) => {
    expect(
      getContrastRatio(palette[text], palette[ground]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
