import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const CARD_COUNT = 3;

export function MyBidsSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} padding="md" gap="md">
      <Row gap="md">
        <Skeleton width="29%" height={72} radius="thumbnail" />
        <Column flex={1} gap="sm">
          <Skeleton width="85%" />
          <Skeleton width="65%" height={12} />
          <Skeleton width={92} height={24} radius="pill" />
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between">
        <Skeleton width="25%" height={36} />
        <Skeleton width="25%" height={36} />
        <Skeleton width="29%" height={44} radius="thumbnail" />
      </Row>
    </Card>
  ));
}
