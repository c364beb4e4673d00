from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Row, case, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.core.pagination import PagedStatement, PageQuery, RowPage, SortOrder
from motoboli.core.queries import has_status
from motoboli.wallets.models import TransactionStatus, TransactionType, Wallet, WalletTransaction
from motoboli.wallets.rules import HELD_SIGNS, TOTAL_SIGNS

IS_PENDING_TRANSACTION = has_status(WalletTransaction.status, TransactionStatus.PENDING)
NEWEST_FIRST = SortOrder(
    WalletTransaction.created_at, WalletTransaction.sequence_number, descending=True
)
OLDEST_FIRST = SortOrder(WalletTransaction.created_at, WalletTransaction.sequence_number)
SELECT_TRANSACTIONS = select(WalletTransaction, Auction).outerjoin(
    Auction, Auction.id == WalletTransaction.ref_id
)


async def list_transactions(
    session: AsyncSession, partner_id: UUID, query: PageQuery
) -> RowPage[WalletTransaction, Auction]:
    statement = SELECT_TRANSACTIONS.where(WalletTransaction.partner_id == partner_id)
    return await PagedStatement(statement, NEWEST_FIRST).fetch_page(session, query)


async def list_statement_transactions(
    session: AsyncSession, partner_id: UUID, start: datetime, end: datetime
) -> Sequence[Row[WalletTransaction, Auction]]:
    """List what was posted from start to end, and declined withdrawals that were pending then."""
    is_posted = (WalletTransaction.posted_at >= start) & (WalletTransaction.posted_at < end)
    was_pending = (WalletTransaction.reversed_at >= start) & (WalletTransaction.created_at < end)
    statement = SELECT_TRANSACTIONS.where(
        WalletTransaction.partner_id == partner_id, is_posted | was_pending
    ).order_by(WalletTransaction.sequence_number)
    return (await session.execute(statement)).all()


async def calculate_total_before(session: AsyncSession, partner_id: UUID, end: datetime) -> int:
    statement = select(_sum_signed_amounts(TOTAL_SIGNS)).where(
        WalletTransaction.partner_id == partner_id, WalletTransaction.posted_at < end
    )
    return (await session.scalars(statement)).one()


async def find_wallet_discrepancies(session: AsyncSession) -> Sequence[Row[Wallet, int, int]]:
    """Return each wallet that differs from its transactions, with the expected total and held."""
    expected_total = _sum_signed_amounts(TOTAL_SIGNS)
    expected_held = _sum_signed_amounts(HELD_SIGNS)
    statement = (
        select(Wallet, expected_total, expected_held)
        .outerjoin(WalletTransaction)
        .group_by(Wallet.partner_id)
        .having(or_(Wallet.total != expected_total, Wallet.held != expected_held))
    )
    return (await session.execute(statement)).all()


def _sum_signed_amounts(signs: Mapping[TransactionType, int]) -> ColumnElement[int]:
    sign = case(dict(signs), value=WalletTransaction.type, else_=0)
    total = func.sum(WalletTransaction.amount * sign).filter(
        WalletTransaction.posted_at.is_not(None)
    )
    return cast(func.coalesce(total, 0), BigInteger)
