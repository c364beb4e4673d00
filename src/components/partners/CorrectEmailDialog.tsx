import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '../../services/api';
import type { PartnerContact } from '../../services/generatedApi';
import { emailSchema } from '../../utils/schemas/emailSchema';
import { EmailField } from '../auth/EmailField';
import { FormDialog } from '../queues/FormDialog';
import type { DialogControlProps } from '../queues/useQueueDialog';

interface CorrectEmailDialogProps extends DialogControlProps {
  partner: PartnerContact;
}

export function CorrectEmailDialog({
  partner,
  ...controlProps
}: CorrectEmailDialogProps): ReactElement {
  const { t } = useTranslation('operator', { keyPrefix: 'correctEmail' });
  const [correctEmail] = api.useCorrectPartnerEmailMutation();
  const schema = z.object({
    email: emailSchema.refine(email => email !== partner.email, t('unchanged')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    values: { email: partner.email },
  });

  return (
    <FormDialog
      {...controlProps}
      icon="email-edit-outline"
      title={t('title')}
      message={t('message', { name: partner.fullName })}
      confirmLabel={t('confirm')}
      successTitle={t('success')}
      form={form}
      sendValues={({ email }) =>
        correctEmail({
          partnerId: partner.id,
          emailCorrectionRequest: { email, previousEmail: partner.email },
        }).unwrap()
      }
    >
      <EmailField control={form.control} name="email" autoComplete="off" />
    </FormDialog>
  );
}
