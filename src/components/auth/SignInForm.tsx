import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { api } from '../../services/api';
import { emailFormSchema } from '../../utils/schemas/emailSchema';
import { ErrorBanner } from '../common/ErrorBanner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { EmailField } from './EmailField';

interface SignInFormProps {
  onCodeSent: (email: string) => void;
}

export function SignInForm({ onCodeSent }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const [requestCode] = api.useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async ({ email }) => {
      await requestCode({ codeRequest: { email } }).unwrap();
      onCodeSent(email);
    },
  );

  return (
    <Column gap="lg">
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={submitError} />
      <Button
        label={t('signInForm.sendCode')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {/* The OS can end the app while the user reads the mail with the code. */}
      <Button
        label={t('signInForm.enterExistingCode')}
        variant="secondary"
        onPress={form.handleSubmit(({ email }) => onCodeSent(email))}
      />
    </Column>
  );
}
