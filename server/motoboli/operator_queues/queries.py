from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.bank_transfers.queries import SELECT_REPORTED_TRANSFERS
from motoboli.deletion.queries import select_postponed_deletions
from motoboli.operator_queues.schemas import QueueCounts
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.sales.models import Sale
from motoboli.sales.queries import IS_UNFINISHED_SALE
from motoboli.withdrawals.queries import SELECT_PENDING_WITHDRAWALS


async def count_queue_items(session: AsyncSession, now: datetime) -> QueueCounts:
    queues = {
        "partners": select(Partner).filter_by(status=PartnerStatus.PENDING).subquery(),
        "bank_transfers": SELECT_REPORTED_TRANSFERS.subquery(),
        "withdrawals": SELECT_PENDING_WITHDRAWALS.subquery(),
        "sales": select(Sale).where(IS_UNFINISHED_SALE).subquery(),
        "deletions": select_postponed_deletions(now).subquery(),
    }
    counts = [select(func.count()).select_from(queue).label(name) for name, queue in queues.items()]
    return QueueCounts.model_validate((await session.execute(select(*counts))).one())
