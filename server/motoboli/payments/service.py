from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.clock import Clock
from motoboli.deletion.service import check_no_deletion_request, reopen_completed_deletion
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.notifications.service import notify_partners
from motoboli.payments.errors import AmountMismatchError
from motoboli.payments.gateway import PaymentGateway, PaymentResult
from motoboli.payments.messages import build_result_notification
from motoboli.payments.models import TopUp
from motoboli.payments.queries import get_top_up
from motoboli.payments.schemas import TopUpRequest
from motoboli.wallets.models import TransactionStatus, TransactionType
from motoboli.wallets.service import lock_wallet, record_transaction, set_transaction_status

RECHECK_INTERVAL = timedelta(minutes=30)
PAYMENT_REFERENCE_PREFIX = "MB"


async def create_top_up(
    session: AsyncSession,
    gateway: PaymentGateway,
    partner_id: UUID,
    request: TopUpRequest,
    clock: Clock,
) -> TopUp:
    claim = await claim_idempotency_key(session, partner_id, "/top-ups", request, clock.now())
    top_up_id = claim.resource_id
    if claim.is_repeat:
        return await get_top_up(session, top_up_id)

    # Call the provider first, so that the wallet is not locked during a network request.
    checkout_url = await gateway.start_checkout(top_up_id, request.amount)
    wallet = await lock_wallet(session, partner_id)
    await check_no_deletion_request(session, partner_id)
    now = clock.now()
    transaction = record_transaction(
        session,
        wallet,
        TransactionType.TOP_UP,
        request.amount,
        top_up_id,
        now,
        TransactionStatus.PENDING,
    )
    top_up = TopUp(
        id=top_up_id,
        partner_id=partner_id,
        transaction=transaction,
        checkout_url=checkout_url,
        payment_reference=PAYMENT_REFERENCE_PREFIX + top_up_id.hex[:12].upper(),
        next_check_at=now + RECHECK_INTERVAL,
        updated_at=now,
    )
    session.add(top_up)
    return top_up


async def lock_top_up(session: AsyncSession, top_up_id: UUID) -> TopUp:
    """Lock the wallet, which guards all its top-ups, and read the top-up again under that lock.

    Locking the top-up's own rows first would deadlock with erasure, which starts at the wallet.
    """
    top_up = await get_top_up(session, top_up_id)
    await lock_wallet(session, top_up.partner_id)
    return await get_top_up(session, top_up_id)


async def apply_payment_result(session: AsyncSession, result: PaymentResult, now: datetime) -> None:
    """Credit or fail a top-up, at most once. Callbacks, re-checks and operators all call this."""
    top_up = await lock_top_up(session, result.top_up_id)
    if result.amount != top_up.amount:
        raise AmountMismatchError(top_up.amount)
    if not result.is_paid:
        await fail_pending_top_up(session, top_up, "The payment did not go through.", now)
    elif top_up.status != TransactionStatus.SUCCESS:
        top_up.transaction.failure_reason = None
        await _finish_top_up(session, top_up, TransactionStatus.SUCCESS, now)


async def fail_pending_top_up(
    session: AsyncSession, top_up: TopUp, reason: str, now: datetime
) -> None:
    """top_up must be locked. One that already has a result is left unchanged."""
    if top_up.status == TransactionStatus.PENDING:
        top_up.transaction.failure_reason = reason
        await _finish_top_up(session, top_up, TransactionStatus.FAILED, now)


async def _finish_top_up(
    session: AsyncSession, top_up: TopUp, status: TransactionStatus, now: datetime
) -> None:
    wallet = await lock_wallet(session, top_up.partner_id)
    set_transaction_status(wallet, top_up.transaction, status, now)
    top_up.next_check_at = None
    top_up.updated_at = now
    await notify_partners(session, [top_up.partner_id], build_result_notification(top_up), now)
    await reopen_completed_deletion(session, top_up.partner_id, now)
