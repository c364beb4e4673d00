import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const CARD_COUNT = 5;

export function NotificationsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="30%" height={20} style={styles.summary} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <CardSkeleton key={index} />
      ))}
    </>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <Card padding="md">
      <Row gap="md" align="flex-start">
        <Skeleton width={40} height={40} radius="pill" />
        <Column flex={1} gap="sm">
          <Skeleton width="80%" />
          <Skeleton height={12} />
          <Skeleton width="55%" height={12} />
          <Skeleton width="22%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.md },
});
