import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { Column } from '../ui/Column';

/** Buttons that stay below the scrolling content, on the page colour. */
export function FooterActions({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingBottom: insets.bottom + spacing.lg };

  return (
    <Column gap="md" style={[styles.footer, insetStyle]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.xxl },
});
