import { themeNames } from './palettes';
import { createThemeColors } from './themeColors';
import tokens from './tokens.json';

// `primary-soft` is the fill of a card's progress.
const PAGE_FILLS = ['background', 'surface', 'primary-soft'];

const FILLS_BY_TEXT_COLOR = {
  text: [...PAGE_FILLS, 'border', 'primary-tint'],
  'text-muted': [...PAGE_FILLS, 'border'],
  accent: PAGE_FILLS,
  'on-primary': ['primary'],
  'on-tint': ['primary-tint', 'primary-soft'],
  success: [...PAGE_FILLS, 'success-fill'],
  warning: [...PAGE_FILLS, 'warning-fill'],
  danger: [...PAGE_FILLS, 'danger-fill'],
  'on-inverse': ['inverse'],
  'inverse-accent': ['inverse'],
  'on-media': ['media'],
};

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const variants = themeNames.flatMap((themeName) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    [false, true].map((hasHigherContrast) => [themeName, colorScheme, hasHigherContrast]),
  ),
);

describe.each(variants)('%s, %s, higher contrast %s', (...variant) => {
  const colors = createThemeColors(...variant);

  test('every text color has a contrast of 4.5:1 on its fills', () => {
    const failingPairs = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([textColor, fills]) =>
      fills
        .filter((fill) => getContrastRatio(colors[textColor], colors[fill]) < 4.5)
        .map((fill) => `${textColor} on ${fill}`),
    );
    expect(failingPairs).toEqual([]);
  });

  test('field outlines have a contrast of 3:1', () => {
    expect(getContrastRatio(colors['border-strong'], colors.background)).toBeGreaterThanOrEqual(3);
  });
});

test('Tailwind has a class for every color token', () => {
  const actual = [...tokens.colorNames].sort();
  const expected = Object.keys(createThemeColors('madder', 'light', false)).sort();
  expect(actual).toEqual(expected);
});
