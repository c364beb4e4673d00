import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';

interface PlayIndicatorProps {
  iconSize?: number;
}

/** Centres a play symbol over its parent. */
export function PlayIndicator({
  iconSize = 40,
}: PlayIndicatorProps): ReactElement {
  const styles = useStyles();
  const paddingStyle = { padding: iconSize / 4 };

  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <View style={[styles.circle, paddingStyle]}>
        <Icon name="play" size={iconSize} tone="onFill" />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  circle: { borderRadius: radii.pill, backgroundColor: colors.mediaScrim },
}));
