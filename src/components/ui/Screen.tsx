import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface ScreenProps {
  /** False lets the content draw behind the status bar. */
  hasTopInset?: boolean;
  children: ReactNode;
}

/** ScrollContent, BottomBar or the tab bar applies the bottom inset. */
export function Screen({
  hasTopInset = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, insetStyle]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
