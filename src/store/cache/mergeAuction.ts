import type { AuctionSummary } from '../../services/generatedApi';

/** A socket event raises version but omits these fields, so they have their own version. */
const VIEWER_FIELDS = [
  'myBidStatus',
  'myTopBid',
  'myMaximumAmount',
  'myHeldDeposit',
];

interface CachedAuction extends AuctionSummary {
  /** The version at which the server reported VIEWER_FIELDS. Defaults to version. */
  viewerVersion?: number;
}

/** An update without a version always applies. */
export type AuctionUpdate = Pick<CachedAuction, 'id'> & Partial<CachedAuction>;

export function isUpdateApplicable(
  auction: CachedAuction,
  { id, version = Infinity }: AuctionUpdate,
): boolean {
  return auction.id === id && version >= getViewerVersion(auction);
}

/** Assigns each field of update that is at least as new as that field of auction. */
export function mergeAuction(
  auction: CachedAuction,
  update: AuctionUpdate,
): void {
  const hasNewerState = (update.version ?? Infinity) >= auction.version;
  const hasNewerViewerFields =
    'myBidStatus' in update &&
    getViewerVersion(update) >= getViewerVersion(auction);
  const newerFields = Object.entries(update)
    // A list item and a detail differ in their fields and in the shape of vehicle.
    .filter(([field]) => field in auction && field !== 'vehicle')
    .filter(([field]) =>
      VIEWER_FIELDS.includes(field) ? hasNewerViewerFields : hasNewerState,
    );
  const viewerVersion = getViewerVersion(
    hasNewerViewerFields ? update : auction,
  );

  Object.assign(auction, Object.fromEntries(newerFields), { viewerVersion });
  if (viewerVersion < auction.version) {
    inferLeaderFields(auction);
  }
}

function getViewerVersion({ viewerVersion, version }: AuctionUpdate): number {
  return viewerVersion ?? version ?? Infinity;
}

/** A price within the leader's limit is their own bid. A higher one is a competing bid. */
function inferLeaderFields(auction: CachedAuction): void {
  const { highestBid, myBidStatus, myMaximumAmount, myTopBid } = auction;
  if (myBidStatus !== 'leading' || highestBid === null || myTopBid === null) {
    return;
  }
  if (highestBid <= (myMaximumAmount ?? myTopBid)) {
    auction.myTopBid = highestBid;
    return;
  }
  auction.myBidStatus = 'outbid';
  auction.myMaximumAmount = null;
  if ('myHeldDeposit' in auction) {
    auction.myHeldDeposit = 0;
  }
}
