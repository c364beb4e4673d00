import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { isOutcomeUnknown } from '../../services/apiError';
import { applyFieldErrors } from '../../services/applyFieldErrors';
import type {
  BankAccount,
  WithdrawalRequest,
} from '../../services/generatedApi';
import { toastShown } from '../../store/ui/toastsSlice';
import { formatRupees } from '../../utils/format/formatNumber';
import {
  createAmountSchema,
  MAXIMUM_AMOUNT,
} from '../../utils/schemas/amountSchema';
import {
  bankAccountSchema,
  EMPTY_BANK_ACCOUNT,
  type BankAccountValues,
} from '../../utils/schemas/bankAccountSchema';

export type WithdrawalValues = BankAccountValues & { amount: string };

/** In the step unknown, the last request may or may not have reached the server. */
export type WithdrawalStep = 'editing' | 'confirming' | 'unknown' | 'finished';

interface WithdrawalFormState {
  form: UseFormReturn<WithdrawalValues, unknown, WithdrawalRequest>;
  step: WithdrawalStep;
  /** The validated values of the latest review. */
  request: WithdrawalRequest | null;
  isSubmitting: boolean;
  submitError: unknown;
  reviewRequest: () => Promise<void>;
  sendRequest: (request: WithdrawalRequest) => Promise<void>;
  closeDialog: () => void;
}

export function useWithdrawalForm(
  available: number,
  savedAccount: BankAccount | null,
): WithdrawalFormState {
  const { t } = useTranslation('wallet');
  const dispatch = useAppDispatch();
  const [requestWithdrawal, { isLoading }] = api.useRequestWithdrawalMutation();
  const { getKey } = useIdempotencyKey();
  const [step, setStep] = useState<WithdrawalStep>('editing');
  const [request, setRequest] = useState<WithdrawalRequest | null>(null);
  const [submitError, setSubmitError] = useState<unknown>();
  const form = useForm<WithdrawalValues, unknown, WithdrawalRequest>({
    resolver: zodResolver(
      bankAccountSchema.extend({
        amount: createAmountSchema({
          maximum: Math.min(available, MAXIMUM_AMOUNT),
        }),
      }),
    ),
    defaultValues: { amount: '', ...(savedAccount ?? EMPTY_BANK_ACCOUNT) },
  });

  function openDialog(values: WithdrawalRequest): void {
    Keyboard.dismiss();
    setSubmitError(undefined);
    setRequest(values);
    setStep('confirming');
  }

  async function sendRequest(values: WithdrawalRequest): Promise<void> {
    const { error } = await requestWithdrawal({
      withdrawalRequest: { ...values, idempotencyKey: getKey(values) },
    });
    if (!error) {
      setStep('finished');
      dispatch(
        toastShown({
          tone: 'positive',
          title: t('withdraw.requestedTitle', {
            amount: formatRupees(values.amount),
          }),
          message: t('withdraw.requestedMessage'),
        }),
      );
    } else if (isOutcomeUnknown(error)) {
      setStep('unknown');
    } else {
      setStep('editing');
      setSubmitError(applyFieldErrors(error, form) ? undefined : error);
    }
  }

  return {
    form,
    step,
    request,
    isSubmitting: isLoading,
    submitError,
    reviewRequest: () => form.handleSubmit(openDialog)(),
    sendRequest,
    // Edited values would get a new idempotency key, so an unknown outcome never returns to the form.
    closeDialog: () => setStep(step === 'unknown' ? 'finished' : 'editing'),
  };
}
