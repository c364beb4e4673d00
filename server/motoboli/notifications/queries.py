from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.pagination import PagedStatement, PageQuery, RowPage, SortOrder
from motoboli.notifications.models import Notification

NEWEST_FIRST = SortOrder(Notification.created_at, Notification.id, descending=True)


async def list_notifications(
    session: AsyncSession, partner_id: UUID, query: PageQuery
) -> RowPage[Notification]:
    statement = select(Notification).filter_by(partner_id=partner_id)
    return await PagedStatement(statement, NEWEST_FIRST).fetch_page(session, query)


async def count_unread_notifications(session: AsyncSession, partner_id: UUID) -> int:
    statement = select(func.count()).where(
        Notification.partner_id == partner_id, ~Notification.is_read
    )
    return (await session.scalars(statement)).one()
