import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { getForegroundColor, type ForegroundTone } from '../../theme/themes';
import type { FontWeight, TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, so that a changing number keeps its width. */
  isTabular?: boolean;
}

/** Limits that keep a seven-digit amount on one line of a 320-point screen. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.1,
  display: 1.2,
};

export function Text({
  variant = 'body',
  tone = 'neutral',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const colorStyle = { color: getForegroundColor(theme, tone) };
  const weightStyle = weight && { fontFamily: theme.fonts[weight] };

  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant]}
      style={[
        theme.typography[variant],
        colorStyle,
        weightStyle,
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
