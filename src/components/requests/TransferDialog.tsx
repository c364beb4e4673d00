import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '../../services/api';
import type { BankTransferItem } from '../../services/generatedApi';
import { formatRupees, RUPEE_SIGN } from '../../utils/format/formatNumber';
import { createAmountSchema } from '../../utils/schemas/amountSchema';
import { utrSchema } from '../../utils/schemas/utrSchema';
import { FormDialog } from '../queues/FormDialog';
import { ReasonDialog } from '../queues/ReasonDialog';
import type {
  DialogControlProps,
  QueueDialogProps,
} from '../queues/useQueueDialog';
import { FormTextField } from '../ui/FormTextField';
import { UtrField } from './UtrField';

export type TransferAction = 'confirm' | 'decline';

const confirmationSchema = z.object({
  utr: utrSchema,
  amount: createAmountSchema(),
});

interface ActionDialogProps extends DialogControlProps {
  transfer: BankTransferItem;
}

export function TransferDialog({
  item,
  action,
  ...controlProps
}: QueueDialogProps<BankTransferItem, TransferAction>): ReactElement {
  return action === 'confirm' ? (
    <ConfirmTransferDialog transfer={item} {...controlProps} />
  ) : (
    <DeclineTransferDialog transfer={item} {...controlProps} />
  );
}

function ConfirmTransferDialog({
  transfer,
  ...controlProps
}: ActionDialogProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'transfers.confirm' });
  const [confirmTransfer] = api.useConfirmBankTransferMutation();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    // Both values must come from the bank statement, never from the partner's claim.
    defaultValues: { utr: '', amount: '' },
  });

  return (
    <FormDialog
      {...controlProps}
      icon="bank-transfer-in"
      title={t('title')}
      message={t('message', {
        name: transfer.partner.businessName,
        reference: transfer.paymentReference,
      })}
      confirmLabel={t('confirm')}
      successTitle={t('success', { amount: formatRupees(transfer.amount) })}
      form={form}
      sendValues={bankTransferConfirmation =>
        confirmTransfer({
          topUpId: transfer.id,
          bankTransferConfirmation,
        }).unwrap()
      }
    >
      <UtrField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t('amount')}
        prefix={RUPEE_SIGN}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
      />
    </FormDialog>
  );
}

function DeclineTransferDialog({
  transfer,
  ...controlProps
}: ActionDialogProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'transfers.decline' });
  const [declineTransfer] = api.useDeclineBankTransferMutation();

  return (
    <ReasonDialog
      {...controlProps}
      title={t('title')}
      message={t('message', { name: transfer.partner.businessName })}
      placeholder={t('placeholder')}
      confirmLabel={t('confirm')}
      successTitle={t('success')}
      sendReason={reasonRequest =>
        declineTransfer({ topUpId: transfer.id, reasonRequest }).unwrap()
      }
    />
  );
}
