import type { ReactElement } from 'react';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { AuctionSummary } from '../../services/generatedApi';
import { formatDay } from '../../utils/format/formatDate';
import { BidStatusBadge } from '../auctions/BidStatusBadge';
import { CountdownBadge } from '../auctions/CountdownBadge';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface MyBidStatusProps {
  auction: AuctionSummary;
}

/** The countdown of an open auction, or the result and day of a finished one. */
export function MyBidStatus({ auction }: MyBidStatusProps): ReactElement {
  const getServerTime = useGetServerTime();

  if (auction.closedAt === null) {
    return <CountdownBadge auction={auction} />;
  }
  return (
    <Row gap="sm" flex={1} wrap>
      <BidStatusBadge status={auction.myBidStatus} />
      <Text variant="caption" tone="muted">
        {formatDay(auction.closedAt, getServerTime())}
      </Text>
    </Row>
  );
}
