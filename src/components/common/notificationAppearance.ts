import type { NotificationKind } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export const NOTIFICATION_APPEARANCE: Record<
  NotificationKind,
  { icon: IconName; tone: Tone }
> = {
  outbid: { icon: 'arrow-down-bold', tone: 'negative' },
  auction_opened: { icon: 'gavel', tone: 'brand' },
  auction_closing: { icon: 'timer-outline', tone: 'caution' },
  won: { icon: 'trophy-outline', tone: 'positive' },
  lost: { icon: 'flag-checkered', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  sale_updated: { icon: 'receipt-text-outline', tone: 'brand' },
  top_up_succeeded: { icon: 'wallet-plus-outline', tone: 'positive' },
  top_up_failed: { icon: 'alert-circle-outline', tone: 'negative' },
  withdrawal_completed: { icon: 'bank-check', tone: 'positive' },
  withdrawal_declined: { icon: 'bank-remove', tone: 'negative' },
};
