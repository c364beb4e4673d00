import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { getCurrentPrice } from '../../services/auctionPrice';
import type { AuctionDetail } from '../../services/generatedApi';
import { selectToasts } from '../../store/ui/toastsSlice';
import { formatRupees } from '../../utils/format/formatNumber';
import { NOTIFICATION_APPEARANCE } from '../common/notificationAppearance';
import { Banner } from '../ui/Banner';

interface OutbidBannersProps {
  auction: AuctionDetail;
  /** True while the sheet shows the result of a bid, which reports an outbid itself. */
  isResultVisible: boolean;
}

/** Reports an outbid that arrives while the sheet is open, since a Modal covers toasts. */
export function OutbidBanners({
  auction,
  isResultVisible,
}: OutbidBannersProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'outcomes.outbid' });
  const [wasLeading] = useState(auction.myBidStatus === 'leading');
  const hasLostLead = wasLeading && auction.myBidStatus === 'outbid';
  const otherOutbid = useAppSelector(selectToasts)
    .flatMap(toast => ('notification' in toast ? toast.notification : []))
    .find(
      ({ kind, auctionId }) => kind === 'outbid' && auctionId !== auction.id,
    );

  return (
    <>
      {otherOutbid && (
        <Banner
          title={otherOutbid.title}
          message={otherOutbid.message}
          {...NOTIFICATION_APPEARANCE.outbid}
        />
      )}
      {hasLostLead && !isResultVisible && (
        <Banner
          title={t('title')}
          message={t('message', {
            price: formatRupees(getCurrentPrice(auction)),
          })}
          {...NOTIFICATION_APPEARANCE.outbid}
        />
      )}
    </>
  );
}
