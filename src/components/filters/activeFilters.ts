import { i18n } from '../../locales/i18n';
import {
  formatKilometres,
  formatRupees,
} from '../../utils/format/formatNumber';
import { formatFuelType } from '../../utils/format/formatVehicle';
import { DEFAULT_FILTERS, type AuctionFilters } from './auctionFilters';

const t = i18n.getFixedT(null, 'auctions', 'filters');

interface ActiveFilter {
  label: string;
  /** The field values that remove this filter and keep the others. */
  removal: Partial<AuctionFilters>;
}

/** Lists each way in which filters differs from DEFAULT_FILTERS. */
export function getActiveFilters(filters: AuctionFilters): ActiveFilter[] {
  const { sort, watched, make, fuelType, city, maxKilometres } = filters;

  const candidates: (ActiveFilter | false)[] = [
    watched && { label: t('watched.chip'), removal: { watched: false } },
    ...make.map(value => ({
      label: value,
      removal: { make: omitValue(make, value) },
    })),
    ...fuelType.map(value => ({
      label: formatFuelType(value),
      removal: { fuelType: omitValue(fuelType, value) },
    })),
    ...city.map(value => ({
      label: value,
      removal: { city: omitValue(city, value) },
    })),
    getPriceFilter(filters),
    getYearFilter(filters),
    maxKilometres !== null && {
      label: formatKilometreLimit(maxKilometres),
      removal: { maxKilometres: null },
    },
    sort !== DEFAULT_FILTERS.sort && {
      label: t(`sort.${sort}`),
      removal: { sort: DEFAULT_FILTERS.sort },
    },
  ];
  return candidates.filter(candidate => candidate !== false);
}

export function formatKilometreLimit(limit: number | null): string {
  return limit === null
    ? t('noLimit')
    : t('kilometres.upTo', { distance: formatKilometres(limit) });
}

export function omitValue<Value>(
  values: Value[],
  omittedValue: Value,
): Value[] {
  return values.filter(value => value !== omittedValue);
}

function getPriceFilter({
  minPrice,
  maxPrice,
}: AuctionFilters): ActiveFilter | false {
  const label = formatRange('price', minPrice, maxPrice);
  return (
    label !== null && { label, removal: { minPrice: null, maxPrice: null } }
  );
}

function getYearFilter({
  minYear,
  maxYear,
}: AuctionFilters): ActiveFilter | false {
  const label = formatRange('year', minYear, maxYear);
  return label !== null && { label, removal: { minYear: null, maxYear: null } };
}

function formatRange(
  kind: 'price' | 'year',
  minimum: number | null,
  maximum: number | null,
): string | null {
  const formatBound = kind === 'price' ? formatRupees : String;

  if (minimum === null) {
    return maximum === null
      ? null
      : t(`${kind}.upTo`, { maximum: formatBound(maximum) });
  }
  if (maximum === null) {
    return t(`${kind}.from`, { minimum: formatBound(minimum) });
  }
  return minimum === maximum
    ? formatBound(minimum)
    : t(`${kind}.between`, {
        minimum: formatBound(minimum),
        maximum: formatBound(maximum),
      });
}
