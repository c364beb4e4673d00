import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VehicleCreateRequest } from '../../../services/generatedApi';
import type { VehicleValues } from '../../../services/listing/vehicleForm';
import { FUEL_TYPES } from '../../../services/vehicleEnums';
import { formatFuelType } from '../../../utils/format/formatVehicle';
import { FieldPair } from '../../ui/FieldPair';
import { FormTextField } from '../../ui/FormTextField';
import { NumberField } from '../../ui/NumberField';
import { ChoiceField } from '../ChoiceField';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

interface VehicleFieldsProps {
  form: UseFormReturn<VehicleValues, unknown, VehicleCreateRequest>;
  onSubmit: () => void;
}

type TextFieldName = Exclude<keyof VehicleValues, 'fuelType'>;

export function VehicleFields({
  form: { control, setFocus },
  onSubmit,
}: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation('listing');

  /** The return key moves to nextName, or submits the step when there is none. */
  function getFieldProps(name: TextFieldName, nextName?: TextFieldName) {
    return {
      control,
      name,
      label: t(`vehicle.${name}`),
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => (nextName ? setFocus(nextName) : onSubmit()),
    } as const;
  }

  return (
    <>
      <FieldPair>
        <FormTextField
          {...getFieldProps('model', 'variant')}
          {...NAME_INPUT_PROPS}
        />
        <FormTextField
          {...getFieldProps('variant', 'year')}
          {...NAME_INPUT_PROPS}
          placeholder={t('vehicle.optional')}
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          {...getFieldProps('year', 'kilometres')}
          keyboardType="number-pad"
        />
        <NumberField {...getFieldProps('kilometres', 'registrationYear')} />
      </FieldPair>
      <FieldPair>
        <FormTextField
          {...getFieldProps('registrationYear', 'owners')}
          keyboardType="number-pad"
          placeholder={t('vehicle.optional')}
        />
        <NumberField {...getFieldProps('owners', 'city')} selectTextOnFocus />
      </FieldPair>
      <ChoiceField
        control={control}
        name="fuelType"
        label={t('vehicle.fuel')}
        isRequired
        options={FUEL_TYPES.map(value => ({
          value,
          label: formatFuelType(value),
        }))}
      />
      <FieldPair>
        <FormTextField
          {...getFieldProps('city', 'state')}
          {...NAME_INPUT_PROPS}
        />
        <FormTextField {...getFieldProps('state')} {...NAME_INPUT_PROPS} />
      </FieldPair>
    </>
  );
}
