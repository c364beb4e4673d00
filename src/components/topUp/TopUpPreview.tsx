import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import type { DepositRule } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { QueryView } from '../common/QueryView';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Skeleton } from '../ui/Skeleton';
import { calculateBidLimit } from './topUpRules';

interface TopUpPreviewProps {
  /** Null while the typed amount is invalid. */
  amount: number | null;
}

export function TopUpPreview({ amount }: TopUpPreviewProps): ReactElement {
  const { t } = useTranslation('wallet');
  const walletQuery = api.useGetWalletQuery();

  return (
    <QueryView
      query={walletQuery}
      isCompact
      skeleton={<Skeleton height={82} radius="card" />}
    >
      {({ available, depositRule }) => (
        <>
          <Card gap="sm">
            <DetailRow
              label={t('addFunds.availableNow')}
              value={formatRupees(available)}
            />
            <DetailRow
              label={t('addFunds.availableAfter')}
              value={amount === null ? '–' : formatRupees(available + amount)}
            />
          </Card>
          {amount !== null && (
            <BidLimitBanner
              balance={available + amount}
              depositRule={depositRule}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

interface BidLimitBannerProps {
  balance: number;
  depositRule: DepositRule;
}

function BidLimitBanner({
  balance,
  depositRule,
}: BidLimitBannerProps): ReactElement {
  const { t } = useTranslation('wallet');
  const bidLimit = calculateBidLimit(balance, depositRule);

  return (
    <Banner
      tone="brand"
      message={
        bidLimit === null
          ? t('addFunds.belowMinimumDeposit', {
              amount: formatRupees(depositRule.minimum),
            })
          : t('addFunds.bidLimit', { amount: formatRupees(bidLimit) })
      }
    />
  );
}
