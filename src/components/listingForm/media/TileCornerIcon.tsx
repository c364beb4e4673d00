import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { Icon, type IconName } from '../../ui/Icon';

interface TileCornerIconProps {
  icon: IconName;
}

export function TileCornerIcon({ icon }: TileCornerIconProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.circle}>
      <Icon name={icon} size={16} tone="onFill" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  circle: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
