import type { ReactElement } from 'react';

import { sizes } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';

const SKELETON_COUNT = 3;

export function ListingsSkeleton(): ReactElement[] {
  return Array.from({ length: SKELETON_COUNT }, (_, index) => (
    <Card key={index} padding="md" gap="md">
      <Row gap="md">
        <Skeleton width={96} height={72} radius="thumbnail" />
        <Column flex={1} gap="sm">
          <Skeleton width="85%" />
          <Skeleton width="55%" height={12} />
          <Skeleton width={96} height={26} radius="pill" />
        </Column>
      </Row>
      <Skeleton height={sizes.touchTarget} radius="thumbnail" />
    </Card>
  ));
}
