import { listStatementMonths } from '../../../src/components/wallet/statementMonths';

it('lists each month back to the first one, newest first', () => {
  const months = listStatementMonths(
    '2026-11-30T10:00:00Z',
    '2027-01-01T10:00:00Z',
  );

  expect(months.map(month => month.value)).toEqual([
    '2027-01',
    '2026-12',
    '2026-11',
  ]);
});

it('starts a month at midnight in Indian Standard Time', () => {
  const midnight = '2026-12-31T18:30:00Z';

  expect(listStatementMonths(midnight, midnight)).toEqual([
    { value: '2027-01', label: 'January 2027' },
  ]);
});
