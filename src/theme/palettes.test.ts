import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
  'positive',
  'negative',
  'current',
  'voltage',
  'charge',
  'flux',
];
const TEXT_AND_BACKGROUND_PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'surface', 'canvas'].map((background) => [text, background]),
  ),
  ['onSurfaceVariant', 'surfaceVariant'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onFill', 'positiveFill'],
  ['onFill', 'negativeFill'],
];

test.each(Object.entries({ dark: DARK_PALETTE, light: LIGHT_PALETTE }))(
  'all %s text has a contrast of 4.5',
  (_, palette) => {
    expect(
      TEXT_AND_BACKGROUND_PAIRS.filter(
        ([text, background]) => computeContrast(palette[text], palette[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);
