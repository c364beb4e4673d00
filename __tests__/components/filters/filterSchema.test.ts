import { DEFAULT_FILTERS } from '../../../src/components/filters/auctionFilters';
import {
  filterSchema,
  toFormValues,
  type FilterFormValues,
} from '../../../src/components/filters/filterSchema';

function parseValues(overrides: Partial<FilterFormValues>) {
  return filterSchema.safeParse({
    ...toFormValues(DEFAULT_FILTERS),
    ...overrides,
  });
}

it('parses the form values of filters back to those filters', () => {
  const filters = { ...DEFAULT_FILTERS, maxPrice: 120_000, minYear: 2020 };

  expect(filterSchema.parse(toFormValues(filters))).toEqual(filters);
});

it.each(['120000', '1,20,000', '₹ 120,000', '१२००००'])(
  'reads the price "%s"',
  maxPrice => {
    expect(parseValues({ maxPrice }).data?.maxPrice).toBe(120_000);
  },
);

it.each([
  [
    { minPrice: '1200.50' },
    'minPrice',
    expect.stringContaining('whole rupees'),
  ],
  [
    { maxPrice: '10000001' },
    'maxPrice',
    expect.stringContaining('₹1,00,00,000'),
  ],
  [
    { minPrice: '50000', maxPrice: '9000' },
    'maxPrice',
    'Enter ₹50,000 or more',
  ],
  [{ minYear: '21' }, 'minYear', 'Enter a year such as 2021'],
  [{ minYear: '2022', maxYear: '2020' }, 'maxYear', 'Enter 2022 or later'],
])('rejects %j at %s', (values, field, message) => {
  expect(parseValues(values).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});
