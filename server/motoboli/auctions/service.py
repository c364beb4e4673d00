"""Status transitions. Every auction argument must be locked."""

from datetime import datetime

from sqlalchemy import bindparam, case, update
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions import messages
from motoboli.auctions.models import Auction, AuctionStatus
from motoboli.bids.models import Bid, BidStatus
from motoboli.notifications.service import notify_partners
from motoboli.realtime.schemas import AuctionChange
from motoboli.realtime.service import publish_auction_change
from motoboli.sales.service import create_sale
from motoboli.wallets.service import lock_wallet, set_leader_deposit
from motoboli.watchlist.queries import list_watcher_ids

UPDATE_BIDS = (
    update(Bid)
    .where(Bid.auction_id == bindparam("target_auction_id"))
    .returning(Bid.partner_id)
    .execution_options(synchronize_session=False)
)
VOID_BIDS = UPDATE_BIDS.values(status=BidStatus.VOID)
FINALIZE_BIDS = UPDATE_BIDS.values(
    status=case((Bid.status == BidStatus.LEADING, BidStatus.WON), else_=BidStatus.LOST)
)


async def open_auction(session: AsyncSession, auction: Auction, now: datetime) -> None:
    auction.status = AuctionStatus.LIVE
    publish_new_version(session, auction, AuctionChange.OPENED)
    watcher_ids = await list_watcher_ids(session, auction.id)
    await notify_partners(session, watcher_ids, messages.build_opened_notification(auction), now)


async def send_closing_reminder(session: AsyncSession, auction: Auction, now: datetime) -> None:
    auction.is_reminder_sent = True
    watcher_ids = await list_watcher_ids(session, auction.id)
    await notify_partners(session, watcher_ids, messages.build_closing_notification(auction), now)


async def close_auction(session: AsyncSession, auction: Auction, now: datetime) -> None:
    winner_id, price = auction.highest_bidder_id, auction.highest_bid
    if winner_id is not None and price is not None:
        bidder_ids = await session.scalars(FINALIZE_BIDS, {"target_auction_id": auction.id})
        loser_ids = list(set(bidder_ids) - {winner_id})
        await create_sale(session, auction, winner_id, price, now)
        notification = messages.build_lost_notification(auction, price)
        await notify_partners(session, loser_ids, notification, now)
    auction.winner_id = winner_id
    _mark_finished(auction, AuctionStatus.CLOSED, auction.end_at)
    publish_new_version(session, auction, AuctionChange.CLOSED)


async def cancel_auction(
    session: AsyncSession, auction: Auction, reason: str | None, now: datetime
) -> None:
    if auction.highest_bidder_id is not None:
        wallet = await lock_wallet(session, auction.highest_bidder_id)
        set_leader_deposit(session, wallet, auction, 0, now)
    auction.cancellation_reason = reason
    auction.highest_bid = None
    auction.highest_bidder_id = None
    _mark_finished(auction, AuctionStatus.CANCELLED, now)
    publish_new_version(session, auction, AuctionChange.CANCELLED)

    bidder_ids = await session.scalars(VOID_BIDS, {"target_auction_id": auction.id})
    partner_ids = list({*bidder_ids, *await list_watcher_ids(session, auction.id)})
    await notify_partners(session, partner_ids, messages.build_cancelled_notification(auction), now)


def publish_new_version(session: AsyncSession, auction: Auction, change: AuctionChange) -> None:
    auction.version += 1
    publish_auction_change(session, auction, change)


def _mark_finished(auction: Auction, status: AuctionStatus, closed_at: datetime) -> None:
    auction.status = status
    auction.closed_at = closed_at
    auction.leader_maximum = None
    auction.leader_deposit = 0
