import { darkTheme, lightTheme } from '../../src/theme/themes';

const MINIMUM_CONTRAST_RATIO = 4.5;

/** Returns the WCAG 2 relative luminance of a #RRGGBB `color`. */
function calculateLuminance(color: string): number {
  function readChannel(index: number): number {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }

  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function calculateContrastRatio(
  foreground: string,
  background: string,
): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_themeName, { colors, tones }) => {
  it.each(Object.entries(tones))(
    'meets WCAG AA contrast in the %s tone',
    (_tone, { foreground, background }) => {
      expect(
        calculateContrastRatio(foreground, background),
      ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
    },
  );

  it.each([
    ['textMuted', 'page'],
    ['textMuted', 'surface'],
    ['textMuted', 'muted'],
    ['onFill', 'brand'],
    ['onFill', 'danger'],
    ['onFillMuted', 'brand'],
  ] as const)(
    'meets WCAG AA contrast for %s on %s',
    (foreground, background) => {
      expect(
        calculateContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
    },
  );
});
