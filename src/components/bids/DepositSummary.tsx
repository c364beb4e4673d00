import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { DetailRow } from '../ui/DetailRow';
import { SummaryPanel } from '../ui/SummaryPanel';
import { calculateDeposit } from './bidOffer';

interface DepositSummaryProps {
  auction: AuctionDetail;
  amount: number;
}

export function DepositSummary({
  auction: { depositRule, myHeldDeposit },
  amount,
}: DepositSummaryProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'funds' });
  const { data: wallet, isError } = api.useGetWalletQuery();
  const deposit = calculateDeposit(amount, depositRule);
  const hasShortfall =
    wallet !== undefined && deposit > wallet.available + myHeldDeposit;
  const balancePlaceholder = t(isError ? 'balanceFailed' : 'balanceLoading');

  return (
    <SummaryPanel>
      <DetailRow label={t('depositToHold')} value={formatRupees(deposit)} />
      {myHeldDeposit > 0 && (
        <DetailRow
          label={t('alreadyHeld')}
          value={formatRupees(myHeldDeposit)}
        />
      )}
      <DetailRow
        label={t('available')}
        value={wallet ? formatRupees(wallet.available) : balancePlaceholder}
        valueTone={hasShortfall ? 'negative' : 'neutral'}
      />
    </SummaryPanel>
  );
}
