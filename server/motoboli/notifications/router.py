from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auth.dependencies import VerifiedPartner
from motoboli.core.pagination import Page, PageQuery
from motoboli.core.schemas import ItemCount
from motoboli.dependencies import ReadSession, RequestTime, WriteSession
from motoboli.notifications import queries, service
from motoboli.notifications.schemas import MailPreferences, NotificationItem

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    query: Annotated[PageQuery, Query()],
    partner: VerifiedPartner,
    session: ReadSession,
    now: RequestTime,
) -> Page[NotificationItem]:
    notifications = await queries.list_notifications(session, partner.id, query)
    return notifications.build_page(NotificationItem.model_validate, now)


@router.get("/unread-count")
async def get_unread_count(partner: VerifiedPartner, session: ReadSession) -> ItemCount:
    return ItemCount(count=await queries.count_unread_notifications(session, partner.id))


@router.post("/read", status_code=204)
async def mark_all_notifications_read(partner: VerifiedPartner, session: WriteSession) -> None:
    await service.mark_all_notifications_read(session, partner.id)


@router.post("/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, partner: VerifiedPartner, session: WriteSession
) -> None:
    await service.mark_notification_read(session, partner.id, notification_id)


@router.get("/mail-preferences")
async def get_mail_preferences(partner: VerifiedPartner) -> MailPreferences:
    return service.get_mail_preferences(partner)


@router.put("/mail-preferences")
async def set_mail_preferences(
    body: MailPreferences, partner: VerifiedPartner, session: WriteSession
) -> MailPreferences:
    await service.set_mail_preferences(session, partner.id, body)
    return body
