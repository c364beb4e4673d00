from enum import StrEnum, auto
from typing import Literal

from pydantic import RootModel

from motoboli.auctions.schemas import AuctionState
from motoboli.core.schemas import ApiModel
from motoboli.notifications.schemas import NotificationItem


class AuctionChange(StrEnum):
    SCHEDULED = auto()
    EDITED = auto()
    OPENED = auto()
    BID = auto()
    CLOSED = auto()
    CANCELLED = auto()


class AuctionEvent(ApiModel):
    type: Literal["auction"]
    change: AuctionChange
    auction: AuctionState


class NotificationEvent(ApiModel):
    type: Literal["notification"]
    notification: NotificationItem


class ConnectionEvent(ApiModel):
    """ready follows authentication. resync means that events were lost: refetch everything."""

    type: Literal["ready", "heartbeat", "resync"]


class RealtimeEvent(RootModel[AuctionEvent | NotificationEvent | ConnectionEvent]):
    """One text frame from the server."""
