import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { formatRupees } from '../../utils/format/formatNumber';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { getAuctionResult, type AuctionResult } from './auctionResult';

const RESULT_APPEARANCE: Record<AuctionResult, { icon: IconName; tone: Tone }> =
  {
    won: { icon: 'trophy-outline', tone: 'positive' },
    lost: { icon: 'flag-checkered', tone: 'neutral' },
    sold: { icon: 'flag-checkered', tone: 'neutral' },
    unsold: { icon: 'tag-off-outline', tone: 'neutral' },
    cancelled: { icon: 'cancel', tone: 'caution' },
  };

interface AuctionResultBannerProps {
  auction: AuctionDetail;
}

export function AuctionResultBanner({
  auction,
}: AuctionResultBannerProps): ReactElement | null {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'result' });
  const result = getAuctionResult(auction);

  if (result === null) {
    return null;
  }
  const lines = [
    auction.cancellationReason,
    t(`${result}.message`, { amount: formatRupees(auction.myTopBid ?? 0) }),
  ];

  return (
    <Banner
      title={t(`${result}.title`)}
      message={lines.filter(Boolean).join('\n')}
      {...RESULT_APPEARANCE[result]}
    />
  );
}
