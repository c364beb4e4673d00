import type { Tag } from './cacheTags';
import type { AuctionEvent, NotificationItem } from './generatedApi';

/** Returns the tags of the data that event changes but does not contain. */
export function getAuctionEventTags({
  change,
  auction: { id },
}: AuctionEvent): Tag[] {
  switch (change) {
    case 'bid':
      return [{ type: 'BidHistory', id }];
    case 'scheduled':
    case 'edited':
    case 'opened':
      return [{ type: 'Auction', id }, 'Listings', 'AuctionList'];
    case 'closed':
    case 'cancelled':
      return [{ type: 'Auction', id }, 'Listings', 'OperatorRequests'];
  }
}

export function getNotificationTags({ auctionId }: NotificationItem): Tag[] {
  const tags: Tag[] = ['Notifications', 'Wallet'];
  return auctionId === null
    ? tags
    : [...tags, 'MyBids', 'Sale', { type: 'Auction', id: auctionId }];
}
