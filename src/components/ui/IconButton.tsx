import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLOR_NAMES = {
  muted: 'text',
  plain: 'textMuted',
  floating: 'onWhite',
  translucent: 'onFill',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOR_NAMES;
  iconColor?: string;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  iconColor,
  badgeCount = 0,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={22}
        color={iconColor ?? colors[ICON_COLOR_NAMES[variant]]}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  muted: { backgroundColor: colors.muted },
  plain: { backgroundColor: colors.transparent },
  floating: { backgroundColor: colors.onFill, boxShadow: shadows.control },
  translucent: { backgroundColor: colors.onFillTint },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
