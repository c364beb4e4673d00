import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { inspectionSchema } from '../../../services/listing/inspectionForm';
import { VEHICLE_PARTS } from '../../../services/vehicleEnums';
import { ErrorBanner } from '../../common/ErrorBanner';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ChoiceField } from '../ChoiceField';
import { StepLayout, type StepProps } from '../StepLayout';
import { useDraftAutosave } from '../useDraftAutosave';
import { DocumentFields } from './DocumentFields';
import { PartFields } from './PartFields';

export function InspectionStep({
  draft,
  media,
  saveError,
  onStepChange,
}: StepProps): ReactElement {
  const { t } = useTranslation(['listing', 'inspection']);
  const form = useForm({
    resolver: zodResolver(inspectionSchema),
    defaultValues: draft.values.inspection,
  });
  const submitStep = form.handleSubmit(() => onStepChange('terms'));

  useDraftAutosave(form, draft, 'inspection');

  return (
    <StepLayout
      draft={draft}
      onStepChange={onStepChange}
      notice={<ErrorBanner error={saveError} />}
      action={{ label: t('form.steps.inspection.next'), onPress: submitStep }}
    >
      <Text variant="small" tone="muted">
        {t('inspection.intro')}
      </Text>
      <Card gap="md">
        <ChoiceField
          control={form.control}
          name="engineStarts"
          label={t('inspection:engineStarts.label')}
          isInline
          options={[
            { value: true, label: t('inspection:engineStarts.yes') },
            { value: false, label: t('inspection:engineStarts.no') },
          ]}
        />
        {VEHICLE_PARTS.map((part, index) => (
          <PartFields
            key={part}
            control={form.control}
            index={index}
            photos={media.photo.items}
          />
        ))}
      </Card>
      <SectionHeader title={t('inspection:documentsTitle')} />
      <DocumentFields control={form.control} />
    </StepLayout>
  );
}
