import {
  formatKilometres,
  formatRupees,
  formatSignedRupees,
} from '../../../src/utils/format/formatNumber';

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [999, '₹999'],
    [1_000, '₹1,000'],
    [50_000, '₹50,000'],
    [1_20_000, '₹1,20,000'],
    [99_99_999, '₹99,99,999'],
    [1_00_00_000, '₹1,00,00,000'],
    [-4_100, '−₹4,100'],
    [1_200.6, '₹1,201'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatRupees(amount)).toBe(expected);
  });
});

describe('formatSignedRupees', () => {
  it.each([
    [10_000, '+₹10,000'],
    [0, '₹0'],
    [-4_100, '−₹4,100'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatSignedRupees(amount)).toBe(expected);
  });
});

describe('formatKilometres', () => {
  it.each([
    [0, '0 km'],
    [18_420, '18,420 km'],
    [9_99_999, '9,99,999 km'],
  ])('formats %d as %s', (kilometres, expected) => {
    expect(formatKilometres(kilometres)).toBe(expected);
  });
});
