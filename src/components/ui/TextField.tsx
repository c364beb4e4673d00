import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';

import { spacing } from '../../theme/tokens';
import { BaseInput } from './BaseInput';
import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  prefix?: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  prefix,
  error,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <FieldFrame
        isHighlighted={isFocused}
        isInvalid={Boolean(error)}
        style={styles.frame}
      >
        {icon && <Icon name={icon} tone={isFocused ? 'brand' : 'muted'} />}
        {prefix ? (
          <Text variant="bodyLarge" tone="muted">
            {prefix}
          </Text>
        ) : null}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocusChange={setIsFocused}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { gap: 10, paddingHorizontal: 14 },
  multiline: {
    minHeight: 92,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
