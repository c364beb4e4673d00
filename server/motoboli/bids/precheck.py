from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.auctions.rules import has_ended
from motoboli.bids.rules import check_bid_allowed
from motoboli.bids.schemas import BidRequest
from motoboli.bids.service import BID_ROUTE
from motoboli.idempotency.models import IdempotencyKey

# One statement has one snapshot: if it shows a repeated request's bid, it shows its key too.
SELECT_AUCTION_UNLESS_REPEATED = select(Auction).where(
    Auction.id == bindparam("auction_id"),
    ~exists().where(
        IdempotencyKey.partner_id == bindparam("partner_id"),
        IdempotencyKey.route == bindparam("route"),
        IdempotencyKey.key == bindparam("key"),
    ),
)


async def reject_bid_below_minimum(
    session: AsyncSession, partner_id: UUID, auction_id: UUID, request: BidRequest, now: datetime
) -> None:
    """Reject a low bid without the row lock, which is safe because a price only rises."""
    parameters = {
        "auction_id": auction_id,
        "partner_id": partner_id,
        "route": BID_ROUTE.format(auction_id=auction_id),
        "key": request.idempotency_key,
    }
    auction = await session.scalar(SELECT_AUCTION_UNLESS_REPEATED, parameters)
    # An uncommitted bid may be extending the auction, so only the locked check reports the end.
    if auction and request.amount < auction.minimum_bid and not has_ended(auction, now):
        check_bid_allowed(auction, partner_id, request.amount, now)
