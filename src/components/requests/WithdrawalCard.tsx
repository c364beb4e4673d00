import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallPhone } from '../../hooks/useCallPhone';
import type { WithdrawalItem } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { formatPhone } from '../../utils/format/formatPhone';
import { AgeBadge } from '../queues/AgeBadge';
import { QueueCard } from '../queues/QueueCard';
import { Banner } from '../ui/Banner';
import { DetailRow } from '../ui/DetailRow';
import { RequestPanel } from './RequestPanel';
import type { WithdrawalAction } from './WithdrawalDialog';

interface WithdrawalCardProps {
  withdrawal: WithdrawalItem;
  onAction: (action: WithdrawalAction, withdrawal: WithdrawalItem) => void;
}

export function WithdrawalCard({
  withdrawal,
  onAction,
}: WithdrawalCardProps): ReactElement {
  const { t } = useTranslation('requests');
  const callPhone = useCallPhone();
  const { partner } = withdrawal;

  return (
    <QueueCard
      partner={partner}
      badge={<AgeBadge queuedAt={withdrawal.createdAt} />}
      actions={[
        {
          label: t('decline'),
          variant: 'secondary',
          onPress: () => onAction('decline', withdrawal),
        },
        {
          label: t('withdrawals.complete.action'),
          onPress: () => onAction('complete', withdrawal),
        },
      ]}
    >
      <RequestPanel partner={partner}>
        <DetailRow
          label={t('withdrawals.amount')}
          value={formatRupees(withdrawal.amount)}
          isTotal
        />
        <DetailRow
          label={t('withdrawals.holder')}
          value={withdrawal.accountHolder}
          selectable
        />
        <DetailRow
          label={t('withdrawals.accountNumber')}
          value={withdrawal.accountNumber}
          selectable
        />
        <DetailRow
          label={t('withdrawals.ifsc')}
          value={withdrawal.ifsc}
          selectable
        />
      </RequestPanel>
      {withdrawal.isFirstPayment && !partner.isErased && (
        <Banner
          tone="caution"
          icon="shield-alert-outline"
          title={t('withdrawals.firstPayment.title')}
          message={t('withdrawals.firstPayment.message')}
          actions={[
            {
              label: t('withdrawals.firstPayment.action', {
                phone: formatPhone(partner.phone),
              }),
              onPress: () => callPhone(partner.phone),
            },
          ]}
        />
      )}
    </QueueCard>
  );
}
