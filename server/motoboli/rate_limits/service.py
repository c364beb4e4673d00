from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.rate_limits.errors import RateLimitedError
from motoboli.rate_limits.models import LimitedAction, RateLimitEvent
from motoboli.rate_limits.rules import LONGEST_WINDOW, RATE_LIMITS


async def consume_quota(
    session: AsyncSession, action: LimitedAction, subject: str, now: datetime
) -> None:
    await check_quota(session, action, subject, now)
    record_event(session, action, subject, now)


async def check_quota(
    session: AsyncSession, action: LimitedAction, subject: str, now: datetime
) -> None:
    """Lock subject until the transaction ends, and raise if action has reached a limit."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(subject, 0))))
    newest_first = (
        select(RateLimitEvent.created_at)
        .filter_by(subject=subject, action=action)
        .order_by(RateLimitEvent.created_at.desc())
    )
    for limit in RATE_LIMITS[action]:
        window_start = await session.scalar(newest_first.offset(limit.maximum_count - 1).limit(1))
        if window_start and now < window_start + limit.window:
            raise RateLimitedError(limit.message, window_start + limit.window - now)


def record_event(session: AsyncSession, action: LimitedAction, subject: str, now: datetime) -> None:
    session.add(RateLimitEvent(subject=subject, action=action, created_at=now))


async def reset_quota(session: AsyncSession, action: LimitedAction, subject: str) -> None:
    await session.execute(delete(RateLimitEvent).filter_by(subject=subject, action=action))


async def delete_expired_events(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.created_at < now - LONGEST_WINDOW)
    )
