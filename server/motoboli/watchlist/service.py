from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.queries import get_auction
from motoboli.watchlist.models import WatchlistEntry


async def watch_auction(
    session: AsyncSession, partner_id: UUID, auction_id: UUID, now: datetime
) -> None:
    auction = await get_auction(session, auction_id)
    await session.execute(
        insert(WatchlistEntry)
        .values(partner_id=partner_id, auction_id=auction.id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unwatch_auction(session: AsyncSession, partner_id: UUID, auction_id: UUID) -> None:
    await session.execute(
        delete(WatchlistEntry).filter_by(partner_id=partner_id, auction_id=auction_id)
    )
