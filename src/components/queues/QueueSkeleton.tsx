import type { ReactElement } from 'react';

import { sizes } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const CARD_COUNT = 2;

export function QueueSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} padding="md" gap="md">
      <Row gap="md">
        <Skeleton width={44} height={44} radius="pill" />
        <Column flex={1} gap="sm">
          <Skeleton width="70%" />
          <Skeleton width="45%" height={12} />
        </Column>
      </Row>
      <Skeleton height={104} radius="field" />
      <Skeleton height={sizes.touchTarget} radius="thumbnail" />
    </Card>
  ));
}
