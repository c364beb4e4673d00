import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { CARD_PHOTO_ASPECT_RATIO } from './AuctionCardPhoto';

export function AuctionCardSkeleton(): ReactElement {
  return (
    <Card padding="none">
      <Skeleton height="auto" radius="none" style={styles.photo} />
      <Column gap="md" style={styles.body}>
        <Column gap="sm">
          <Skeleton width="65%" />
          <Skeleton width="45%" height={12} />
        </Column>
        <Divider />
        <Row justify="space-between">
          <Skeleton width="35%" height={40} />
          <Skeleton width="28%" height={32} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  body: { padding: spacing.lg },
});
