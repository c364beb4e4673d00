import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { AuctionRowHeader } from '../auctions/AuctionRowHeader';
import { CountdownBadge } from '../auctions/CountdownBadge';
import { SaleStatusBadge } from '../common/SaleStatusBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { ListingActions } from './ListingActions';
import { WinnerPanel } from './WinnerPanel';

interface ListingCardProps {
  listing: Listing;
  onCancel: (listing: Listing) => void;
}

function ListingCardContent({
  listing,
  onCancel,
}: ListingCardProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const priceText =
    listing.highestBid === null
      ? t('card.basePrice', { amount: formatRupees(listing.basePrice) })
      : t('card.bids', {
          amount: formatRupees(listing.highestBid),
          count: listing.bidCount,
        });

  function renderBadge(): ReactElement {
    if (listing.saleStatus !== null) {
      return <SaleStatusBadge status={listing.saleStatus} />;
    }
    const isUnsold = listing.status === 'closed' && listing.bidCount === 0;
    return isUnsold ? (
      <Badge label={t('card.unsold')} />
    ) : (
      <CountdownBadge auction={listing} />
    );
  }

  return (
    <Card padding="md" gap="md">
      <PressableScale
        onPress={() =>
          navigation.navigate('AuctionDetail', { auctionId: listing.id })
        }
      >
        <AuctionRowHeader
          vehicle={listing.vehicle}
          description={priceText}
          badge={renderBadge()}
        />
      </PressableScale>
      {listing.winner && <WinnerPanel winner={listing.winner} />}
      {listing.cancellationReason !== null && (
        <Text variant="small" tone="muted">
          {t('card.reason', { reason: listing.cancellationReason })}
        </Text>
      )}
      <ListingActions listing={listing} onCancel={() => onCancel(listing)} />
    </Card>
  );
}

export const ListingCard = memo(ListingCardContent);
