import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/auth/EmailField';
import { FormHeading } from '../../components/auth/FormHeading';
import { useConfirmationCode } from '../../components/auth/useConfirmationCode';
import { BackHeader } from '../../components/common/BackHeader';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { emailFormSchema } from '../../utils/schemas/emailSchema';

export function ChangeEmailScreen({
  navigation,
}: RootScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'changeEmail' });
  const { email } = useCurrentPartner();
  const { recordCodeSent } = useConfirmationCode();
  const [changeEmail] = api.useChangeEmailMutation();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async emailChangeRequest => {
      await changeEmail({ emailChangeRequest }).unwrap();
      recordCodeSent();
      navigation.popTo('ConfirmEmail');
    },
  );

  return (
    <Screen>
      <BackHeader />
      <ScrollContent gap="xxl">
        <FormHeading title={t('title')} description={t('description')} />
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
            label={t('submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
