"""Sets and stops proxy bids. A leader's change is secret: no new version and no event."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.locks import lock_auction
from motoboli.bids.deposit import calculate_deposit
from motoboli.bids.rules import Offer, check_bidding_open, check_funds, check_leader_maximum
from motoboli.bids.schemas import ProxyBidRequest
from motoboli.bids.service import apply_offer
from motoboli.core.clock import Clock
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.wallets.service import lock_wallet, set_leader_deposit


async def set_proxy_bid(
    session: AsyncSession,
    partner_id: UUID,
    auction_id: UUID,
    request: ProxyBidRequest,
    clock: Clock,
) -> None:
    route = f"/auctions/{auction_id}/proxy-bid"
    claim = await claim_idempotency_key(session, partner_id, route, request, clock.now())
    if claim.is_repeat:
        return
    maximum_amount = request.maximum_amount
    auction = await lock_auction(session, auction_id)
    now = clock.now()
    if auction.highest_bid is None or auction.highest_bidder_id != partner_id:
        offer = Offer(maximum_amount, is_proxy=True)
        await apply_offer(session, auction, partner_id, offer, claim.resource_id, now)
        return

    check_bidding_open(auction, now)
    check_leader_maximum(auction, auction.highest_bid, maximum_amount)
    wallet = await lock_wallet(session, partner_id)
    check_funds(maximum_amount, wallet.available + auction.leader_deposit)
    set_leader_deposit(session, wallet, auction, calculate_deposit(maximum_amount), now)
    auction.leader_maximum = maximum_amount


async def stop_proxy_bid(
    session: AsyncSession, partner_id: UUID, auction_id: UUID, clock: Clock
) -> None:
    """Keep the partner's leading bid at its price. Without a leading bid, change nothing."""
    auction = await lock_auction(session, auction_id)
    now = clock.now()
    check_bidding_open(auction, now)
    if auction.highest_bid is None or auction.highest_bidder_id != partner_id:
        return
    wallet = await lock_wallet(session, partner_id)
    set_leader_deposit(session, wallet, auction, calculate_deposit(auction.highest_bid), now)
    auction.leader_maximum = None
