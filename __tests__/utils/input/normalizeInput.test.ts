import {
  normalizeCode,
  normalizeEmail,
  normalizePhone,
} from '../../../src/utils/input/normalizeInput';

describe('normalizePhone', () => {
  it.each([
    '9000000123',
    '90000 00123',
    '+91-90000-00123',
    '09000000123',
    '919000000123',
    '(+91) 90000 00123',
    '\u202A+91 90000 00123\u202C',
    '९००००००१२३',
  ])('reads %j as 9000000123', text => {
    expect(normalizePhone(text)).toBe('9000000123');
  });

  it('keeps a leading 91 that belongs to the 10-digit number', () => {
    expect(normalizePhone('91000 00123')).toBe('9100000123');
  });

  it.each(['900000012', '90000001234', '+449000000123', '90000x00123'])(
    'leaves the invalid number %j unchanged',
    text => {
      expect(normalizePhone(text)).toBe(text);
    },
  );
});

describe('normalizeEmail', () => {
  it.each(['asha@example.com', 'Asha@Example.COM', ' asha@example.com \n'])(
    'reads %j as asha@example.com',
    text => {
      expect(normalizeEmail(text)).toBe('asha@example.com');
    },
  );
});

describe('normalizeCode', () => {
  it.each(['012345', '012 345', ' 012-345 ', '०१२३४५'])(
    'reads %j as 012345',
    text => {
      expect(normalizeCode(text)).toBe('012345');
    },
  );
});
