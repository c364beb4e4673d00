import { getTotalChange } from '../../../src/components/wallet/transactionAppearance';
import { buildTransaction } from '../../support/factories/wallet';

it.each([
  ['topup', 'success', 1_000],
  ['topup', 'pending', 0],
  ['topup', 'failed', 0],
  ['refund', 'success', 1_000],
  ['hold', 'success', 0],
  ['release', 'success', 0],
  ['settle', 'success', -1_000],
  ['withdrawal', 'success', -1_000],
  ['withdrawal', 'pending', -1_000],
  ['withdrawal', 'failed', 0],
] as const)(
  'a %s with the status %s changes the total by %i',
  (type, status, expectedChange) => {
    const transaction = buildTransaction({ type, status, amount: 1_000 });

    expect(getTotalChange(transaction)).toBe(expectedChange);
  },
);
