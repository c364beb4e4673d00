from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.audit.service import record_action
from motoboli.core.errors import ConflictError, ErrorDetails
from motoboli.core.formatting import format_rupees
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.notifications.service import notify_partners
from motoboli.partners.errors import EmailUnconfirmedError
from motoboli.partners.models import Partner
from motoboli.partners.queries import get_suspended_partner
from motoboli.payments.bank_references import claim_bank_reference
from motoboli.wallets.errors import InsufficientBalanceError
from motoboli.wallets.models import TransactionStatus, TransactionType, Wallet
from motoboli.wallets.service import lock_wallet, record_transaction, set_transaction_status
from motoboli.withdrawals.messages import build_result_notification
from motoboli.withdrawals.models import Withdrawal
from motoboli.withdrawals.queries import get_withdrawal, has_paid_account
from motoboli.withdrawals.schemas import BankAccount, FullWithdrawalRequest, WithdrawalRequest


async def request_withdrawal(
    session: AsyncSession, partner: Partner, request: WithdrawalRequest, now: datetime
) -> Withdrawal:
    if not partner.is_email_confirmed:
        raise EmailUnconfirmedError
    claim = await claim_idempotency_key(session, partner.id, "/withdrawals", request, now)
    if claim.is_repeat:
        return await get_withdrawal(session, claim.resource_id)
    wallet = await lock_wallet(session, partner.id)
    if request.amount > wallet.available:
        message = f"You can withdraw up to {format_rupees(wallet.available)}"
        details = ErrorDetails(available=wallet.available, fields={"amount": message})
        raise InsufficientBalanceError(message, details)
    return await _debit_wallet(session, claim.resource_id, wallet, request.amount, request, now)


async def file_full_withdrawal(
    session: AsyncSession,
    operator: Partner,
    partner_id: UUID,
    request: FullWithdrawalRequest,
    now: datetime,
) -> Withdrawal:
    """Withdraw for a partner who cannot sign in. The operator never sees the held amount."""
    route = f"/partners/{partner_id}/withdrawals"
    claim = await claim_idempotency_key(session, operator.id, route, request, now)
    if claim.is_repeat:
        return await get_withdrawal(session, claim.resource_id)
    partner = await get_suspended_partner(session, partner_id)
    wallet = await lock_wallet(session, partner.id)
    if wallet.available == 0:
        raise InsufficientBalanceError("This partner has no available balance.")
    record_action(session, operator, "file_withdrawal", claim.resource_id, now)
    return await _debit_wallet(session, claim.resource_id, wallet, wallet.available, request, now)


async def complete_withdrawal(
    session: AsyncSession, operator: Partner, withdrawal_id: UUID, utr: str, now: datetime
) -> None:
    withdrawal = await _lock_pending_withdrawal(session, withdrawal_id)
    withdrawal.transaction.bank_reference = utr
    await _finish_withdrawal(session, withdrawal, TransactionStatus.SUCCESS, now)
    await claim_bank_reference(session, utr, withdrawal_id)
    record_action(session, operator, "complete_withdrawal", withdrawal_id, now)


async def decline_withdrawal(
    session: AsyncSession, operator: Partner, withdrawal_id: UUID, reason: str, now: datetime
) -> None:
    withdrawal = await _lock_pending_withdrawal(session, withdrawal_id)
    withdrawal.transaction.failure_reason = reason
    withdrawal.transaction.reversed_at = now
    await _finish_withdrawal(session, withdrawal, TransactionStatus.FAILED, now)
    record_action(session, operator, "decline_withdrawal", withdrawal_id, now)


async def _debit_wallet(
    session: AsyncSession,
    withdrawal_id: UUID,
    wallet: Wallet,
    amount: int,
    account: BankAccount,
    now: datetime,
) -> Withdrawal:
    withdrawal = Withdrawal(
        **BankAccount.read_fields(account),
        id=withdrawal_id,
        partner_id=wallet.partner_id,
        is_first_payment=not await has_paid_account(session, wallet.partner_id, account),
    )
    withdrawal.transaction = record_transaction(
        session,
        wallet,
        TransactionType.WITHDRAWAL,
        amount,
        withdrawal_id,
        now,
        TransactionStatus.PENDING,
    )
    session.add(withdrawal)
    return withdrawal


async def _lock_pending_withdrawal(session: AsyncSession, withdrawal_id: UUID) -> Withdrawal:
    """Lock the wallet, which guards all its withdrawals, and read the status under that lock."""
    withdrawal = await get_withdrawal(session, withdrawal_id)
    await lock_wallet(session, withdrawal.partner_id)
    await session.refresh(withdrawal.transaction)
    if withdrawal.status != TransactionStatus.PENDING:
        raise ConflictError("This withdrawal has already been completed or declined.")
    return withdrawal


async def _finish_withdrawal(
    session: AsyncSession, withdrawal: Withdrawal, status: TransactionStatus, now: datetime
) -> None:
    wallet = await lock_wallet(session, withdrawal.partner_id)
    set_transaction_status(wallet, withdrawal.transaction, status, now)
    await notify_partners(session, [wallet.partner_id], build_result_notification(withdrawal), now)
