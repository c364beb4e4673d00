import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PartnerDetailsFields } from '../../components/auth/PartnerDetailsFields';
import { PartnerFormLayout } from '../../components/auth/PartnerFormLayout';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { Button } from '../../components/ui/Button';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { getResponseError } from '../../services/apiError';
import {
  registrationSchema,
  type RegistrationValues,
} from '../../utils/schemas/partnerSchemas';

const EMPTY_REGISTRATION: RegistrationValues = {
  fullName: '',
  businessName: '',
  phone: '',
  email: '',
  city: '',
  licenceNo: '',
};

export function RegisterScreen({
  navigation,
}: RootScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'registration' });
  const [registerPartner, { error }] = api.useRegisterPartnerMutation();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: EMPTY_REGISTRATION,
    mode: 'onTouched',
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    registrationRequest => registerPartner({ registrationRequest }).unwrap(),
  );
  const isEmailTaken = getResponseError(error)?.code === 'email_taken';

  return (
    <FormProvider {...form}>
      <PartnerFormLayout
        title={t('title')}
        subtitle={t('subtitle')}
        footer={
          <>
            <ErrorBanner error={submitError} />
            {isEmailTaken && (
              <Button
                label={t('signInInstead')}
                variant="tinted"
                size="compact"
                onPress={() => navigation.navigate('SignIn')}
              />
            )}
            <Button
              label={t('submit')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <PartnerDetailsFields hasEmailField onSubmitEditing={submitForm} />
      </PartnerFormLayout>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </FormProvider>
  );
}
