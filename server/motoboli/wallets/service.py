"""The only module that changes a balance. Every wallet argument must be locked."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.wallets.models import TransactionStatus, TransactionType, Wallet, WalletTransaction
from motoboli.wallets.rules import HELD_SIGNS, TOTAL_SIGNS, is_posted

LOCK_WALLETS = (
    select(Wallet)
    .where(Wallet.partner_id == any_(bindparam("partner_ids")))
    .order_by(Wallet.partner_id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def create_wallet(session: AsyncSession, partner_id: UUID) -> None:
    session.add(Wallet(partner_id=partner_id, total=0, held=0))


async def lock_wallets(session: AsyncSession, partner_ids: list[UUID]) -> dict[UUID, Wallet]:
    """Lock all the wallets of a transaction in one call, in partner_id order.

    Lock order: vehicle, auction, wallets. Never lock an auction after this call.
    """
    wallets = await session.scalars(LOCK_WALLETS, {"partner_ids": partner_ids})
    return {wallet.partner_id: wallet for wallet in wallets}


async def lock_wallet(session: AsyncSession, partner_id: UUID) -> Wallet:
    wallets = await lock_wallets(session, [partner_id])
    return wallets[partner_id]


def set_leader_deposit(
    session: AsyncSession, wallet: Wallet, auction: Auction, deposit: int, now: datetime
) -> None:
    """Replace wallet's hold on the locked auction with one of deposit, which can be 0."""
    held_deposit = auction.leader_deposit
    if deposit == held_deposit:
        return
    if held_deposit > 0:
        record_transaction(session, wallet, TransactionType.RELEASE, held_deposit, auction.id, now)
    if deposit > 0:
        record_transaction(session, wallet, TransactionType.HOLD, deposit, auction.id, now)
    auction.leader_deposit = deposit


def record_transaction(
    session: AsyncSession,
    wallet: Wallet,
    transaction_type: TransactionType,
    amount: int,
    ref_id: UUID,
    now: datetime,
    status: TransactionStatus = TransactionStatus.SUCCESS,
) -> WalletTransaction:
    transaction = WalletTransaction(
        partner_id=wallet.partner_id,
        type=transaction_type,
        amount=amount,
        ref_id=ref_id,
        created_at=now,
    )
    set_transaction_status(wallet, transaction, status, now)
    session.add(transaction)
    return transaction


def set_transaction_status(
    wallet: Wallet, transaction: WalletTransaction, status: TransactionStatus, now: datetime
) -> None:
    """Set the status, and add the amount to the balance or take it out to match."""
    transaction.status = status
    was_posted = transaction.posted_at is not None
    if is_posted(transaction.type, status) == was_posted:
        return
    change = -transaction.amount if was_posted else transaction.amount
    wallet.total += change * TOTAL_SIGNS.get(transaction.type, 0)
    wallet.held += change * HELD_SIGNS.get(transaction.type, 0)
    transaction.posted_at = None if was_posted else now
