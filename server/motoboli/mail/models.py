from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, composite, mapped_column

from motoboli.core.models import Base
from motoboli.mail.sender import Mail


class MailCategory(StrEnum):
    # Always sent. VERIFICATION is the only category that reaches an unconfirmed address.
    VERIFICATION = auto()
    ACCOUNT = auto()
    # A partner can disable these.
    OUTBID = auto()
    WATCHLIST = auto()
    RESULTS = auto()
    WALLET = auto()


class OutboxEntry(Base):
    __tablename__ = "outbox_entries"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(None, "partner_id", "throttle_key", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    recipient: Mapped[str]
    mail: Mapped[Mail] = composite(
        mapped_column("subject"),
        mapped_column("body"),
        mapped_column("csv_filename"),
        mapped_column("csv_content"),
    )
    throttle_key: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # NULL once the mail is delivered.
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
