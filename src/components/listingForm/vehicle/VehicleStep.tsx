import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetServerTime } from '../../../hooks/time/useServerTime';
import { applyFieldErrors } from '../../../services/applyFieldErrors';
import { createVehicleSchema } from '../../../services/listing/vehicleForm';
import { StepLayout, type StepProps } from '../StepLayout';
import { useDraftAutosave } from '../useDraftAutosave';
import { MakeField } from './MakeField';
import { VehicleFields } from './VehicleFields';

export function VehicleStep({
  draft,
  saveError,
  onStepChange,
}: StepProps): ReactElement {
  const { t } = useTranslation('listing');
  const getServerTime = useGetServerTime();
  const [schema] = useState(() => createVehicleSchema(getServerTime()));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: draft.values.vehicle,
  });
  const submitStep = form.handleSubmit(() => onStepChange('media'));

  useDraftAutosave(form, draft, 'vehicle');
  useEffect(() => {
    applyFieldErrors(saveError, form);
  }, [saveError, form]);

  return (
    <StepLayout
      draft={draft}
      onStepChange={onStepChange}
      action={{ label: t('form.steps.vehicle.next'), onPress: submitStep }}
    >
      <MakeField form={form} />
      <VehicleFields form={form} onSubmit={submitStep} />
    </StepLayout>
  );
}
