import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CAROUSEL_ASPECT_RATIO } from '../media/MediaCarousel';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { AuctionDetailBody } from './AuctionDetailLayout';

const SPEC_TILE_KEYS = ['year', 'kilometres', 'fuel'];

export function AuctionDetailSkeleton(): ReactElement {
  const { width } = useWindowDimensions();

  return (
    <Column>
      <Skeleton height={width / CAROUSEL_ASPECT_RATIO} radius="none" />
      <AuctionDetailBody>
        <Column gap="sm">
          <Skeleton width="70%" height={24} />
          <Skeleton width="85%" height={14} />
        </Column>
        <Skeleton height={190} radius="card" />
        <Row gap="sm">
          {SPEC_TILE_KEYS.map(key => (
            <Column key={key} flex={1}>
              <Skeleton height={80} radius="field" />
            </Column>
          ))}
        </Row>
      </AuctionDetailBody>
    </Column>
  );
}
