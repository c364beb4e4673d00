import { z } from 'zod';

import { MAXIMUM_NAME_LENGTH } from '../../config/textLimits';
import { i18n } from '../../locales/i18n';
import { toIndianTime } from '../../utils/format/formatDate';
import { groupDigits } from '../../utils/format/formatNumber';
import { parseKilometres } from '../../utils/input/parseNumber';
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
} from '../../utils/schemas/fieldSchemas';
import { nameSchema } from '../../utils/schemas/nameSchema';
import type {
  FuelType,
  VehicleCreateRequest,
  VehicleDetail,
} from '../generatedApi';

const MINIMUM_YEAR = 1980;
const MAXIMUM_KILOMETRES = 999_999;
const MAXIMUM_OWNERS = 20;

export interface VehicleValues {
  make: string;
  model: string;
  variant: string;
  year: string;
  kilometres: string;
  owners: string;
  registrationYear: string;
  fuelType: FuelType;
  city: string;
  state: string;
}

export const DEFAULT_VEHICLE_VALUES: VehicleValues = {
  make: '',
  model: '',
  variant: '',
  year: '',
  kilometres: '',
  owners: '1',
  registrationYear: '',
  fuelType: 'petrol',
  city: '',
  state: '',
};

export function toVehicleValues(vehicle: VehicleDetail): VehicleValues {
  return {
    make: vehicle.make,
    model: vehicle.model,
    variant: vehicle.variant ?? '',
    year: String(vehicle.year),
    kilometres: groupDigits(vehicle.kilometres),
    owners: String(vehicle.owners),
    registrationYear: String(vehicle.registrationYear ?? ''),
    fuelType: vehicle.fuelType,
    city: vehicle.city,
    state: vehicle.state,
  };
}

export function createVehicleSchema(
  nowMs: number,
): z.ZodType<VehicleCreateRequest, VehicleValues> {
  const t = i18n.getFixedT(null, 'listing', 'errors');
  const currentYear = toIndianTime(nowMs).year();
  const textSchema = createTextSchema(MAXIMUM_NAME_LENGTH);
  const yearSchema = createIntegerSchema(
    MINIMUM_YEAR,
    currentYear,
    t('year', { minimum: MINIMUM_YEAR, maximum: currentYear }),
  );
  const kilometresSchema = z
    .string()
    .transform(parseKilometres)
    .transform(result => (result.status === 'valid' ? result.value : NaN))
    .pipe(z.number({ error: t('kilometres') }).max(MAXIMUM_KILOMETRES));

  return z
    .object({
      make: textSchema.min(1, t('make')),
      model: textSchema.min(1, t('model')),
      variant: allowBlank(textSchema),
      year: yearSchema,
      kilometres: kilometresSchema,
      owners: createIntegerSchema(1, MAXIMUM_OWNERS, t('owners')),
      registrationYear: allowBlank(yearSchema),
      fuelType: z.custom<FuelType>(),
      city: nameSchema,
      state: nameSchema,
    })
    .refine(
      ({ year, registrationYear }) => (registrationYear ?? year) >= year,
      {
        path: ['registrationYear'],
        error: t('registrationYear'),
      },
    );
}
