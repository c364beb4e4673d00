"""Publishes events with NOTIFY, which PostgreSQL delivers only if the transaction commits."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.auctions.schemas import AuctionState
from motoboli.notifications.models import Notification
from motoboli.notifications.schemas import NotificationItem
from motoboli.realtime.schemas import AuctionChange, AuctionEvent, NotificationEvent

NOTIFY_CHANNEL = select(
    func.pg_notify(bindparam("channel"), func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class Channel(StrEnum):
    # Payload: an event for every socket.
    PUBLIC_EVENTS = auto()
    # Payload: a partner id, a space, and an event for that partner's sockets.
    PARTNER_EVENTS = auto()
    # Payload: the id of a partner whose sockets must authenticate again.
    ACCESS_CHANGES = auto()


async def publish_auction_change(
    session: AsyncSession, auction: Auction, change: AuctionChange
) -> None:
    event = AuctionEvent(
        type="auction", change=change, auction=AuctionState.model_validate(auction)
    )
    await _notify_channel(session, Channel.PUBLIC_EVENTS, [event.model_dump_json()])


async def publish_notifications(
    session: AsyncSession, notifications: Sequence[Notification]
) -> None:
    payloads = []
    for notification in notifications:
        item = NotificationItem.model_validate(notification)
        event = NotificationEvent(type="notification", notification=item)
        payloads.append(f"{notification.partner_id} {event.model_dump_json()}")
    await _notify_channel(session, Channel.PARTNER_EVENTS, payloads)


async def publish_access_change(session: AsyncSession, partner_id: UUID) -> None:
    await _notify_channel(session, Channel.ACCESS_CHANGES, [str(partner_id)])


async def _notify_channel(session: AsyncSession, channel: Channel, payloads: list[str]) -> None:
    await session.execute(NOTIFY_CHANNEL, {"channel": channel, "payloads": payloads})
