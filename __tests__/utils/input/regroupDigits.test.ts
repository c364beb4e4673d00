import { regroupDigits } from '../../../src/utils/input/regroupDigits';

describe('regroupDigits', () => {
  it.each([
    ['120', '1200', '1,200'],
    ['12,000', '12,0000', '1,20,000'],
    ['1,20,000', '1,20,00', '12,000'],
    ['50,000', '0,000', '0,000'],
    ['5', '', ''],
    ['', '120,000', '1,20,000'],
    ['', '१२००', '1,200'],
  ])(
    'groups the edit from %j to %j as %j',
    (previousText, nextText, expected) => {
      expect(regroupDigits(previousText, nextText)).toBe(expected);
    },
  );

  it.each([
    ['1,200', '1,200.'],
    ['1,200', '1,200,'],
    ['1,200,5', '1,200,50'],
    ['1,200,50', '1,200,5'],
    ['50,000', '1200,50'],
    ['1,20,000', '1200,50'],
    ['', '1200.50'],
    ['', '50k'],
  ])('keeps the edit from %j to %j as typed', (previousText, nextText) => {
    expect(regroupDigits(previousText, nextText)).toBe(nextText);
  });
});
