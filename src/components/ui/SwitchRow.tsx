import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
}

/** The whole row is the switch: one touch target and one screen-reader element. */
export function SwitchRow({
  label,
  value,
  onValueChange,
  description,
  icon,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}

      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} size={22} />}
      <Column flex={1}>
        <Text variant="paragraph" weight="medium">
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  pressed: { opacity: 0.6 },
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
  activeTrack: { backgroundColor: theme.colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.onFill,
    boxShadow: theme.shadows.control,
  },
}));
