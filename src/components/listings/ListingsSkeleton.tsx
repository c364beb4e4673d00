import type { ReactElement } from 'react';

import { sizes } from '../../theme/tokens';
import { AuctionRowHeaderSkeleton } from '../auctions/AuctionRowHeaderSkeleton';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

const SKELETON_COUNT = 3;

export function ListingsSkeleton(): ReactElement[] {
  return Array.from({ length: SKELETON_COUNT }, (_, index) => (
    <Card key={index} padding="md" gap="md">
      <AuctionRowHeaderSkeleton />
      <Skeleton height={sizes.touchTarget} radius="thumbnail" />
    </Card>
  ));
}
