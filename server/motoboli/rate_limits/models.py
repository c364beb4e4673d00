from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base


class LimitedAction(StrEnum):
    CLIENT_REQUEST = auto()
    CODE_REQUEST = auto()
    WRONG_CODE = auto()
    EMAIL_CHANGE = auto()
    STATEMENT_REQUEST = auto()


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "subject", "action", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # A partner id, or the keyed hash of an e-mail address or of a client network.
    subject: Mapped[str]
    action: Mapped[LimitedAction]
    created_at: Mapped[datetime] = mapped_column(index=True)
