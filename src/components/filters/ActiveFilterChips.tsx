import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { getActiveFilters } from './activeFilters';
import { DEFAULT_FILTERS, type AuctionFilters } from './auctionFilters';

interface ActiveFilterChipsProps {
  filters: AuctionFilters;
  onChange: (filters: AuctionFilters) => void;
}

export function ActiveFilterChips({
  filters,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  const { t } = useTranslation('auctions');
  const activeFilters = getActiveFilters(filters);

  if (activeFilters.length === 0) {
    return null;
  }
  return (
    <ChipGroup label={t('filters.active')} layout="scroll">
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          label={label}
          aria-label={t('filters.remove', { filter: label })}
          trailingIcon="close"
          onPress={() => onChange({ ...filters, ...removal })}
        />
      ))}
      {activeFilters.length > 1 && (
        <Chip
          label={t('filters.clear')}
          onPress={() => onChange(DEFAULT_FILTERS)}
        />
      )}
    </ChipGroup>
  );
}
