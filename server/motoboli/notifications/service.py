from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.errors import NotFoundError
from motoboli.mail.models import MailCategory
from motoboli.mail.sender import Mail
from motoboli.mail.service import enqueue_mail
from motoboli.notifications.models import Notification, NotificationKind
from motoboli.notifications.schemas import MailPreferences
from motoboli.partners.models import Partner
from motoboli.partners.queries import lock_partner
from motoboli.realtime.service import publish_notification

MAIL_CATEGORIES = {
    NotificationKind.OUTBID: MailCategory.OUTBID,
    NotificationKind.AUCTION_OPENED: MailCategory.WATCHLIST,
    NotificationKind.AUCTION_CLOSING: MailCategory.WATCHLIST,
    NotificationKind.WON: MailCategory.ACCOUNT,
    NotificationKind.SALE_UPDATED: MailCategory.ACCOUNT,
    NotificationKind.LOST: MailCategory.RESULTS,
    NotificationKind.CANCELLED: MailCategory.RESULTS,
    NotificationKind.TOP_UP_SUCCEEDED: MailCategory.WALLET,
    NotificationKind.TOP_UP_FAILED: MailCategory.WALLET,
    NotificationKind.WITHDRAWAL_COMPLETED: MailCategory.WALLET,
    NotificationKind.WITHDRAWAL_DECLINED: MailCategory.WALLET,
}


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    title: str
    message: str
    auction_id: UUID | None = None


async def notify_partners(
    session: AsyncSession, partner_ids: Sequence[UUID], content: NotificationContent, now: datetime
) -> None:
    """Store content in each partner's inbox, send it to their sockets and queue its mail."""
    if not partner_ids:
        return
    mail = Mail(subject=content.title, body=content.message)
    is_throttled = content.kind == NotificationKind.OUTBID
    throttle_key = f"{content.kind}:{content.auction_id}" if is_throttled else None
    await enqueue_mail(session, partner_ids, MAIL_CATEGORIES[content.kind], mail, now, throttle_key)

    for partner_id in partner_ids:
        notification = Notification(
            id=uuid4(), partner_id=partner_id, is_read=False, created_at=now, **vars(content)
        )
        session.add(notification)
        publish_notification(session, notification)


async def mark_notification_read(
    session: AsyncSession, partner_id: UUID, notification_id: UUID
) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.partner_id != partner_id:
        raise NotFoundError("alert")
    notification.is_read = True


async def mark_all_notifications_read(session: AsyncSession, partner_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.partner_id == partner_id, ~Notification.is_read)
        .values(is_read=True)
    )


def get_mail_preferences(partner: Partner) -> MailPreferences:
    disabled_categories = partner.disabled_mail_categories
    return MailPreferences.model_validate(
        {category: category not in disabled_categories for category in MailPreferences.model_fields}
    )


async def set_mail_preferences(
    session: AsyncSession, partner_id: UUID, preferences: MailPreferences
) -> None:
    partner = await lock_partner(session, partner_id)
    partner.disabled_mail_categories = [
        category for category, is_enabled in preferences if not is_enabled
    ]
