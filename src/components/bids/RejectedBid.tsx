import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResponseError } from '../../services/apiError';
import type { AuctionDetail, ErrorCode } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { Banner } from '../ui/Banner';
import { DetailRow } from '../ui/DetailRow';
import { SummaryPanel } from '../ui/SummaryPanel';

const BID_ERROR_APPEARANCE = {
  too_low: { icon: 'arrow-down-bold', tone: 'negative' },
  outbid: { icon: 'trending-up', tone: 'negative' },
  insufficient_balance: { icon: 'wallet-outline', tone: 'caution' },
  closed: { icon: 'flag-checkered', tone: 'caution' },
  already_leading: { icon: 'arrow-up-bold', tone: 'positive' },
  not_verified: { icon: 'shield-alert-outline', tone: 'negative' },
} as const;

interface RejectedBidProps {
  auction: AuctionDetail;
  error: ResponseError;
}

export function RejectedBid({
  auction: { myHeldDeposit },
  error: { code, message, details },
}: RejectedBidProps): ReactElement {
  const { t } = useTranslation('bidding');
  // details.available includes the deposit that this auction already holds.
  const { deposit = null, available = null } = details;

  if (!isBidErrorCode(code)) {
    return <Banner tone="negative" message={message} />;
  }
  return (
    <>
      <Banner
        title={t(`result.rejected.${code}`)}
        message={message}
        {...BID_ERROR_APPEARANCE[code]}
      />
      {deposit !== null && available !== null && (
        <SummaryPanel>
          <DetailRow
            label={t('funds.depositNeeded')}
            value={formatRupees(deposit)}
          />
          {myHeldDeposit > 0 && (
            <DetailRow
              label={t('funds.alreadyHeld')}
              value={formatRupees(myHeldDeposit)}
            />
          )}
          <DetailRow
            label={t('funds.available')}
            value={formatRupees(available - myHeldDeposit)}
          />
        </SummaryPanel>
      )}
    </>
  );
}

function isBidErrorCode(
  code: ErrorCode,
): code is keyof typeof BID_ERROR_APPEARANCE {
  return code in BID_ERROR_APPEARANCE;
}
