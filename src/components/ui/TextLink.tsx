import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundTone } from '../../theme/themes';
import { sizes, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: ForegroundTone;
  variant?: TextVariant;
  disabled?: boolean;
  'aria-label'?: string;
}

export function TextLink({
  label,
  onPress,
  tone = 'brand',
  variant = 'bodyStrong',
  disabled = false,
  'aria-label': ariaLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <PressableScale
      aria-label={ariaLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant={variant} tone={disabled ? 'muted' : tone}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // Negative margins give a full touch target the layout size of its text.
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
