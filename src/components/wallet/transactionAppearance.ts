import { i18n } from '../../locales/i18n';
import type {
  TransactionItem,
  TransactionType,
} from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

interface TransactionAppearance {
  icon: IconName;
  tone: Tone;
}

export const TRANSACTION_APPEARANCE: Record<
  TransactionType,
  TransactionAppearance
> = {
  topup: { icon: 'arrow-down', tone: 'positive' },
  hold: { icon: 'lock-outline', tone: 'caution' },
  release: { icon: 'lock-open-outline', tone: 'brand' },
  settle: { icon: 'trophy-outline', tone: 'neutral' },
  refund: { icon: 'undo-variant', tone: 'positive' },
  withdrawal: { icon: 'bank-outline', tone: 'neutral' },
};

const t = i18n.getFixedT(null, 'wallet', 'transactions');

/** Returns the signed effect on the wallet's total. A pending withdrawal has already left it. */
export function getTotalChange({
  type,
  status,
  amount,
}: TransactionItem): number {
  switch (type) {
    case 'topup':
    case 'refund':
      return status === 'success' ? amount : 0;
    case 'settle':
    case 'withdrawal':
      return status === 'failed' ? 0 : -amount;
    case 'hold':
    case 'release':
      return 0;
  }
}

export function getTransactionStatusLabel({
  type,
  status,
}: TransactionItem): string | null {
  if (status === 'success') {
    return null;
  }
  const isDeclined = type === 'withdrawal' && status === 'failed';
  return t(`statuses.${isDeclined ? 'declined' : status}`);
}

export function getTransactionNote({
  type,
  status,
  failureReason,
  bankReference,
}: TransactionItem): string | null {
  if (failureReason !== null) {
    return failureReason;
  }
  if (bankReference !== null) {
    return t('bankReference', { reference: bankReference });
  }
  return type === 'withdrawal' && status === 'pending'
    ? t('pendingWithdrawal')
    : null;
}
