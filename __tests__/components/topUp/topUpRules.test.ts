import {
  calculateBidLimit,
  isCheckoutReturnUrl,
} from '../../../src/components/topUp/topUpRules';

it.each([
  [1_999, null],
  [2_000, 20_000],
  [5_001, 50_010],
  [2_000_000, 10_000_000],
])('gives a balance of %i the bid limit %s', (balance, expectedLimit) => {
  expect(calculateBidLimit(balance, { percent: 10, minimum: 2_000 })).toBe(
    expectedLimit,
  );
});

it.each([
  ['https://api.motoboli.test/checkout/return', true],
  ['https://api.motoboli.test/checkout/return?order=1', true],
  ['https://pay.example.com/order?next=/checkout/return', false],
])('isCheckoutReturnUrl(%s) is %s', (url, expected) => {
  expect(isCheckoutReturnUrl(url)).toBe(expected);
});
