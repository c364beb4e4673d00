import type { Tag } from './cacheTags';
import type { AuctionEvent, NotificationItem } from './generatedApi';

/** Returns the tags of the lists to which event can add a row. */
export function getAuctionEventTags({ change, auction }: AuctionEvent): Tag[] {
  switch (change) {
    case 'bid':
      return [];
    case 'scheduled':
    case 'edited':
    case 'opened':
      return [{ type: 'AuctionList', id: auction.status }, 'Listings'];
    case 'closed':
    case 'cancelled':
      return ['Listings', 'OperatorRequests'];
  }
}

export function getNotificationTags({
  kind,
  auctionId,
}: NotificationItem): Tag[] {
  if (kind === 'auction_opened' || kind === 'auction_closing') {
    return ['Notifications'];
  }
  const tags: Tag[] = ['Notifications', 'Wallet'];
  return auctionId === null
    ? tags
    : [...tags, 'MyBids', 'Sale', { type: 'Auction', id: auctionId }];
}
