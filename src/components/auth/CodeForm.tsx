import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import { getErrorMessage, getResponseError } from '../../services/apiError';
import { ErrorBanner } from '../common/ErrorBanner';
import { Button } from '../ui/Button';
import { CODE_LENGTH, CodeInput } from '../ui/CodeInput';
import { Column } from '../ui/Column';
import { CodeFormHeading } from './CodeFormHeading';
import { ResendCodeLink } from './ResendCodeLink';

interface CodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  submitLabel: string;
  onChangeEmail: () => void;
  /** Called after the store has started the session of the new token. */
  onVerified?: () => void;
}

export function CodeForm({
  email,
  submitLabel,
  onChangeEmail,
  onVerified,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [verifyCode, { error, isLoading, reset: clearError }] =
    api.useVerifyCodeMutation();
  const isCodeInvalid = isInvalidCodeError(error);

  async function submitCode(completeCode: string): Promise<void> {
    const result = await verifyCode({
      signInRequest: { email, code: completeCode },
    });
    if (result.data) {
      onVerified?.();
    } else if (isInvalidCodeError(result.error)) {
      // A full field would ignore a pasted or autofilled code.
      setCode('');
    }
  }

  function changeCode(nextCode: string): void {
    if (isLoading || nextCode === code) {
      return;
    }
    setCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) {
      void submitCode(nextCode);
    }
  }

  function resetForm(): void {
    setCode('');
    clearError();
  }

  return (
    <Column gap="xxl">
      <CodeFormHeading email={email} onChangeEmail={onChangeEmail} />
      <CodeInput
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        error={isCodeInvalid ? getErrorMessage(error) : undefined}
        autoFocus
      />
      {!isCodeInvalid && <ErrorBanner error={error} />}
      <Button
        label={submitLabel}
        disabled={code.length < CODE_LENGTH}
        isLoading={isLoading}
        onPress={() => submitCode(code)}
      />
      <ResendCodeLink email={email} onResend={resetForm} />
    </Column>
  );
}

function isInvalidCodeError(error: unknown): boolean {
  return getResponseError(error)?.code === 'invalid_code';
}
