import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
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
  const screenRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);
  const insetStyle = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // KeyboardAvoidingView needs the height of anything above the screen, such as a banner.
  function measureWindowOffset(): void {
    screenRef.current?.measureInWindow((_x, y) => setWindowOffset(y));
  }

  return (
    <View ref={screenRef} onLayout={measureWindowOffset} style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={[styles.content, insetStyle]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
