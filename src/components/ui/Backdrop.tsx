import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

export function Backdrop(props: Omit<PressableProps, 'style'>): ReactElement {
  const styles = useStyles();

  return <Pressable style={styles.backdrop} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The backdrop gets a modal's initial focus; its outline would frame the screen.
  backdrop: {
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.backdrop,
  },
}));
