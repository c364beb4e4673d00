import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const ROW_COUNT = 4;

export function WalletSkeleton(): ReactElement {
  return (
    <View>
      <Skeleton height={208} radius="dialog" />
      <TransactionsSkeleton />
    </View>
  );
}

export function TransactionsSkeleton(): ReactElement {
  return (
    <Column gap="md" style={styles.transactions}>
      <Skeleton width={72} height={20} />
      <Card gap="lg">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton width={40} height={40} radius="pill" />
            <Column flex={1} gap="sm">
              <Skeleton width="70%" height={14} />
              <Skeleton width="45%" height={10} />
            </Column>
            <Skeleton width={60} height={14} />
          </Row>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  transactions: { paddingTop: spacing.lg },
});
