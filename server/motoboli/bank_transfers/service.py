from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.audit.service import record_action
from motoboli.bank_transfers.schemas import BankTransferConfirmation
from motoboli.core.errors import ConflictError
from motoboli.partners.models import Partner
from motoboli.payments.bank_references import claim_bank_reference
from motoboli.payments.errors import UtrUsedError
from motoboli.payments.gateway import PaymentResult
from motoboli.payments.models import BankReference, TopUp
from motoboli.payments.service import apply_payment_result, fail_pending_top_up, lock_top_up
from motoboli.wallets.models import TransactionStatus
from motoboli.wallets.service import lock_wallet, set_transaction_status


async def report_transfer(session: AsyncSession, top_up: TopUp, utr: str, now: datetime) -> None:
    """Put the locked top_up in the operators' queue, even if it has expired or was declined."""
    _check_not_credited(top_up)
    if await session.get(BankReference, utr):
        raise UtrUsedError
    wallet = await lock_wallet(session, top_up.partner_id)
    set_transaction_status(wallet, top_up.transaction, TransactionStatus.PENDING, now)
    top_up.transaction.failure_reason = None
    top_up.claimed_utr = utr
    top_up.updated_at = now


async def confirm_transfer(
    session: AsyncSession,
    operator: Partner,
    top_up_id: UUID,
    confirmation: BankTransferConfirmation,
    now: datetime,
) -> None:
    top_up = await lock_top_up(session, top_up_id)
    _check_not_credited(top_up)
    result = PaymentResult(top_up_id, confirmation.amount, is_paid=True)
    await apply_payment_result(session, result, now)
    await claim_bank_reference(session, confirmation.utr, top_up_id)
    top_up.transaction.bank_reference = confirmation.utr
    record_action(session, operator, "confirm_bank_transfer", top_up_id, now)


async def decline_transfer(
    session: AsyncSession, operator: Partner, top_up_id: UUID, reason: str, now: datetime
) -> None:
    top_up = await lock_top_up(session, top_up_id)
    if top_up.status != TransactionStatus.PENDING:
        raise ConflictError("This top-up is no longer pending.")
    await fail_pending_top_up(session, top_up, reason, now)
    record_action(session, operator, "decline_bank_transfer", top_up_id, now)


def _check_not_credited(top_up: TopUp) -> None:
    if top_up.status == TransactionStatus.SUCCESS:
        raise ConflictError("This top-up has already been credited.")
