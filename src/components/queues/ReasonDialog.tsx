import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAXIMUM_NOTE_LENGTH } from '../../config/textLimits';
import { i18n } from '../../locales/i18n';
import type { ReasonRequest } from '../../services/generatedApi';
import { FormTextField } from '../ui/FormTextField';
import { FormDialog, type DialogTextProps } from './FormDialog';
import type { DialogControlProps } from './useQueueDialog';

const reasonSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('operator:reason.required') }),
});

interface ReasonDialogProps extends DialogControlProps, DialogTextProps {
  placeholder: string;
  sendReason: (reasonRequest: ReasonRequest) => Promise<unknown>;
}

/** Confirms a rejection, a suspension or a decline, with a reason for the partner. */
export function ReasonDialog({
  placeholder,
  sendReason,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation('operator');
  const form = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });

  return (
    <FormDialog
      {...dialogProps}
      isDestructive
      form={form}
      sendValues={sendReason}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        placeholder={placeholder}
        maxLength={MAXIMUM_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </FormDialog>
  );
}
