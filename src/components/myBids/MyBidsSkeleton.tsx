import type { ReactElement } from 'react';

import { AuctionRowHeaderSkeleton } from '../auctions/AuctionRowHeaderSkeleton';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const CARD_COUNT = 3;

export function MyBidsSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} padding="md" gap="md">
      <AuctionRowHeaderSkeleton />
      <Divider />
      <Row justify="space-between">
        <Skeleton width="25%" height={36} />
        <Skeleton width="25%" height={36} />
        <Skeleton width="29%" height={44} radius="thumbnail" />
      </Row>
    </Card>
  ));
}
