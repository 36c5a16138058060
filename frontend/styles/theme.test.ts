import { describe, expect, it } from 'vitest';
import { brandColors, darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightTheme, darkTheme])('theme with isDark $isDark', ({ colors, tones, gradients }) => {
  it('has a contrast of 4.5 for each text color on its backgrounds', () => {
    const colorPairs = [
      ...Object.values(tones).flatMap(({ main, tint }) => [
        [main, tint],
        [main, colors.card],
        [colors.onTone, main],
        [colors.secondaryText, tint],
      ]),
      ...gradients.header.map((color) => [colors.onHeader, color]),
      ...gradients.primary.map((color) => [brandColors.white, color]),
    ];

    expect(colorPairs.filter((colorPair) => computeContrast(colorPair) < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
