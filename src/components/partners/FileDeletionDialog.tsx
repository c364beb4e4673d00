import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import type { PartnerContact } from '../../services/generatedApi';
import { FormDialog } from '../queues/FormDialog';
import type { DialogControlProps } from '../queues/useQueueDialog';

interface FileDeletionDialogProps extends DialogControlProps {
  partner: PartnerContact;
}

export function FileDeletionDialog({
  partner,
  ...controlProps
}: FileDeletionDialogProps): ReactElement {
  const { t } = useTranslation('operator', { keyPrefix: 'fileDeletion' });
  const [fileDeletion] = api.useFilePartnerDeletionMutation();
  const emptyForm = useForm();

  return (
    <FormDialog
      {...controlProps}
      isDestructive
      icon="delete-outline"
      title={t('title')}
      message={t('message', { name: partner.businessName })}
      confirmLabel={t('confirm')}
      successTitle={t('success')}
      form={emptyForm}
      sendValues={() => fileDeletion({ partnerId: partner.id }).unwrap()}
    />
  );
}
