import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '../../services/api';
import type { SaleItem } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { optionalUtrSchema } from '../../utils/schemas/utrSchema';
import { FormDialog } from '../queues/FormDialog';
import type { QueueDialogProps } from '../queues/useQueueDialog';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { isCancellationStatus, type NextSaleStatus } from './saleTransitions';
import { UtrField } from './UtrField';

const STATUS_ICONS: Record<NextSaleStatus, IconName> = {
  paid: 'cash-check',
  collected: 'key-outline',
  forfeited: 'alert-outline',
  refunded: 'cash-refund',
};

const paymentSchema = z.object({ utr: optionalUtrSchema });

export function SaleDialog({
  item: sale,
  action: status,
  ...controlProps
}: QueueDialogProps<SaleItem, NextSaleStatus>): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'sales' });
  const [setSaleStatus] = api.useSetSaleStatusMutation();
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: { utr: '' },
  });
  const balance = formatRupees(sale.balance);

  return (
    <FormDialog
      {...controlProps}
      icon={STATUS_ICONS[status]}
      isDestructive={isCancellationStatus(status)}
      title={t(`${status}.title`)}
      message={t(`${status}.message`, {
        name: sale.partner.businessName,
        vehicle: sale.auction.vehicleName,
        deposit: formatRupees(sale.deposit),
        balance,
      })}
      confirmLabel={t(`${status}.confirm`)}
      successTitle={t(`${status}.success`)}
      form={form}
      sendValues={({ utr }) =>
        setSaleStatus({
          auctionId: sale.auctionId,
          saleStatusRequest: { status, previousStatus: sale.status, utr },
        }).unwrap()
      }
    >
      {status === 'paid' && <UtrField isOptional />}
      {status === 'refunded' && sale.status === 'paid' && sale.balance > 0 && (
        <Banner
          tone="caution"
          message={t('refunded.balanceNote', { balance })}
        />
      )}
    </FormDialog>
  );
}
