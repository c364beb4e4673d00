from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Boolean, all_, any_, bindparam, delete, exists, func, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.queries import execute_without_orm
from motoboli.mail.models import MailCategory, OutboxEntry
from motoboli.mail.sender import Mail
from motoboli.partners.models import Partner

THROTTLE_WINDOW = timedelta(minutes=10)
OUTBOX_RETENTION = timedelta(days=7)

# The columns that are the same for every recipient, each bound to a parameter of its own name.
SHARED_COLUMNS = {
    name: bindparam(name, type_=OutboxEntry.__table__.columns[name].type)
    for name in (
        "subject",
        "body",
        "csv_filename",
        "csv_content",
        "throttle_key",
        "next_attempt_at",
        "created_at",
    )
}
SELECT_ENTRIES = select(
    func.gen_random_uuid(), Partner.id, Partner.email, *SHARED_COLUMNS.values()
).where(
    Partner.id == any_(bindparam("partner_ids")),
    or_(Partner.is_email_confirmed, bindparam("allows_unconfirmed", type_=Boolean)),
    bindparam("category") != all_(Partner.disabled_mail_categories),
    ~exists().where(
        OutboxEntry.partner_id == Partner.id,
        OutboxEntry.throttle_key == SHARED_COLUMNS["throttle_key"],
        OutboxEntry.created_at > bindparam("throttle_start"),
    ),
)
INSERT_ENTRIES = insert(OutboxEntry).from_select(
    ["id", "partner_id", "recipient", *SHARED_COLUMNS], SELECT_ENTRIES
)


async def enqueue_mail(
    session: AsyncSession,
    partner_ids: Sequence[UUID],
    category: MailCategory,
    mail: Mail,
    now: datetime,
    throttle_key: str | None = None,
) -> None:
    """Add mail to the outbox for each partner who accepts category.

    A partner gets at most one mail with a given throttle_key in THROTTLE_WINDOW.
    """
    parameters = vars(mail) | {
        "next_attempt_at": now,
        "created_at": now,
        "partner_ids": partner_ids,
        "allows_unconfirmed": category == MailCategory.VERIFICATION,
        "category": category,
        "throttle_key": throttle_key,
        "throttle_start": now - THROTTLE_WINDOW,
    }
    await execute_without_orm(session, INSERT_ENTRIES, parameters)


async def delete_partner_mail(session: AsyncSession, partner_id: UUID) -> None:
    await session.execute(delete(OutboxEntry).filter_by(partner_id=partner_id))


async def delete_expired_mail(session: AsyncSession, now: datetime) -> None:
    """Delete old entries, which also ends the retries of an undeliverable one."""
    await session.execute(
        delete(OutboxEntry).where(
            OutboxEntry.created_at < now - OUTBOX_RETENTION, OutboxEntry.attempt_count > 0
        )
    )
