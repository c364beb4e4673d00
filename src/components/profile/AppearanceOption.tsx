import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

interface AppearanceOptionProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AppearanceOption({
  icon,
  label,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'brand' : 'neutral';

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={icon} size={28} tone={tone} />
      <Text variant="bodyStrong" tone={tone}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.button,
    backgroundColor: colors.muted,
  },
  selected: {
    borderColor: tones.brand.foreground,
    backgroundColor: tones.brand.background,
  },
}));
