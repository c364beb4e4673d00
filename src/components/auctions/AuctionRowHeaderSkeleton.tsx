import type { ReactElement } from 'react';

import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

export function AuctionRowHeaderSkeleton(): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width="29%" height={72} radius="thumbnail" />
      <Column flex={1} gap="sm">
        <Skeleton width="85%" />
        <Skeleton width="65%" height={12} />
        <Skeleton width={92} height={24} radius="pill" />
      </Column>
    </Row>
  );
}
