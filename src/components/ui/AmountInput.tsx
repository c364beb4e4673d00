import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RUPEE_SIGN } from '../../utils/format/formatNumber';
import { regroupDigits } from '../../utils/input/regroupDigits';
import { BaseInput } from './BaseInput';
import { Column } from './Column';
import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Text } from './Text';

const MAXIMUM_FONT_SIZES = { outlined: 34, plain: 42 };
const MINIMUM_FONT_SIZE = 16;
const MAXIMUM_LENGTH = 20;
/** The mean width of a grouped amount's characters in Inter Bold, in em. */
const CHARACTER_WIDTH_EM = 0.6;

interface AmountInputProps {
  label: string;
  /** The typed text without the rupee sign; read it with `parseAmount`. */
  value: string;
  onChangeText: (text: string) => void;
  /** `plain` has no border and shows `label` above the amount. */
  variant?: 'outlined' | 'plain';
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

export function AmountInput({
  label,
  value,
  onChangeText,
  variant = 'outlined',
  leading,
  trailing,
  error,
  hint,
  ...inputProps
}: AmountInputProps): ReactElement {
  const styles = useStyles();
  const [inputWidth, setInputWidth] = useState(Infinity);
  const text = `${RUPEE_SIGN}${value}`;
  const fittedFontSize = inputWidth / (text.length * CHARACTER_WIDTH_EM);
  const fontSizeStyle = {
    fontSize: Math.min(
      MAXIMUM_FONT_SIZES[variant],
      Math.max(fittedFontSize, MINIMUM_FONT_SIZE),
    ),
  };

  function handleChangeText(nextText: string): void {
    const nextValue = nextText.replaceAll(RUPEE_SIGN, '').trimStart();
    onChangeText(regroupDigits(value, nextValue));
  }

  const content = (
    <>
      {leading}
      <BaseInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value === '' ? '' : text}
        placeholder={`${RUPEE_SIGN}0`}
        onChangeText={handleChangeText}
        onLayout={event => setInputWidth(event.nativeEvent.layout.width)}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={MAXIMUM_LENGTH}
        allowFontScaling={false}
        style={[styles.input, fontSizeStyle]}
        {...inputProps}
      />
      {trailing}
    </>
  );

  return variant === 'outlined' ? (
    <Column gap="sm">
      <FieldFrame isHighlighted isInvalid={Boolean(error)} style={styles.frame}>
        {content}
      </FieldFrame>
      <FieldMessage error={error} hint={hint} align="center" />
    </Column>
  ) : (
    <Column>
      <Text variant="small" tone="muted" align="center">
        {label}
      </Text>
      <Row>{content}</Row>
      <FieldMessage error={error} hint={hint} align="center" />
    </Column>
  );
}

const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  frame: { minHeight: 72, gap: spacing.xs, paddingHorizontal: spacing.md },
  input: {
    minHeight: 60,
    fontFamily: fonts.bold,
    letterSpacing: -1,
    textAlign: 'center',
  },
}));
