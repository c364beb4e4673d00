from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from motoboli.core.schemas import ApiModel
from motoboli.notifications.models import NotificationKind


class NotificationItem(ApiModel):
    """auctionId is null for a notification about the wallet."""

    id: UUID
    kind: NotificationKind
    title: str
    message: str
    auction_id: UUID | None
    is_read: bool
    created_at: datetime


class MailPreferences(ApiModel):
    """Whether each category is mailed. results covers lost and cancelled auctions."""

    outbid: StrictBool
    watchlist: StrictBool
    results: StrictBool
    wallet: StrictBool
