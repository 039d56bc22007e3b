import { darkColors, lightColors, tones } from '../../src/constants/theme';

const WCAG_AA_RATIO = 4.5;
const PAIRS = [
  ...[
    'textPrimary',
    'textBody',
    'textSecondary',
    'primaryText',
    'errorText',
    'successText',
    'warningText',
  ].flatMap(text => [
    [text, 'surface'],
    [text, 'background'],
  ]),
  ...Object.values(tones).flatMap(({ text, surface }) => [
    [text, surface],
    ['textBody', surface],
  ]),
  ['onFill', 'primaryFill'],
  ['onFill', 'errorFill'],
  ['onFill', 'toastSurface'],
  ['onFillMuted', 'toastSurface'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(PAIRS)('%s on %s meets WCAG AA', (text, fill) => {
    const luminances = [colors[text], colors[fill]].map(getLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
