import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PartnerDetailsFields } from '../../components/auth/PartnerDetailsFields';
import { PartnerFormLayout } from '../../components/auth/PartnerFormLayout';
import { RejectionBanner } from '../../components/auth/RejectionBanner';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { Button } from '../../components/ui/Button';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { formatPhone } from '../../utils/format/formatPhone';
import { partnerDetailsSchema } from '../../utils/schemas/partnerSchemas';

export function ResubmitDetailsScreen({
  navigation,
}: RootScreenProps<'ResubmitDetails'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'resubmission' });
  const partner = useCurrentPartner();
  const [resubmitDetails] = api.useResubmitDetailsMutation();
  const form = useForm({
    resolver: zodResolver(partnerDetailsSchema),
    defaultValues: {
      fullName: partner.fullName,
      businessName: partner.businessName,
      phone: formatPhone(partner.phone),
      city: partner.city,
      licenceNo: partner.licenceNo ?? '',
    },
    mode: 'onTouched',
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    partnerDetails => resubmitDetails({ partnerDetails }).unwrap(),
  );

  // The status also shows a resubmission whose response was lost.
  const isResubmitted = partner.status === 'pending';
  useEffect(() => {
    if (isResubmitted) {
      navigation.goBack();
    }
  }, [isResubmitted, navigation]);

  return (
    <FormProvider {...form}>
      <PartnerFormLayout
        title={t('title')}
        subtitle={t('subtitle')}
        footer={
          <>
            <ErrorBanner error={submitError} />
            <Button
              label={t('submit')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <RejectionBanner />
        <PartnerDetailsFields onSubmitEditing={submitForm} />
      </PartnerFormLayout>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isResubmitted}
      />
    </FormProvider>
  );
}
