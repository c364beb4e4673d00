import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { SaleItem } from '../../services/generatedApi';
import { formatDateTime } from '../../utils/format/formatDate';
import { formatRupees } from '../../utils/format/formatNumber';
import { SaleStatusBadge } from '../common/SaleStatusBadge';
import { QueueCard } from '../queues/QueueCard';
import { DetailRow } from '../ui/DetailRow';
import { RequestPanel } from './RequestPanel';
import {
  isCancellationStatus,
  NEXT_SALE_STATUSES,
  type NextSaleStatus,
} from './saleTransitions';

interface SaleCardProps {
  sale: SaleItem;
  onAction: (nextStatus: NextSaleStatus, sale: SaleItem) => void;
}

export function SaleCard({ sale, onAction }: SaleCardProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'sales' });
  const getServerTime = useGetServerTime();
  const { lotNumber, vehicleName } = sale.auction;

  return (
    <QueueCard
      partner={sale.partner}
      badge={<SaleStatusBadge status={sale.status} />}
      actions={NEXT_SALE_STATUSES[sale.status].map(nextStatus => ({
        label: t(`${nextStatus}.action`),
        variant: isCancellationStatus(nextStatus) ? 'secondary' : 'primary',
        onPress: () => onAction(nextStatus, sale),
      }))}
    >
      <RequestPanel partner={sale.partner}>
        <DetailRow label={t('lot', { lotNumber })} value={vehicleName} />
        <DetailRow
          label={t('wonAt')}
          value={formatDateTime(sale.createdAt, getServerTime())}
        />
        <DetailRow label={t('price')} value={formatRupees(sale.price)} />
        <DetailRow label={t('deposit')} value={formatRupees(sale.deposit)} />
        <DetailRow
          label={t(sale.status === 'paid' ? 'balancePaid' : 'balanceDue')}
          value={formatRupees(sale.balance)}
          isTotal
        />
      </RequestPanel>
    </QueueCard>
  );
}
