import {COLORS} from '@/constants/theme';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accent', 'destructive'].flatMap(
    textColor =>
      [
        'screenBackground',
        'cardBackground',
        'sheetBackground',
        'emptyCellBackground',
      ].map(backgroundColor => [textColor, backgroundColor]),
  ),
  ['textSecondary', 'controlBackground'],
  ['textSecondary', 'segmentTrack'],
  ['buttonLabel', 'buttonBackground'],
  ['buttonLabel', 'accent'],
  ['buttonLabel', 'destructive'],
];

describe.each(['light', 'dark'])('%s theme', colorScheme => {
  it.each(COLOR_PAIRS)(
    'has 4.5:1 contrast for %s on %s',
    (textColor, backgroundColor) => {
      const colors = COLORS[colorScheme];

      expect(
        getContrastRatio(colors[textColor], colors[backgroundColor]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
