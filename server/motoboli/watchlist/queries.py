from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.auctions.queries import SELECT_SUMMARIES, VIEWER_ID, SummaryRows
from motoboli.core.pagination import PagedStatement, PageQuery, SortOrder
from motoboli.watchlist.models import WatchlistEntry

SELECT_WATCHED = SELECT_SUMMARIES.join(
    WatchlistEntry,
    (WatchlistEntry.auction_id == Auction.id) & (WatchlistEntry.partner_id == VIEWER_ID),
)
NEWEST_FIRST = SortOrder(WatchlistEntry.created_at, WatchlistEntry.auction_id, descending=True)
PAGED_WATCHLIST = PagedStatement(SELECT_WATCHED, NEWEST_FIRST)


async def list_watched_auctions(
    session: AsyncSession, partner_id: UUID, query: PageQuery
) -> SummaryRows:
    return await PAGED_WATCHLIST.fetch_page(session, query, viewer_id=partner_id)


async def count_watched_auctions(session: AsyncSession, partner_id: UUID) -> int:
    statement = select(func.count()).where(WatchlistEntry.partner_id == partner_id)
    return (await session.scalars(statement)).one()


async def list_watcher_ids(session: AsyncSession, auction_id: UUID) -> Sequence[UUID]:
    statement = select(WatchlistEntry.partner_id).filter_by(auction_id=auction_id)
    return (await session.scalars(statement)).all()
