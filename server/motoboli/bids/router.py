from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auctions.queries import get_auction
from motoboli.auctions.responses import AuctionResponses
from motoboli.auctions.schemas import AuctionSummary
from motoboli.auth.dependencies import ActivePartner, VerifiedAccount, VerifiedPartner
from motoboli.bids import proxy_bids, queries, service
from motoboli.bids.models import Bid
from motoboli.bids.precheck import reject_bid_below_minimum
from motoboli.bids.schemas import (
    BidHistoryItem,
    BidRequest,
    BidResult,
    MyBidCounts,
    MyBidsQuery,
    ProxyBidRequest,
    ProxyBidResult,
)
from motoboli.core.pagination import Page, PageQuery
from motoboli.dependencies import Context, ReadSession, RequestTime

router = APIRouter(tags=["bids"])


@router.post("/auctions/{auction_id}/bids", status_code=201)
async def place_bid(
    auction_id: UUID,
    body: BidRequest,
    partner: ActivePartner,
    responses: AuctionResponses,
    context: Context,
) -> BidResult:
    """The first error that applies is returned.

    Order: not_verified, closed, already_leading, outbid or too_low, insufficient_balance.
    """
    semaphore = context.bid_semaphores.get_semaphore(auction_id)
    is_contended = semaphore.locked()
    async with semaphore:
        if is_contended:
            async with context.database.open_read_session() as session:
                now = context.clock.now()
                await reject_bid_below_minimum(session, partner.id, auction_id, body, now)
        async with context.database.begin_transaction() as session:
            bid = await service.place_bid(session, partner.id, auction_id, body, context.clock)
    return BidResult(bid=bid, auction=await responses.load_detail(auction_id))


@router.put("/auctions/{auction_id}/proxy-bid")
async def set_proxy_bid(
    auction_id: UUID,
    body: ProxyBidRequest,
    partner: ActivePartner,
    responses: AuctionResponses,
    context: Context,
) -> ProxyBidResult:
    """Start a proxy bid, or change the maximum of the caller's leading one."""
    semaphore = context.bid_semaphores.get_semaphore(auction_id)
    async with semaphore, context.database.begin_transaction() as session:
        await proxy_bids.set_proxy_bid(session, partner.id, auction_id, body, context.clock)
    return ProxyBidResult(auction=await responses.load_detail(auction_id))


@router.delete("/auctions/{auction_id}/proxy-bid")
async def stop_proxy_bid(
    auction_id: UUID, partner: VerifiedPartner, responses: AuctionResponses, context: Context
) -> ProxyBidResult:
    semaphore = context.bid_semaphores.get_semaphore(auction_id)
    async with semaphore, context.database.begin_transaction() as session:
        await proxy_bids.stop_proxy_bid(session, partner.id, auction_id, context.clock)
    return ProxyBidResult(auction=await responses.load_detail(auction_id))


@router.get("/auctions/{auction_id}/bids")
async def list_bid_history(
    auction_id: UUID,
    query: Annotated[PageQuery, Query()],
    viewer: VerifiedAccount,
    session: ReadSession,
    now: RequestTime,
) -> Page[BidHistoryItem]:
    def build_item(bid: Bid, bidder_number: int) -> BidHistoryItem:
        return BidHistoryItem(
            id=bid.id,
            amount=bid.amount,
            placed_at=bid.placed_at,
            bidder_number=bidder_number,
            is_mine=bid.partner_id == viewer.id,
        )

    auction = await get_auction(session, auction_id)
    bids = await queries.list_bid_history(session, auction.id, query)
    return bids.build_page(build_item, now)


@router.get("/bids/mine")
async def list_my_bids(
    query: Annotated[MyBidsQuery, Query()],
    partner: VerifiedPartner,
    responses: AuctionResponses,
    session: ReadSession,
) -> Page[AuctionSummary]:
    """List each auction that the caller has bid on."""
    return responses.build_page(await queries.list_my_bids(session, partner.id, query))


@router.get("/bids/mine/counts")
async def get_my_bid_counts(partner: VerifiedPartner, session: ReadSession) -> MyBidCounts:
    return await queries.count_my_bids(session, partner.id)
