import type { ReactElement } from 'react';

import { sizes } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';

const FIELD_COUNT = 4;

export function ListingFormSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <Skeleton height={6} radius="pill" />
      <Skeleton width="45%" height={28} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="25%" height={14} />
          <Skeleton height={sizes.control} radius="field" />
        </Column>
      ))}
    </Column>
  );
}
