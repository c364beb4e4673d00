import { spellRupees } from '../../../src/utils/format/spellRupees';

describe('spellRupees', () => {
  it.each([
    [0, 'Zero rupees'],
    [1, 'One rupee'],
    [19, 'Nineteen rupees'],
    [1_005, 'One thousand five rupees'],
    [52_500, 'Fifty-two thousand five hundred rupees'],
    [1_20_000, 'One lakh twenty thousand rupees'],
    [
      99_99_999,
      'Ninety-nine lakh ninety-nine thousand nine hundred ninety-nine rupees',
    ],
    [1_00_00_000, 'One crore rupees'],
  ])('spells %d as %j', (amount, expected) => {
    expect(spellRupees(amount)).toBe(expected);
  });
});
