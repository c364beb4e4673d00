import { formatPhone } from '../../../src/utils/format/formatPhone';

it.each([
  ['9000000123', '90000 00123'],
  ['18001234567', '18001234567'],
])('formats %j as %j', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
