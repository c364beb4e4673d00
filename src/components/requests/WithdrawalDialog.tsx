import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '../../services/api';
import type { WithdrawalItem } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { utrSchema } from '../../utils/schemas/utrSchema';
import { FormDialog } from '../queues/FormDialog';
import { ReasonDialog } from '../queues/ReasonDialog';
import type {
  DialogControlProps,
  QueueDialogProps,
} from '../queues/useQueueDialog';
import { UtrField } from './UtrField';

export type WithdrawalAction = 'complete' | 'decline';

const completionSchema = z.object({ utr: utrSchema });

interface ActionDialogProps extends DialogControlProps {
  withdrawal: WithdrawalItem;
}

export function WithdrawalDialog({
  item,
  action,
  ...controlProps
}: QueueDialogProps<WithdrawalItem, WithdrawalAction>): ReactElement {
  return action === 'complete' ? (
    <CompleteWithdrawalDialog withdrawal={item} {...controlProps} />
  ) : (
    <DeclineWithdrawalDialog withdrawal={item} {...controlProps} />
  );
}

function CompleteWithdrawalDialog({
  withdrawal,
  ...controlProps
}: ActionDialogProps): ReactElement {
  const { t } = useTranslation('requests', {
    keyPrefix: 'withdrawals.complete',
  });
  const [completeWithdrawal] = api.useCompleteWithdrawalMutation();
  const form = useForm({
    resolver: zodResolver(completionSchema),
    defaultValues: { utr: '' },
  });

  return (
    <FormDialog
      {...controlProps}
      icon="bank-transfer-out"
      title={t('title', { amount: formatRupees(withdrawal.amount) })}
      message={t('message', {
        holder: withdrawal.accountHolder,
        accountNumber: withdrawal.accountNumber,
      })}
      confirmLabel={t('confirm')}
      successTitle={t('success')}
      form={form}
      sendValues={withdrawalCompletion =>
        completeWithdrawal({
          withdrawalId: withdrawal.id,
          withdrawalCompletion,
        }).unwrap()
      }
    >
      <UtrField />
    </FormDialog>
  );
}

function DeclineWithdrawalDialog({
  withdrawal,
  ...controlProps
}: ActionDialogProps): ReactElement {
  const { t } = useTranslation('requests', {
    keyPrefix: 'withdrawals.decline',
  });
  const [declineWithdrawal] = api.useDeclineWithdrawalMutation();

  return (
    <ReasonDialog
      {...controlProps}
      title={t('title')}
      message={t('message', {
        amount: formatRupees(withdrawal.amount),
        name: withdrawal.partner.businessName,
      })}
      placeholder={t('placeholder')}
      confirmLabel={t('confirm')}
      successTitle={t('success')}
      sendReason={reasonRequest =>
        declineWithdrawal({
          withdrawalId: withdrawal.id,
          reasonRequest,
        }).unwrap()
      }
    />
  );
}
