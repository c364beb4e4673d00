import { useState, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useAppDispatch } from '../../hooks/useStore';
import { getErrorMessage, getResponseError } from '../../services/apiError';
import { toastShown } from '../../store/ui/toastsSlice';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { IconName } from '../ui/Icon';
import type { DialogControlProps } from './useQueueDialog';

export interface DialogTextProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The title of the toast that follows a successful request. */
  successTitle: string;
}

interface FormDialogProps<Values extends FieldValues, Output>
  extends DialogControlProps, DialogTextProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** Must reject when the request fails. */
  sendValues: (values: Output) => Promise<unknown>;
  icon?: IconName;
  isDestructive?: boolean;
  children?: ReactNode;
}

/** Validates and sends form, and stays open with the input after an error. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  sendValues,
  successTitle,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['operator', 'common']);
  const dispatch = useAppDispatch();
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async values => {
      await sendValues(values);
      dispatch(toastShown({ tone: 'positive', title: successTitle }));
      onClose();
      form.reset();
    },
  );
  // A reopened dialog keeps its input, but not the error of an earlier attempt.
  const [dismissedError, setDismissedError] = useState<unknown>();
  const error = submitError === dismissedError ? undefined : submitError;
  const isConflict = getResponseError(error)?.code === 'conflict';

  function cancelDialog(): void {
    setDismissedError(submitError);
    onClose();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      cancelLabel={t(
        isConflict ? 'common:actions.close' : 'common:actions.cancel',
      )}
      isLoading={isSubmitting}
      onConfirm={isConflict ? null : submitForm}
      onCancel={cancelDialog}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {error !== undefined && (
        <Banner
          tone="negative"
          title={isConflict ? t('conflict') : undefined}
          message={getErrorMessage(error)}
        />
      )}
    </ConfirmDialog>
  );
}
