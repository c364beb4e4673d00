import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from motoboli.context import AppContext
from motoboli.payments.models import TopUp
from motoboli.payments.service import (
    RECHECK_INTERVAL,
    apply_payment_result,
    fail_pending_top_up,
    lock_top_up,
)

logger = logging.getLogger(__name__)

PAYMENT_TIMEOUT = timedelta(hours=24)


async def recheck_pending_top_ups(context: AppContext) -> None:
    """Ask the gateway about each top-up whose callback has not arrived."""
    while top_up_id := await _claim_due_top_up(context):
        try:
            await _recheck_top_up(context, top_up_id)
        except Exception:
            logger.exception("The re-check of top-up %s failed", top_up_id)


async def _claim_due_top_up(context: AppContext) -> UUID | None:
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        top_up = await session.scalar(
            select(TopUp)
            .where(TopUp.next_check_at <= now)
            .order_by(TopUp.next_check_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if top_up is None:
            return None
        top_up.next_check_at = now + RECHECK_INTERVAL
        return top_up.id


async def _recheck_top_up(context: AppContext, top_up_id: UUID) -> None:
    result = await context.payment_gateway.get_payment_result(top_up_id)
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        if result is not None:
            await apply_payment_result(session, result, now)
            return
        top_up = await lock_top_up(session, top_up_id)
        is_overdue = now - top_up.transaction.created_at >= PAYMENT_TIMEOUT
        if is_overdue and not top_up.is_awaiting_operator:
            await fail_pending_top_up(session, top_up, "No payment arrived within 24 hours.", now)
