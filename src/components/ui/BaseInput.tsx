import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A borderless TextInput in the theme's font and colours. */
export function BaseInput({
  onFocusChange,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: BaseInputProps): ReactElement {
  const { colors, isDark, tones } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      cursorColor={tones.brand.foreground}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      onFocus={event => {
        onFocusChange?.(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        onFocusChange?.(false);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fonts, typography }) => ({
  // lineHeight is omitted because it misaligns single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
}));
