import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Theme } from '../../theme/themes';
import { radii, spacing, type Tone, type ToneColors } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** `urgent` is a solid red fill; `overlay` is for use on a photo. */
export type BadgeTone = Tone | 'urgent' | 'overlay';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  isTabular?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getBadgeColors({ colors, tones }: Theme, tone: BadgeTone): ToneColors {
  switch (tone) {
    case 'urgent':
      return { foreground: colors.onFill, background: colors.danger };
    case 'overlay':
      return { foreground: colors.onFill, background: colors.mediaScrim };
    default:
      return tones[tone];
  }
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isTabular,
  style,
}: BadgeProps): ReactElement {
  const theme = useTheme();
  const { foreground, background } = getBadgeColors(theme, tone);
  const fillStyle = { backgroundColor: background };
  const labelColorStyle = { color: foreground };

  return (
    <Row gap="xs" style={[styles.badge, fillStyle, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="captionStrong"
        isTabular={isTabular}
        style={[styles.label, labelColorStyle]}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
