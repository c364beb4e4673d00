import { bankAccountSchema } from '../../../src/utils/schemas/bankAccountSchema';

const ACCOUNT = {
  accountHolder: 'आशा कुलकर्णी',
  accountNumber: '001234567',
  ifsc: 'SBIN0001234',
};

it('normalizes typed input and keeps leading zeros', () => {
  const typedValues = {
    accountHolder: ' आशा  कुलकर्णी ',
    accountNumber: '००१-234 567',
    ifsc: ' sbin 0001234',
  };

  expect(bankAccountSchema.parse(typedValues)).toEqual(ACCOUNT);
});

it.each([
  ['accountHolder', 'A'],
  ['accountHolder', 'A'.repeat(81)],
  ['accountNumber', '12345678'],
  ['accountNumber', '1'.repeat(19)],
  ['accountNumber', '12345678X'],
  ['ifsc', 'SBINO001234'],
])('rejects %s %s', (field, value) => {
  const { error } = bankAccountSchema.safeParse({ ...ACCOUNT, [field]: value });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});
