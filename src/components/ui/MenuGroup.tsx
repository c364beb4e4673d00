import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

interface MenuGroupProps {
  children: ReactNode;
}

/** A card with a divider between its rows. */
export function MenuGroup({ children }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children);

  return (
    <Card style={styles.card}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
