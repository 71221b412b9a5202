import { type ColorRole, darkColors, lightColors, TONES } from './colors';

type ColorPair = [foreground: ColorRole, background: ColorRole];

function combineRoles(foregrounds: ColorRole[], backgrounds: ColorRole[]): ColorPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...Object.values(TONES).map(({ foreground, background }): ColorPair => [foreground, background]),
  ...combineRoles(
    ['heading', 'text', 'secondaryText', 'primary'],
    ['background', 'surface', 'surfaceVariant', 'successContainer', 'errorContainer'],
  ),
  ...combineRoles(['success', 'warning', 'info', 'tertiary', 'error'], ['background', 'surface']),
  ...combineRoles(
    ['inverseHeading', 'inverseText', 'inverseAccent', 'inverseWarning'],
    ['inverseSurface'],
  ),
  ['heading', 'selectedSegment'],
  ['onError', 'error'],
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  { themeName: 'light', colors: lightColors },
  { themeName: 'dark', colors: darkColors },
])('$themeName theme', ({ colors }) => {
  test.each(TEXT_PAIRS)('%s on %s reaches a contrast of 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
