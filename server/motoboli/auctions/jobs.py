import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions import service
from motoboli.auctions.locks import LOCK_NEXT_AUCTION
from motoboli.auctions.models import IS_LIVE, IS_SCHEDULED, Auction
from motoboli.auctions.rules import CLOSING_REMINDER_WINDOW
from motoboli.context import AppContext

logger = logging.getLogger(__name__)

CONCURRENT_TRANSITION_COUNT = 4

Transition = Callable[[AsyncSession, Auction, datetime], Awaitable[None]]


async def open_due_auctions(context: AppContext) -> None:
    now = context.clock.now()
    is_due = IS_SCHEDULED & (Auction.start_at <= now) & (Auction.end_at > now)
    await _apply_to_auctions(context, is_due, Auction.start_at, service.open_auction)


async def close_expired_auctions(context: AppContext) -> None:
    """Close scheduled auctions too: an auction can start and end during one outage."""
    for status_condition in IS_LIVE, IS_SCHEDULED:
        is_due = status_condition & (Auction.end_at <= context.clock.now())
        await _apply_to_auctions(context, is_due, Auction.end_at, service.close_auction)


async def send_closing_reminders(context: AppContext) -> None:
    now = context.clock.now()
    is_closing = (Auction.end_at > now) & (Auction.end_at <= now + CLOSING_REMINDER_WINDOW)
    is_due = IS_LIVE & is_closing & ~Auction.is_reminder_sent
    await _apply_to_auctions(context, is_due, Auction.end_at, service.send_closing_reminder)


async def _apply_to_auctions(
    context: AppContext,
    is_due: ColumnElement[bool],
    due_at: SQLColumnExpression[datetime],
    transition: Transition,
) -> None:
    """Run transition on each due auction, in a transaction of its own.

    PostgreSQL evaluates is_due on the locked row, so an auction that a bid has just extended is
    not selected. One auction's failure does not block the others; the next run retries it.
    """
    # With one status in is_due, the index on status and due_at finds the row without a sort.
    statement = LOCK_NEXT_AUCTION.where(is_due).order_by(due_at)
    failed_ids: list[UUID] = []

    async def process_next_auction() -> bool:
        auction_id = None
        try:
            async with context.database.begin_transaction() as session:
                if auction := await session.scalar(statement, {"excluded_ids": failed_ids}):
                    auction_id = auction.id
                    await transition(session, auction, context.clock.now())
        except Exception:
            if auction_id is None:
                raise
            logger.exception("%s failed for auction %s", transition.__name__, auction_id)
            failed_ids.append(auction_id)
        return auction_id is not None

    async def process_remaining_auctions() -> None:
        while await process_next_auction():
            pass

    # Most runs find nothing, and end after one query.
    if not await process_next_auction():
        return
    # Without return_exceptions, one task's error would leave the others running after the job.
    errors = await asyncio.gather(
        *(process_remaining_auctions() for _ in range(CONCURRENT_TRANSITION_COUNT)),
        return_exceptions=True,
    )
    for error in errors:
        if error is not None:
            raise error
