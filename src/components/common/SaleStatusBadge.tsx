import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleStatus } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';

const SALE_STATUS_TONES: Record<SaleStatus, Tone> = {
  payment_due: 'caution',
  paid: 'positive',
  collected: 'positive',
  forfeited: 'negative',
  refunded: 'neutral',
};

interface SaleStatusBadgeProps {
  status: SaleStatus;
}

export function SaleStatusBadge({
  status,
}: SaleStatusBadgeProps): ReactElement {
  const { t } = useTranslation('listing');

  return (
    <Badge
      label={t(`card.saleStatuses.${status}`)}
      tone={SALE_STATUS_TONES[status]}
    />
  );
}
