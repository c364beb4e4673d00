import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../../hooks/forms/useFormSubmission';
import { useGetServerTime } from '../../../hooks/time/useServerTime';
import type { AuctionDetail } from '../../../services/generatedApi';
import { createTermsSchema } from '../../../services/listing/termsForm';
import { ErrorBanner } from '../../common/ErrorBanner';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { StepLayout, type StepProps } from '../StepLayout';
import { useDraftAutosave } from '../useDraftAutosave';
import { ListingReview } from './ListingReview';
import { PriceFields } from './PriceFields';
import { ScheduleField } from './ScheduleField';
import { useScrollToError } from './useScrollToError';
import { useSendListing } from './useSendListing';

interface TermsStepProps extends StepProps {
  onSaved: (auction: AuctionDetail) => void;
}

export function TermsStep({
  draft,
  media,
  onStepChange,
  onSaved,
}: TermsStepProps): ReactElement {
  const { t } = useTranslation('listing');
  const getServerTime = useGetServerTime();
  const [schema] = useState(() => createTermsSchema(getServerTime));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: draft.values.terms,
  });
  const sendListing = useSendListing({ draft, onStepChange, onSaved });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    sendListing,
  );
  const { startAt, endAt } = form.formState.errors;
  const { scrollRef, handleTargetLayout } = useScrollToError(startAt ?? endAt);
  const isWaiting = isSubmitting && media.pendingCount > 0;

  useDraftAutosave(form, draft, 'terms');

  return (
    <StepLayout
      draft={draft}
      onStepChange={onStepChange}
      scrollRef={scrollRef}
      notice={
        isWaiting ? (
          <Banner
            tone="brand"
            icon="cloud-upload-outline"
            message={t('form.waitingFor', { count: media.pendingCount })}
          />
        ) : (
          <ErrorBanner error={submitError} />
        )
      }
      action={{
        label: t(`form.save.${draft.mode}`),
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
    >
      {media.hasNoPhotos && (
        <Banner
          tone="caution"
          icon="image-off-outline"
          message={t('terms.noPhotos')}
          actions={[
            {
              label: t('terms.addPhotos'),
              onPress: () => onStepChange('media'),
            },
          ]}
        />
      )}
      <PriceFields form={form} />
      <Card gap="lg" onLayout={handleTargetLayout}>
        <ScheduleField form={form} name="startAt" />
        <Divider />
        <ScheduleField form={form} name="endAt" />
      </Card>
      <ListingReview
        values={draft.values}
        media={media}
        onStepChange={onStepChange}
      />
    </StepLayout>
  );
}
