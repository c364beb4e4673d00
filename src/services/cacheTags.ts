/**
 * Auction marks every query that holds an auction, and AuctionDetail only its own query.
 * Those two, BidHistory and Vehicle carry an id. The id of AuctionList is a status.
 */
export const TAG_TYPES = [
  'Account',
  'Auction',
  'AuctionDetail',
  'AuctionList',
  'BidHistory',
  'Listings',
  'MailPreferences',
  'MyBids',
  'Notifications',
  'OperatorRequests',
  'Partners',
  'Sale',
  'Vehicle',
  'Wallet',
  'Watchlist',
] as const;

type TagType = (typeof TAG_TYPES)[number];
export type Tag = TagType | { type: TagType; id: string };

export function getAuctionTags(
  _data: unknown,
  _error: unknown,
  arg: { auctionId: string },
): Tag[] {
  return [
    { type: 'Auction', id: arg.auctionId },
    { type: 'AuctionDetail', id: arg.auctionId },
  ];
}

export function getPagedAuctionTags(data?: {
  pages: { items: { id: string }[] }[];
}): Tag[] {
  const auctions = data?.pages.flatMap(page => page.items) ?? [];
  return auctions.map(({ id }) => ({ type: 'Auction', id }));
}

export function getBidHistoryTags(
  _data: unknown,
  _error: unknown,
  arg: { auctionId: string },
): Tag[] {
  return [{ type: 'BidHistory', id: arg.auctionId }];
}

/** An accepted bid returns its auction, so only a failed one has to refetch it. */
export function getBiddingTags(
  _data: unknown,
  error: unknown,
  { auctionId: id }: { auctionId: string },
): Tag[] {
  const tags: Tag[] = ['Wallet', 'MyBids', { type: 'BidHistory', id }];
  return error ? [...tags, { type: 'Auction', id }] : tags;
}

export function getVehicleTags(
  _data: unknown,
  _error: unknown,
  arg: { vehicleId: string },
): Tag[] {
  return [{ type: 'Vehicle', id: arg.vehicleId }];
}
