import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { TextLink } from '../ui/TextLink';
import { DEFAULT_FILTERS, type AuctionFilters } from './auctionFilters';
import {
  FuelField,
  KilometresField,
  SortField,
  WatchedField,
} from './FilterFields';
import { filterSchema, toFormValues } from './filterSchema';
import { MakeAndCityFields } from './MakeAndCityFields';
import { RangeFields } from './RangeFields';

interface FilterSheetProps {
  isVisible: boolean;
  isUpcoming: boolean;
  filters: AuctionFilters;
  onApply: (filters: AuctionFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  isVisible,
  isUpcoming,
  filters,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['auctions', 'common']);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filterSchema),
    defaultValues: toFormValues(filters),
  });

  useEffect(() => {
    if (isVisible) {
      reset(toFormValues(filters));
    }
  }, [filters, isVisible, reset]);

  function applyFilters(selectedFilters: AuctionFilters): void {
    onApply(selectedFilters);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('filters.title')}
      closeLabel={t('common:actions.close')}
      onClose={onClose}
      trailing={
        <TextLink
          label={t('filters.reset')}
          onPress={() => reset(toFormValues(DEFAULT_FILTERS))}
        />
      }
      footer={
        <Button
          label={t('filters.apply')}
          onPress={handleSubmit(applyFilters)}
        />
      }
    >
      <SortField control={control} isUpcoming={isUpcoming} />
      <WatchedField control={control} />
      <RangeFields control={control} />
      <MakeAndCityFields control={control} />
      <KilometresField control={control} />
      <FuelField control={control} />
    </BottomSheet>
  );
}
