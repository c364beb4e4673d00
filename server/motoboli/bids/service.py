from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.locks import lock_auction
from motoboli.auctions.messages import build_outbid_notification
from motoboli.auctions.models import Auction, AuctionStatus
from motoboli.auctions.rules import calculate_extended_end
from motoboli.auctions.service import open_auction, publish_new_version
from motoboli.bids.deposit import calculate_deposit
from motoboli.bids.models import Bid, BidStatus
from motoboli.bids.rules import Offer, check_bid_allowed, check_funds, resolve_offer
from motoboli.bids.schemas import BidRequest
from motoboli.core.clock import Clock
from motoboli.core.queries import execute_without_orm, has_status
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.notifications.service import notify_partners
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.realtime.schemas import AuctionChange
from motoboli.wallets.models import Wallet
from motoboli.wallets.service import lock_wallets, set_leader_deposit

BID_ROUTE = "/auctions/{auction_id}/bids"
DEMOTE_LEADING_BID = (
    update(Bid)
    .where(Bid.auction_id == bindparam("target_auction_id"))
    .where(has_status(Bid.status, BidStatus.LEADING))
    .values(status=BidStatus.OUTBID)
)


async def place_bid(
    session: AsyncSession, partner_id: UUID, auction_id: UUID, request: BidRequest, clock: Clock
) -> Bid:
    route = BID_ROUTE.format(auction_id=auction_id)
    claim = await claim_idempotency_key(session, partner_id, route, request, clock.now())
    if claim.is_repeat:
        return await session.get_one(Bid, claim.resource_id)
    auction = await lock_auction(session, auction_id)
    offer = Offer(request.amount, is_proxy=False)
    return await apply_offer(session, auction, partner_id, offer, claim.resource_id, clock.now())


async def apply_offer(
    session: AsyncSession,
    auction: Auction,
    partner_id: UUID,
    offer: Offer,
    bid_id: UUID,
    now: datetime,
) -> Bid:
    """Resolve offer against the leader and return its bid. Read now after locking auction."""
    check_bid_allowed(auction, partner_id, offer.amount, now)
    leader_id = auction.highest_bidder_id
    wallets = await lock_wallets(session, [partner_id, leader_id] if leader_id else [partner_id])
    check_funds(offer.amount, wallets[partner_id].available)
    if auction.status == AuctionStatus.SCHEDULED:
        await open_auction(session, auction, now)

    resolution = resolve_offer(
        offer,
        minimum_bid=auction.minimum_bid,
        min_increment=auction.min_increment,
        leader_maximum=await _get_effective_maximum(session, auction),
    )
    price = resolution.price
    await execute_without_orm(session, DEMOTE_LEADING_BID, {"target_auction_id": auction.id})
    if resolution.does_offer_lead:
        bid = Bid(id=bid_id, partner_id=partner_id, amount=price, status=BidStatus.LEADING)
        _append_bids(session, auction, [bid], now)
        _transfer_lead(session, auction, wallets, partner_id, offer, now)
    else:
        bid = Bid(id=bid_id, partner_id=partner_id, amount=offer.amount, status=BidStatus.OUTBID)
        proxy_bid = Bid(id=uuid4(), partner_id=leader_id, amount=price, status=BidStatus.LEADING)
        _append_bids(session, auction, [bid, proxy_bid], now)
    auction.highest_bid = price
    auction.end_at = calculate_extended_end(auction, now)

    publish_new_version(session, auction, AuctionChange.BID)
    if leader_id is not None and resolution.does_offer_lead:
        await notify_partners(session, [leader_id], build_outbid_notification(auction, price), now)
    return bid


async def _get_effective_maximum(session: AsyncSession, auction: Auction) -> int | None:
    """Return the leader's proxy maximum, unless the leader is suspended."""
    if auction.leader_maximum is None:
        return None
    leader = await session.get_one(Partner, auction.highest_bidder_id)
    return auction.leader_maximum if leader.status == PartnerStatus.VERIFIED else None


def _append_bids(session: AsyncSession, auction: Auction, bids: list[Bid], now: datetime) -> None:
    for bid in bids:
        auction.bid_count += 1
        bid.auction_id = auction.id
        bid.sequence_number = auction.bid_count
        bid.placed_at = now
        session.add(bid)


def _transfer_lead(
    session: AsyncSession,
    auction: Auction,
    wallets: dict[UUID, Wallet],
    partner_id: UUID,
    offer: Offer,
    now: datetime,
) -> None:
    if auction.highest_bidder_id is not None:
        set_leader_deposit(session, wallets[auction.highest_bidder_id], auction, 0, now)
    set_leader_deposit(session, wallets[partner_id], auction, calculate_deposit(offer.amount), now)
    auction.highest_bidder_id = partner_id
    auction.leader_maximum = offer.amount if offer.is_proxy else None
