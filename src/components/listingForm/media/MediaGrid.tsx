import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../theme/tokens';
import { Skeleton } from '../../ui/Skeleton';

const COLUMN_COUNT = 3;

interface MediaGridProps {
  isLoading: boolean;
  children: ReactNode;
}

/** Lays out each child in a rounded square, which the child must fill. */
export function MediaGrid({
  isLoading,
  children,
}: MediaGridProps): ReactElement {
  const tiles: ReactNode = isLoading
    ? Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <Skeleton key={index} style={styles.skeleton} />
      ))
    : Children.toArray(children);

  return (
    <View style={styles.grid}>
      {Children.map(tiles, tile => (
        <View style={styles.cell}>
          <View style={styles.square}>{tile}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  square: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.field },
  skeleton: { flexGrow: 1 },
});
