from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.core.models import Base
from motoboli.deletion.rules import CANCELLATION_PERIOD, ERASURE_DEADLINE
from motoboli.partners.models import Partner


class DeletionStatus(StrEnum):
    OPEN = auto()
    DONE = auto()


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), unique=True)
    status: Mapped[DeletionStatus]
    requested_at: Mapped[datetime]

    partner: Mapped[Partner] = relationship(lazy="raise")

    @property
    def removal_at(self) -> datetime:
        return self.requested_at + CANCELLATION_PERIOD

    @property
    def deadline_at(self) -> datetime:
        return self.requested_at + ERASURE_DEADLINE
