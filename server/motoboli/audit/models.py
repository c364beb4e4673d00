from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base


class AuditEvent(Base):
    """One operator action. It holds ids only, so data deletion leaves it unchanged."""

    __tablename__ = "audit_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    action: Mapped[str]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime]
