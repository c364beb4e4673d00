import logging
from datetime import timedelta

from sqlalchemy import bindparam, select, update

from motoboli.context import AppContext
from motoboli.mail.models import OutboxEntry
from motoboli.mail.sender import MailDeliveryError

logger = logging.getLogger(__name__)

MAXIMUM_RETRY_DELAY_MINUTES = 60
LOCK_DUE_ENTRY = (
    select(OutboxEntry)
    .where(OutboxEntry.next_attempt_at <= bindparam("now"))
    .order_by(OutboxEntry.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def deliver_outbox(context: AppContext) -> None:
    """Send every due mail. No database connection is held during an SMTP exchange."""
    while entry := await _claim_due_entry(context):
        try:
            await context.mail_sender.send_mail(entry.recipient, entry.mail)
        except MailDeliveryError as error:
            logger.warning("Mail %s failed on attempt %d: %s", entry.id, entry.attempt_count, error)
            continue
        async with context.database.begin_transaction() as session:
            await session.execute(
                update(OutboxEntry).filter_by(id=entry.id).values(next_attempt_at=None)
            )


async def _claim_due_entry(context: AppContext) -> OutboxEntry | None:
    """Schedule the retry before the attempt: that hides the entry from the other workers."""
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        entry = await session.scalar(LOCK_DUE_ENTRY, {"now": now})
        if entry is not None:
            entry.attempt_count += 1
            delay_minutes = min(2**entry.attempt_count, MAXIMUM_RETRY_DELAY_MINUTES)
            entry.next_attempt_at = now + timedelta(minutes=delay_minutes)
        return entry
