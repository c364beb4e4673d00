import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  radii,
  shadows,
  sizes,
  spacing,
  type Colors,
  type Tone,
  type ToneColors,
} from './tokens';
import { fonts, typography } from './typography';

const sharedTokens = { spacing, radii, sizes, shadows, fonts, typography };

export type Theme = typeof sharedTokens & {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
};

export const lightTheme: Theme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};

export const darkTheme: Theme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};

/** The colour of a text or an icon. */
export type ForegroundTone = Tone | 'muted' | 'onFill' | 'onFillMuted';

export function getForegroundColor(theme: Theme, tone: ForegroundTone): string {
  switch (tone) {
    case 'muted':
      return theme.colors.textMuted;
    case 'onFill':
    case 'onFillMuted':
      return theme.colors[tone];
    default:
      return theme.tones[tone].foreground;
  }
}
