import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';

interface ChipGroupProps {
  label: string;
  /** `scroll` extends through the parent's gutter to the screen edges. */
  layout?: 'wrap' | 'scroll';
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipGroup({
  label,
  layout = 'wrap',
  scrollRef,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.group, styles[layout]]}
    >
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding that extends each chip's touch target.
  group: { marginVertical: -spacing.xs },
  wrap: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  scroll: { marginHorizontal: -sizes.gutter },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
});
