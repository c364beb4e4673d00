import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const STEP_COUNT = 3;

export function SaleSkeleton(): ReactElement {
  return (
    <>
      <Card padding="none">
        <Skeleton height={190} radius="none" />
        <Column gap="md" style={styles.body}>
          <Skeleton width="60%" height={18} />
          <Skeleton width="45%" height={12} />
          <Skeleton />
          <Skeleton />
          <Skeleton height={28} />
        </Column>
      </Card>
      <Card gap="lg">
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton width={34} height={34} radius="pill" />
            <Skeleton width="55%" />
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg },
});
