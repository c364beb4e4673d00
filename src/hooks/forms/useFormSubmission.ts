import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyFieldErrors } from '../../services/applyFieldErrors';

interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, unless it is already shown beside a field. */
  submitError: unknown;
}

/** Validates form, then calls sendValues, which must reject when the request fails. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
): FormSubmission {
  const [submitError, setSubmitError] = useState<unknown>();
  // The keyboard's submit key stays active while the button is disabled.
  const isRequestPending = useRef(false);

  async function handleValidValues(values: Output): Promise<void> {
    setSubmitError(undefined);
    try {
      await sendValues(values);
    } catch (error) {
      if (!applyFieldErrors(error, form)) {
        setSubmitError(error);
      }
    }
  }

  async function submitForm(): Promise<void> {
    if (isRequestPending.current) {
      return;
    }
    isRequestPending.current = true;
    await form.handleSubmit(handleValidValues)();
    isRequestPending.current = false;
  }

  return { submitForm, isSubmitting: form.formState.isSubmitting, submitError };
}
