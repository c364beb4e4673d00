import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import type { AuctionSort } from '../../services/generatedApi';
import { FUEL_TYPES } from '../../services/vehicleEnums';
import { formatFuelType } from '../../utils/format/formatVehicle';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { SwitchRow } from '../ui/SwitchRow';
import { formatKilometreLimit } from './activeFilters';
import { MultipleChoiceChips, SingleChoiceChips } from './ChoiceChips';
import type { FilterControl } from './filterSchema';

const SORT_ORDERS: AuctionSort[] = [
  'ending_soon',
  'newest',
  'price_low',
  'price_high',
  'kilometres_low',
];
const KILOMETRE_LIMITS = [null, 10_000, 20_000, 30_000, 50_000];

interface FieldProps {
  control: FilterControl;
}

export function SortField({
  control,
  isUpcoming,
}: FieldProps & { isUpcoming: boolean }): ReactElement {
  const { t } = useTranslation('auctions');
  const { field } = useController({ control, name: 'sort' });

  // The server's ending_soon order sorts upcoming auctions by startAt.
  function getSortLabel(sort: AuctionSort): string {
    const key = isUpcoming && sort === 'ending_soon' ? 'opening_soon' : sort;
    return t(`filters.sort.${key}`);
  }

  return (
    <SingleChoiceChips
      title={t('filters.sort.title')}
      options={SORT_ORDERS}
      getLabel={getSortLabel}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function WatchedField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('auctions');
  const { field } = useController({ control, name: 'watched' });
  const { role } = useCurrentPartner();

  if (role === 'operator') {
    return <Divider />;
  }
  return (
    <Column>
      <Divider />
      <SwitchRow
        icon="heart-outline"
        label={t('filters.watched.label')}
        value={field.value}
        onValueChange={field.onChange}
      />
      <Divider />
    </Column>
  );
}

export function KilometresField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('auctions');
  const { field } = useController({ control, name: 'maxKilometres' });

  return (
    <SingleChoiceChips
      title={t('filters.kilometres.title')}
      options={KILOMETRE_LIMITS}
      getLabel={formatKilometreLimit}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function FuelField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('auctions');
  const { field } = useController({ control, name: 'fuelType' });

  return (
    <MultipleChoiceChips
      title={t('filters.fuel')}
      options={FUEL_TYPES}
      getLabel={formatFuelType}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
