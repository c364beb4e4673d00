import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionItem } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { Banner } from '../ui/Banner';

interface PendingWithdrawalBannerProps {
  transactions: TransactionItem[];
}

/** Warns against repeating a request whose response was lost. */
export function PendingWithdrawalBanner({
  transactions,
}: PendingWithdrawalBannerProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const pendingAmount = transactions
    .filter(({ type, status }) => type === 'withdrawal' && status === 'pending')
    .reduce((sum, { amount }) => sum + amount, 0);

  if (pendingAmount === 0) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      icon="clock-outline"
      message={t('withdraw.pendingNotice', {
        amount: formatRupees(pendingAmount),
      })}
    />
  );
}
