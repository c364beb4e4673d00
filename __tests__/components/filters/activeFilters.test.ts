import { getActiveFilters } from '../../../src/components/filters/activeFilters';
import {
  DEFAULT_FILTERS,
  hasRestrictions,
  type AuctionFilters,
} from '../../../src/components/filters/auctionFilters';

const RESTRICTIONS: [string, Partial<AuctionFilters>][] = [
  ['Watched', { watched: true }],
  ['Honda', { make: ['Honda'] }],
  ['CNG', { fuelType: ['cng'] }],
  ['Pune', { city: ['Pune'] }],
  ['From ₹40,000', { minPrice: 40_000 }],
  ['Up to ₹1,20,000', { maxPrice: 120_000 }],
  ['₹40,000 to ₹1,20,000', { minPrice: 40_000, maxPrice: 120_000 }],
  ['2020 or newer', { minYear: 2020 }],
  ['2018 or older', { maxYear: 2018 }],
  ['2021', { minYear: 2021, maxYear: 2021 }],
  ['Up to 20,000 km', { maxKilometres: 20_000 }],
];

describe.each(RESTRICTIONS)('the filter "%s"', (label, overrides) => {
  const filters = { ...DEFAULT_FILTERS, ...overrides };

  it('is listed with its label', () => {
    expect(getActiveFilters(filters)).toMatchObject([{ label }]);
  });

  it('leaves the defaults when it is removed', () => {
    const [activeFilter] = getActiveFilters(filters);

    expect({ ...filters, ...activeFilter?.removal }).toEqual(DEFAULT_FILTERS);
  });

  it('counts as a restriction', () => {
    expect(hasRestrictions(filters)).toBe(true);
  });
});

it('lists nothing for the defaults', () => {
  expect(getActiveFilters(DEFAULT_FILTERS)).toEqual([]);
});

it('does not count a sort order as a restriction', () => {
  expect(hasRestrictions({ ...DEFAULT_FILTERS, sort: 'newest' })).toBe(false);
});
