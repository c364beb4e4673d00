import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { useOpenLiveAuctions } from '../../hooks/useOpenLiveAuctions';
import type { AuctionDetail } from '../../services/generatedApi';
import type { BidMode } from '../bids/bidOffer';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { IconRow } from '../ui/IconRow';
import { getViewerPhase } from './auctionResult';
import { BiddingBar } from './BiddingBar';
import { UpcomingBar } from './UpcomingBar';

interface AuctionActionBarProps {
  auction: AuctionDetail;
  onBid: (mode: BidMode) => void;
}

export function AuctionActionBar({
  auction,
  onBid,
}: AuctionActionBarProps): ReactElement {
  const phase = useServerTimeSelector(nowMs => getViewerPhase(auction, nowMs));

  switch (phase) {
    case 'upcoming':
      return <UpcomingBar startAt={auction.startAt} />;
    case 'live':
    case 'closing':
      return (
        <BiddingBar
          auction={auction}
          isUrgent={phase === 'closing'}
          onBid={onBid}
        />
      );
    case 'opening':
    case 'confirming':
      return <PendingStatusBar phase={phase} />;
    case 'closed':
    case 'cancelled':
      return <EndedBar auction={auction} />;
  }
}

function PendingStatusBar({
  phase,
}: {
  phase: 'opening' | 'confirming';
}): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'pending' });

  return (
    <BottomBar>
      <IconRow
        icon="timer-sand"
        iconSize="large"
        tone={phase === 'opening' ? 'brand' : 'caution'}
        title={t(`${phase}.title`)}
        description={t(`${phase}.message`)}
      />
    </BottomBar>
  );
}

function EndedBar({ auction }: { auction: AuctionDetail }): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const openLiveAuctions = useOpenLiveAuctions();

  return (
    <BottomBar>
      {auction.myBidStatus === 'won' ? (
        <Button
          icon="receipt-text-outline"
          label={t('viewSale')}
          onPress={() =>
            navigation.navigate(
              'Sale',
              { auctionId: auction.id },
              { pop: true },
            )
          }
        />
      ) : (
        <Button
          variant="tinted"
          label={t('browse')}
          onPress={openLiveAuctions}
        />
      )}
    </BottomBar>
  );
}
