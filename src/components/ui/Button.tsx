import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { foreground, background } = getButtonColors(theme, variant, disabled);
  const fillStyle = { backgroundColor: background };
  const labelColorStyle = { color: foreground };

  return (
    <PressableScale
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variant === 'secondary' && styles.outline,
        fillStyle,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'bodyStrong' : 'subheading'}
        align="center"
        style={[styles.label, labelColorStyle]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.thumbnail,
  },
  outline: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
