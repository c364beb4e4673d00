import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BankTransferItem } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { AgeBadge } from '../queues/AgeBadge';
import { QueueCard } from '../queues/QueueCard';
import { Badge } from '../ui/Badge';
import type { ButtonProps } from '../ui/Button';
import { DetailRow } from '../ui/DetailRow';
import { RequestPanel } from './RequestPanel';
import type { TransferAction } from './TransferDialog';

interface TransferCardProps {
  transfer: BankTransferItem;
  onAction: (action: TransferAction, transfer: BankTransferItem) => void;
}

export function TransferCard({
  transfer,
  onAction,
}: TransferCardProps): ReactElement {
  const { t } = useTranslation('requests');
  const declineButton: ButtonProps = {
    label: t('decline'),
    variant: 'secondary',
    onPress: () => onAction('decline', transfer),
  };
  const confirmButton: ButtonProps = {
    label: t('transfers.confirm.action'),
    onPress: () => onAction('confirm', transfer),
  };
  const cardPropsByStatus = {
    pending: {
      badge: <AgeBadge queuedAt={transfer.updatedAt} />,
      actions: [declineButton, confirmButton],
    },
    failed: {
      badge: <Badge label={t('transfers.failed')} tone="negative" />,
      // The money of an expired or declined top-up can still arrive.
      actions: [confirmButton],
    },
    success: {
      badge: <Badge label={t('transfers.credited')} tone="positive" />,
    },
  };

  return (
    <QueueCard
      partner={transfer.partner}
      {...cardPropsByStatus[transfer.status]}
    >
      <RequestPanel partner={transfer.partner}>
        <DetailRow
          label={t('transfers.amount')}
          value={formatRupees(transfer.amount)}
          isTotal
        />
        <DetailRow
          label={t('transfers.reference')}
          value={transfer.paymentReference}
          selectable
        />
        <DetailRow
          label={t('transfers.claimedUtr')}
          value={transfer.claimedUtr ?? t('transfers.notReported')}
        />
      </RequestPanel>
    </QueueCard>
  );
}
