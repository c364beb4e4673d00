import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { COMMON_MAKES } from '../../../config/commonMakes';
import type { VehicleCreateRequest } from '../../../services/generatedApi';
import type { VehicleValues } from '../../../services/listing/vehicleForm';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Column } from '../../ui/Column';
import { FormTextField } from '../../ui/FormTextField';

interface MakeFieldProps {
  form: UseFormReturn<VehicleValues, unknown, VehicleCreateRequest>;
}

export function MakeField({
  form: { control, setFocus, setValue },
}: MakeFieldProps): ReactElement {
  const { t } = useTranslation('listing');
  const currentMake = useWatch({ control, name: 'make' });

  function chooseMake(make: string): void {
    setValue('make', make, { shouldValidate: true });
    setFocus('model');
  }

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="make"
        label={t('vehicle.make')}
        placeholder={t('vehicle.makePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('model')}
      />
      <ChipGroup label={t('vehicle.commonMakes')}>
        {COMMON_MAKES.map(make => (
          <Chip
            key={make}
            label={make}
            isSelected={make === currentMake}
            onPress={() => chooseMake(make)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
