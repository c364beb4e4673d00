import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import type { BidMode } from '../bids/bidOffer';
import { OfflineNote } from '../common/OfflineNote';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { CountdownLabel } from './CountdownLabel';

interface BidButtonProps {
  auction: AuctionDetail;
  onBid: (mode: BidMode) => void;
}

interface BiddingBarProps extends BidButtonProps {
  isUrgent: boolean;
}

export function BiddingBar({
  auction,
  isUrgent,
  onBid,
}: BiddingBarProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'actions' });
  const canBid = useCurrentPartner().role === 'partner';

  return (
    <BottomBar>
      {canBid && <OfflineNote action="bid" />}
      {auction.isEndFinal && (
        <Text variant="captionStrong" tone="negative" align="center">
          {t('finalEnd')}
        </Text>
      )}
      <Row gap="lg">
        <CountdownLabel
          label={t('closesIn')}
          targetTime={auction.endAt}
          isUrgent={isUrgent}
        />
        <Column flex={1}>
          {canBid ? (
            <BidButton auction={auction} onBid={onBid} />
          ) : (
            <Text tone="muted" align="right">
              {t('operator')}
            </Text>
          )}
        </Column>
      </Row>
    </BottomBar>
  );
}

function BidButton({ auction, onBid }: BidButtonProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'actions' });
  const isOffline = useIsOffline();

  if (auction.myBidStatus === 'leading') {
    return (
      <Button
        variant="tinted"
        icon="autorenew"
        label={t(
          auction.myMaximumAmount === null ? 'setProxyBid' : 'editProxyBid',
        )}
        disabled={isOffline}
        onPress={() => onBid('proxy')}
      />
    );
  }
  return (
    <Button
      icon="gavel"
      label={t('bid', { amount: formatRupees(auction.minimumBid) })}
      disabled={isOffline}
      onPress={() => onBid('single')}
    />
  );
}
