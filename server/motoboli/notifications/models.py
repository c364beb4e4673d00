from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base


class NotificationKind(StrEnum):
    OUTBID = auto()
    AUCTION_OPENED = auto()
    AUCTION_CLOSING = auto()
    WON = auto()
    LOST = auto()
    CANCELLED = auto()
    SALE_UPDATED = auto()
    TOP_UP_SUCCEEDED = auto()
    TOP_UP_FAILED = auto()
    WITHDRAWAL_COMPLETED = auto()
    WITHDRAWAL_DECLINED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "partner_id", "created_at", "id"),
        Index("notifications_unread_idx", "partner_id", postgresql_where=text("NOT is_read")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    message: Mapped[str]
    auction_id: Mapped[UUID | None] = mapped_column(ForeignKey("auctions.id"))
    is_read: Mapped[bool]
    created_at: Mapped[datetime]
