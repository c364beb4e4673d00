import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../../theme/useTheme';

export function ThemedStatusBar(): ReactElement {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

/** Overrides ThemedStatusBar while a screen with a dark top edge has focus. */
export function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle="light-content" /> : null;
}
