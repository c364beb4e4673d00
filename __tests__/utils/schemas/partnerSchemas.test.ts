import { partnerDetailsSchema } from '../../../src/utils/schemas/partnerSchemas';

const { phone, licenceNo } = partnerDetailsSchema.shape;

describe('partnerDetailsSchema', () => {
  it.each(['9000000123', '90000 00123', '+91-90000-00123', '09000000123'])(
    'normalizes the phone %s',
    text => {
      expect(phone.parse(text)).toBe('9000000123');
    },
  );

  it.each(['', '900000012', '90000001234', '90000O0123'])(
    'rejects the phone "%s"',
    text => {
      expect(phone.safeParse(text).success).toBe(false);
    },
  );

  it.each([
    [80, true],
    [81, false],
  ])('validates a licence of %i characters as %s', (length, isValid) => {
    expect(licenceNo.safeParse('A'.repeat(length)).success).toBe(isValid);
  });
});
