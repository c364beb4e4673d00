import { createAmountSchema } from '../../../src/utils/schemas/amountSchema';

const schema = createAmountSchema({ minimum: 1_000, maximum: 500_000 });

it.each([
  ['1000', 1_000],
  ['₹ 1,20,000', 120_000],
  ['५०००००', 500_000],
])('converts %s to %i', (text, expectedAmount) => {
  expect(schema.parse(text)).toBe(expectedAmount);
});

it.each([
  ['', 'Enter an amount'],
  ['1200.50', 'Enter whole rupees, without paise'],
  ['ten', 'Enter the amount in digits, such as 25,000'],
  ['999', 'Enter ₹1,000 or more'],
  ['500001', 'Enter ₹5,00,000 or less'],
])('rejects "%s" with "%s"', (text, message) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
});
