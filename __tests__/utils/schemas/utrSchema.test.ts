import {
  optionalUtrSchema,
  utrSchema,
} from '../../../src/utils/schemas/utrSchema';

describe('utrSchema', () => {
  it('removes separators and converts to upper case', () => {
    expect(utrSchema.parse(' hdfc-n 5202 7010 9 ')).toBe('HDFCN520270109');
  });

  it.each(['', '1'.repeat(11), '1'.repeat(23), '40291873645#'])(
    'rejects "%s"',
    text => {
      expect(utrSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('optionalUtrSchema', () => {
  it('converts a blank field to null', () => {
    expect(optionalUtrSchema.parse('  ')).toBeNull();
  });

  it('rejects an incomplete UTR', () => {
    expect(optionalUtrSchema.safeParse('4029').success).toBe(false);
  });
});
