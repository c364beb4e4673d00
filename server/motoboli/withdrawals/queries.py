from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from motoboli.core.errors import NotFoundError
from motoboli.core.pagination import PagedStatement, PageQuery, RowPage
from motoboli.wallets.models import TransactionStatus, WalletTransaction
from motoboli.wallets.queries import IS_PENDING_TRANSACTION, OLDEST_FIRST
from motoboli.withdrawals.models import Withdrawal
from motoboli.withdrawals.schemas import BankAccount

SELECT_WITHDRAWALS = (
    select(Withdrawal).join(Withdrawal.transaction).options(contains_eager(Withdrawal.transaction))
)
SELECT_PENDING_WITHDRAWALS = SELECT_WITHDRAWALS.where(IS_PENDING_TRANSACTION)
SELECT_COMPLETED = SELECT_WITHDRAWALS.where(WalletTransaction.status == TransactionStatus.SUCCESS)


async def get_withdrawal(session: AsyncSession, withdrawal_id: UUID) -> Withdrawal:
    statement = SELECT_WITHDRAWALS.where(Withdrawal.id == withdrawal_id)
    withdrawal = await session.scalar(statement.execution_options(populate_existing=True))
    if withdrawal is None:
        raise NotFoundError("withdrawal")
    return withdrawal


async def list_pending_withdrawals(session: AsyncSession, query: PageQuery) -> RowPage[Withdrawal]:
    statement = SELECT_PENDING_WITHDRAWALS.options(joinedload(Withdrawal.partner))
    return await PagedStatement(statement, OLDEST_FIRST).fetch_page(session, query)


async def find_latest_completed(session: AsyncSession, partner_id: UUID) -> Withdrawal | None:
    withdrawals = await session.scalars(
        SELECT_COMPLETED.where(Withdrawal.partner_id == partner_id)
        .order_by(WalletTransaction.sequence_number.desc())
        .limit(1)
    )
    return withdrawals.one_or_none()


async def has_paid_account(session: AsyncSession, partner_id: UUID, account: BankAccount) -> bool:
    payments = SELECT_COMPLETED.where(
        Withdrawal.partner_id == partner_id,
        Withdrawal.account_number == account.account_number,
        Withdrawal.ifsc == account.ifsc,
    )
    return (await session.scalars(select(payments.exists()))).one()
