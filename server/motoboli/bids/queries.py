from uuid import UUID

from sqlalchemy import distinct, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import IS_LIVE, Auction
from motoboli.auctions.queries import SELECT_SUMMARIES, VIEWER_ID, SummaryRows
from motoboli.auctions.search import ENDING_SOON, RECENTLY_CLOSED
from motoboli.bids.models import Bid
from motoboli.bids.schemas import MyBidCounts, MyBidsQuery, MyBidsSection
from motoboli.core.pagination import PagedStatement, PageQuery, RowPage, SortOrder

HAS_MY_BID = exists().where(Bid.partner_id == VIEWER_ID, Bid.auction_id == Auction.id)
IS_LEADING = IS_LIVE & (Auction.highest_bidder_id == VIEWER_ID)
IS_OUTBID = IS_LIVE & HAS_MY_BID & (Auction.highest_bidder_id != VIEWER_ID)
IS_WON = Auction.winner_id == VIEWER_ID
IS_LOST = (
    Auction.closed_at.is_not(None) & HAS_MY_BID & Auction.winner_id.is_distinct_from(VIEWER_ID)
)
SECTIONS = {
    MyBidsSection.LEADING: (IS_LEADING, ENDING_SOON),
    MyBidsSection.OUTBID: (IS_OUTBID, ENDING_SOON),
    MyBidsSection.WON: (IS_WON, RECENTLY_CLOSED),
    MyBidsSection.LOST: (IS_LOST, RECENTLY_CLOSED),
    None: (HAS_MY_BID, SortOrder(Auction.end_at, Auction.lot_number, descending=True)),
}
COUNT_LEADING = select(func.count(Auction.id)).where(IS_LEADING)
COUNT_SECTIONS = select(
    COUNT_LEADING.scalar_subquery(),
    select(func.count(Auction.id)).where(IS_OUTBID).scalar_subquery(),
    select(func.count(Auction.id)).where(IS_WON).scalar_subquery(),
    select(func.count(distinct(Bid.auction_id)))
    .where(Bid.partner_id == VIEWER_ID)
    .scalar_subquery(),
)
NEWEST_BID_FIRST = SortOrder(Bid.sequence_number, descending=True)


async def list_my_bids(session: AsyncSession, partner_id: UUID, query: MyBidsQuery) -> SummaryRows:
    condition, order = SECTIONS[query.status]
    statement = PagedStatement(SELECT_SUMMARIES.where(condition), order)
    return await statement.fetch_page(session, query, viewer_id=partner_id)


async def count_my_bids(session: AsyncSession, partner_id: UUID) -> MyBidCounts:
    result = await session.execute(COUNT_SECTIONS, {"viewer_id": partner_id})
    leading, outbid, won, total = result.one()
    return MyBidCounts(leading=leading, outbid=outbid, won=won, lost=total - leading - outbid - won)


async def count_leading_bids(session: AsyncSession, partner_id: UUID) -> int:
    return (await session.scalars(COUNT_LEADING, {"viewer_id": partner_id})).one()


async def list_bid_history(
    session: AsyncSession, auction_id: UUID, query: PageQuery
) -> RowPage[Bid, int]:
    """List an auction's bids, each with its bidder's alias number."""
    bidder_number = func.row_number().over(order_by=func.min(Bid.sequence_number))
    bidders = (
        select(Bid.partner_id, bidder_number.label("bidder_number"))
        .where(Bid.auction_id == auction_id)
        .group_by(Bid.partner_id)
        .subquery()
    )
    statement = (
        select(Bid, bidders.c.bidder_number)
        .join(bidders, bidders.c.partner_id == Bid.partner_id)
        .where(Bid.auction_id == auction_id)
    )
    return await PagedStatement(statement, NEWEST_BID_FIRST).fetch_page(session, query)
