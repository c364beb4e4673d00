import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: spacing.md },
});
