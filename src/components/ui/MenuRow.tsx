import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  badgeCount?: number;
  tone?: Tone;
}

export function MenuRow({
  icon,
  label,
  onPress,
  value,
  badgeCount = 0,
  tone,
}: MenuRowProps): ReactElement {
  return (
    <PressableScale onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={22} tone={tone} />
      <Text
        variant="paragraph"
        weight="medium"
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
      {value ? (
        <Text variant="small" tone="muted">
          {value}
        </Text>
      ) : null}
      <CountBadge count={badgeCount} />
      <Icon name="chevron-right" tone="muted" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
