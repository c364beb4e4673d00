import type { Theme } from '../../theme/themes';
import type { ToneColors } from '../../theme/tokens';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tinted'
  | 'destructive'
  | 'inverse'
  | 'translucent';

export function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  disabled: boolean,
): ToneColors {
  const colorsByVariant: Record<ButtonVariant, ToneColors> = {
    primary: { foreground: colors.onFill, background: colors.brand },
    secondary: { foreground: colors.text, background: colors.transparent },
    tinted: tones.brand,
    destructive: { foreground: colors.onFill, background: colors.danger },
    inverse: { foreground: colors.brandDeep, background: colors.onFill },
    translucent: { foreground: colors.onFill, background: colors.onFillTint },
  };
  if (!disabled) {
    return colorsByVariant[variant];
  }

  const isOnFill = variant === 'inverse' || variant === 'translucent';
  return isOnFill
    ? { foreground: colors.onFillDisabled, background: colors.onFillTint }
    : { foreground: colors.textMuted, background: colors.muted };
}
