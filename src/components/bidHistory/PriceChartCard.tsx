import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { BidHistoryItem } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format/formatDate';
import { LabeledAmount } from '../common/LabeledAmount';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { PriceChart } from './PriceChart';

interface PriceChartCardProps {
  /** Newest first. */
  bids: BidHistoryItem[];
}

export function PriceChartCard({
  bids,
}: PriceChartCardProps): ReactElement | null {
  const getServerTime = useGetServerTime();
  const [newestBid, ...olderBids] = bids;
  const oldestBid = olderBids.at(-1);

  if (!newestBid || !oldestBid) {
    return null;
  }
  return (
    <Card gap="sm" style={styles.card}>
      <PriceChart bids={bids} height={112} />
      <Row gap="sm">
        <LabeledAmount
          label={formatDateTime(oldestBid.placedAt, getServerTime())}
          amount={oldestBid.amount}
        />
        <LabeledAmount
          label={formatDateTime(newestBid.placedAt, getServerTime())}
          amount={newestBid.amount}
          align="right"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
