import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AuctionActionBar } from '../../components/auctionDetail/AuctionActionBar';
import { AuctionDetailHeader } from '../../components/auctionDetail/AuctionDetailHeader';
import { AuctionDetailLayout } from '../../components/auctionDetail/AuctionDetailLayout';
import { AuctionDetailSkeleton } from '../../components/auctionDetail/AuctionDetailSkeleton';
import { AuctionResultBanner } from '../../components/auctionDetail/AuctionResultBanner';
import { PriceCard } from '../../components/auctionDetail/PriceCard';
import { SoldPricesCard } from '../../components/auctionDetail/SoldPricesCard';
import { SpecGrid } from '../../components/auctionDetail/SpecGrid';
import { useAuctionDetailQuery } from '../../components/auctionDetail/useAuctionDetailQuery';
import { VehicleHeading } from '../../components/auctionDetail/VehicleHeading';
import { BidHistoryCard } from '../../components/bidHistory/BidHistoryCard';
import type { BidMode } from '../../components/bids/bidOffer';
import { PlaceBidSheet } from '../../components/bids/PlaceBidSheet';
import { ProxyBidPanel } from '../../components/bids/ProxyBidPanel';
import { QueryView } from '../../components/common/QueryView';
import { StaleMarker } from '../../components/common/StaleMarker';
import { ConditionCard } from '../../components/inspection/ConditionCard';
import { DocumentsCard } from '../../components/inspection/DocumentsCard';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

export function AuctionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'AuctionDetail'>): ReactElement {
  const { auctionId, bidMode = null } = route.params;
  const query = useAuctionDetailQuery(auctionId);

  function setBidMode(mode: BidMode | undefined): void {
    navigation.setParams({ bidMode: mode });
  }

  return (
    <Screen hasTopInset={false}>
      {!query.currentData && <AuctionDetailHeader />}
      <QueryView
        query={query}
        skeleton={<AuctionDetailSkeleton />}
        hasStaleMarker={false}
      >
        {auction => (
          <>
            <AuctionDetailLayout auction={auction} onRefresh={query.refetch}>
              <VehicleHeading auction={auction} />
              <AuctionResultBanner auction={auction} />
              <PriceCard auction={auction} />
              <ProxyBidPanel
                auction={auction}
                onChange={() => setBidMode('proxy')}
              />
              <SpecGrid vehicle={auction.vehicle} />
              <ConditionCard auction={auction} />
              <DocumentsCard auction={auction} />
              {auction.bidCount > 0 && <BidHistoryCard auction={auction} />}
              <SoldPricesCard auction={auction} />
            </AuctionDetailLayout>
            <StaleMarker query={query} style={styles.staleMarker} />
            <AuctionActionBar auction={auction} onBid={setBidMode} />
            <PlaceBidSheet
              auction={auction}
              mode={bidMode}
              onClose={() => setBidMode(undefined)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  staleMarker: { paddingVertical: spacing.xs },
});
