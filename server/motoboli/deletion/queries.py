from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, case, exists, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from motoboli.core.pagination import PagedStatement, PageQuery, RowPage, SortOrder
from motoboli.deletion.models import DeletionRequest
from motoboli.deletion.rules import ErasureBlocker
from motoboli.partners.models import Partner
from motoboli.payments.models import TopUp
from motoboli.sales.models import Sale
from motoboli.sales.queries import IS_UNFINISHED_SALE
from motoboli.wallets.models import TransactionStatus, TransactionType, Wallet, WalletTransaction
from motoboli.wallets.queries import IS_PENDING_TRANSACTION

HAS_PENDING = exists().where(WalletTransaction.partner_id == Partner.id, IS_PENDING_TRANSACTION)
BLOCKER_CONDITIONS = {
    ErasureBlocker.BALANCE: exists().where(Wallet.partner_id == Partner.id, Wallet.total > 0),
    ErasureBlocker.PENDING_TOP_UP: HAS_PENDING.where(
        WalletTransaction.type == TransactionType.TOP_UP
    ),
    ErasureBlocker.PENDING_WITHDRAWAL: HAS_PENDING.where(
        WalletTransaction.type == TransactionType.WITHDRAWAL
    ),
    ErasureBlocker.UNFINISHED_SALE: exists().where(
        Sale.partner_id == Partner.id, IS_UNFINISHED_SALE
    ),
}
IS_BLOCKED = or_(*BLOCKER_CONDITIONS.values())
BLOCKER_NAMES = func.array_remove(
    array([case((condition, name.value)) for name, condition in BLOCKER_CONDITIONS.items()]), None
)
LATEST_PAYMENT_REFERENCE = (
    select(TopUp.payment_reference)
    .join(TopUp.transaction)
    .where(TopUp.partner_id == Partner.id, WalletTransaction.status != TransactionStatus.FAILED)
    .order_by(TopUp.updated_at.desc())
    .limit(1)
    .scalar_subquery()
)
OLDEST_FIRST = SortOrder(DeletionRequest.requested_at, DeletionRequest.id)


async def find_deletion_request(session: AsyncSession, partner_id: UUID) -> DeletionRequest | None:
    requests = await session.scalars(select(DeletionRequest).filter_by(partner_id=partner_id))
    return requests.one_or_none()


def select_erasable_partner_ids(now: datetime) -> Select[UUID]:
    return select(Partner.id).where(Partner.removal_at <= now, ~IS_BLOCKED)


def select_postponed_deletions(now: datetime) -> Select[DeletionRequest, list[str], str]:
    return (
        select(DeletionRequest, BLOCKER_NAMES, LATEST_PAYMENT_REFERENCE)
        .join(DeletionRequest.partner)
        .options(contains_eager(DeletionRequest.partner))
        .where(Partner.removal_at <= now, IS_BLOCKED)
    )


async def list_postponed_deletions(
    session: AsyncSession, query: PageQuery, now: datetime
) -> RowPage[DeletionRequest, list[str], str]:
    statement = select_postponed_deletions(now)
    return await PagedStatement(statement, OLDEST_FIRST).fetch_page(session, query)
