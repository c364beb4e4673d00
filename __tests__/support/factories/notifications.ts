import type { NotificationItem } from '../../../src/services/generatedApi';
import { TEST_TIME } from '../timers';

export function buildNotification(
  overrides: Partial<NotificationItem> = {},
): NotificationItem {
  return {
    id: 'notification-1',
    kind: 'outbid',
    title: 'You were outbid',
    message: 'Royal Enfield Classic 350 is now at ₹51,000.',
    auctionId: 'auction-1',
    isRead: false,
    createdAt: TEST_TIME,
    ...overrides,
  };
}
