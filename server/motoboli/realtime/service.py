"""Publishes events with NOTIFY, which PostgreSQL delivers only if the transaction commits."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from motoboli.auctions.models import Auction
from motoboli.notifications.models import Notification
from motoboli.realtime.schemas import AuctionChange, AuctionEvent, NotificationEvent

PENDING_MESSAGES_KEY = "pending_realtime_messages"
NOTIFY_CHANNELS = select(
    func.pg_notify(
        func.unnest(bindparam("channels", type_=ARRAY(Text))),
        func.unnest(bindparam("payloads", type_=ARRAY(Text))),
    )
)


class Channel(StrEnum):
    # Payload: an event for every socket.
    PUBLIC_EVENTS = auto()
    # Payload: a partner id, a space, and an event for that partner's sockets.
    PARTNER_EVENTS = auto()
    # Payload: the id of a partner whose sockets must authenticate again.
    ACCESS_CHANGES = auto()


def publish_auction_change(session: AsyncSession, auction: Auction, change: AuctionChange) -> None:
    event = AuctionEvent(type="auction", change=change, auction=auction)
    _add_pending_message(session, Channel.PUBLIC_EVENTS, event.model_dump_json())


def publish_notification(session: AsyncSession, notification: Notification) -> None:
    event = NotificationEvent(type="notification", notification=notification)
    payload = f"{notification.partner_id} {event.model_dump_json()}"
    _add_pending_message(session, Channel.PARTNER_EVENTS, payload)


def publish_access_change(session: AsyncSession, partner_id: UUID) -> None:
    _add_pending_message(session, Channel.ACCESS_CHANGES, str(partner_id))


def _add_pending_message(session: AsyncSession, channel: Channel, payload: str) -> None:
    session.info.setdefault(PENDING_MESSAGES_KEY, []).append((channel, payload))


@listens_for(Session, "before_commit")
def _send_pending_messages(session: Session) -> None:
    """Send all the messages of a transaction in one statement."""
    if messages := session.info.pop(PENDING_MESSAGES_KEY, None):
        channels, payloads = zip(*messages, strict=True)
        session.connection().execute(NOTIFY_CHANNELS, {"channels": channels, "payloads": payloads})
