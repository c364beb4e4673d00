import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A muted line above the title. */
  overline?: string;
  trailing?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  trailing,
}: TabHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Column flex={1} justify="center" style={styles.titles}>
        {overline ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
  titles: { minHeight: sizes.touchTarget },
});
