import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { normalizeCode } from '../../utils/input/normalizeInput';
import { BaseInput } from './BaseInput';
import { Column } from './Column';
import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  /** Receives at most `CODE_LENGTH` ASCII digits. */
  onChangeText: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** One transparent input covers the boxes, so paste and autofill get the whole code. */
export function CodeInput({
  label,
  value,
  onChangeText,
  error,
  autoFocus,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // The maxLength prop would truncate "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    onChangeText(normalizeCode(text).slice(0, CODE_LENGTH));
  }

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <FieldFrame
              key={index}
              isHighlighted={isFocused && index === activeIndex}
              isInvalid={Boolean(error)}
              style={styles.box}
            >
              <Text variant="title">{value[index]}</Text>
            </FieldFrame>
          ))}
        </Row>
        <BaseInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocusChange={setIsFocused}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          autoFocus={autoFocus}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
