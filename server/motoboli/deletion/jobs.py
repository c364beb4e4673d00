import logging
from uuid import UUID

from motoboli.context import AppContext
from motoboli.deletion.erasure import erase_account
from motoboli.deletion.queries import select_erasable_partner_ids
from motoboli.wallets.service import lock_wallet

logger = logging.getLogger(__name__)


async def erase_due_accounts(context: AppContext) -> None:
    """One account's failure does not block the others; the next run retries it."""
    async with context.database.open_read_session() as session:
        partner_ids = list(await session.scalars(select_erasable_partner_ids(context.clock.now())))
    for partner_id in partner_ids:
        try:
            await _erase_account_if_due(context, partner_id)
        except Exception:
            logger.exception("The erasure of partner %s failed", partner_id)


async def _erase_account_if_due(context: AppContext, partner_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        await lock_wallet(session, partner_id)
        # A payment, a cancellation or another worker may have held the lock first.
        erasable_ids = select_erasable_partner_ids(context.clock.now())
        if await session.scalar(erasable_ids.filter_by(id=partner_id)):
            await erase_account(session, context.signer, partner_id)
