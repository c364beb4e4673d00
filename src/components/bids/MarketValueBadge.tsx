import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

interface MarketValueBadgeProps {
  amount: number;
  marketValue: number;
}

export function MarketValueBadge({
  amount,
  marketValue,
}: MarketValueBadgeProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'confirm' });
  const percent = Math.round(
    (Math.abs(amount - marketValue) * 100) / marketValue,
  );

  if (percent === 0) {
    return <Badge icon="approximately-equal" label={t('atMarket')} />;
  }
  return amount < marketValue ? (
    <Badge
      tone="positive"
      icon="trending-down"
      label={t('belowMarket', { percent })}
    />
  ) : (
    <Badge
      tone="caution"
      icon="trending-up"
      label={t('aboveMarket', { percent })}
    />
  );
}
