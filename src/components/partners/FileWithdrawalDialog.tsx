import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { api } from '../../services/api';
import type { BankAccount, PartnerContact } from '../../services/generatedApi';
import {
  bankAccountSchema,
  EMPTY_BANK_ACCOUNT,
} from '../../utils/schemas/bankAccountSchema';
import { FormDialog } from '../queues/FormDialog';
import type { DialogControlProps } from '../queues/useQueueDialog';
import { BankAccountFields } from '../withdrawal/BankAccountFields';

interface FileWithdrawalDialogProps extends DialogControlProps {
  partner: PartnerContact;
}

export function FileWithdrawalDialog({
  partner,
  ...controlProps
}: FileWithdrawalDialogProps): ReactElement {
  const { t } = useTranslation('operator', { keyPrefix: 'fileWithdrawal' });
  const [fileWithdrawal] = api.useFilePartnerWithdrawalMutation();
  const { getKey, resetKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: EMPTY_BANK_ACCOUNT,
  });

  async function sendWithdrawal(account: BankAccount): Promise<void> {
    await fileWithdrawal({
      partnerId: partner.id,
      fullWithdrawalRequest: { ...account, idempotencyKey: getKey(account) },
    }).unwrap();
    resetKey();
  }

  return (
    <FormDialog
      {...controlProps}
      icon="bank-transfer-out"
      title={t('title')}
      message={t('message', { name: partner.businessName })}
      confirmLabel={t('confirm')}
      successTitle={t('success')}
      form={form}
      sendValues={sendWithdrawal}
    >
      <BankAccountFields onSubmitEditing={() => Keyboard.dismiss()} />
    </FormDialog>
  );
}
