import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Text } from './Text';

const MAXIMUM_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" tone="onFill" maxFontSizeMultiplier={1.1}>
        {count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
