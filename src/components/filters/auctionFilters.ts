import type { ListAuctionsApiArg } from '../../services/generatedApi';

export type AuctionFilters = Required<
  Omit<ListAuctionsApiArg, 'cursor' | 'limit' | 'status' | 'search'>
>;

export const DEFAULT_FILTERS: AuctionFilters = {
  sort: 'ending_soon',
  watched: false,
  make: [],
  fuelType: [],
  city: [],
  minPrice: null,
  maxPrice: null,
  minYear: null,
  maxYear: null,
  maxKilometres: null,
};

/** Returns whether filters can exclude an auction, which the sort order cannot. */
export function hasRestrictions({
  sort,
  watched,
  make,
  fuelType,
  city,
  ...bounds
}: AuctionFilters): boolean {
  return (
    watched ||
    [make, fuelType, city].some(values => values.length > 0) ||
    Object.values(bounds).some(bound => bound !== null)
  );
}
