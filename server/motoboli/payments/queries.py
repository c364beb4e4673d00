from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from motoboli.core.errors import NotFoundError
from motoboli.payments.models import TopUp
from motoboli.wallets.models import TransactionStatus, WalletTransaction

RESULT_DISPLAY_PERIOD = timedelta(hours=24)

SELECT_TOP_UPS = select(TopUp).join(TopUp.transaction).options(contains_eager(TopUp.transaction))


async def get_top_up(session: AsyncSession, top_up_id: UUID) -> TopUp:
    statement = SELECT_TOP_UPS.where(TopUp.id == top_up_id)
    top_up = await session.scalar(statement.execution_options(populate_existing=True))
    if top_up is None:
        raise NotFoundError("top-up")
    return top_up


async def find_latest_top_up(
    session: AsyncSession, partner_id: UUID, now: datetime
) -> TopUp | None:
    """Return the last top-up to start or finish, if it is pending or its result is recent."""
    top_up = await session.scalar(
        SELECT_TOP_UPS.where(TopUp.partner_id == partner_id)
        .order_by(TopUp.updated_at.desc(), WalletTransaction.sequence_number.desc())
        .limit(1)
    )
    if top_up is None or top_up.status == TransactionStatus.PENDING:
        return top_up
    return top_up if now - top_up.updated_at < RESULT_DISPLAY_PERIOD else None
