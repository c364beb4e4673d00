from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base, build_trigram_index
from motoboli.core.text import build_search_text


class PartnerRole(StrEnum):
    PARTNER = auto()
    OPERATOR = auto()


class PartnerStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()
    SUSPENDED = auto()


class Partner(Base):
    __tablename__ = "partners"
    __table_args__ = (
        Index(None, "email", unique=True, postgresql_where=text("NOT is_erased")),
        Index(None, "status", "submitted_at", "id"),
        build_trigram_index("search_text"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[UUID] = mapped_column(default=uuid4)
    full_name: Mapped[str]
    business_name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    is_email_confirmed: Mapped[bool] = mapped_column(default=False)
    city: Mapped[str]
    licence_no: Mapped[str | None]
    search_text: Mapped[str]
    role: Mapped[PartnerRole]
    status: Mapped[PartnerStatus]
    rejection_reason: Mapped[str | None]
    suspension_reason: Mapped[str | None]
    disabled_mail_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]
    # The time of registration or of the latest resubmission.
    submitted_at: Mapped[datetime]
    # The earliest time of erasure; set only while a deletion request is open.
    removal_at: Mapped[datetime | None] = mapped_column(index=True)
    is_erased: Mapped[bool] = mapped_column(default=False)

    @property
    def is_operator(self) -> bool:
        return self.role == PartnerRole.OPERATOR


@listens_for(Partner, "before_insert")
@listens_for(Partner, "before_update")
def _update_search_text(_mapper: object, _connection: object, partner: Partner) -> None:
    partner.search_text = build_search_text(
        partner.full_name,
        partner.business_name,
        partner.phone,
        partner.email,
        partner.city,
        partner.licence_no,
    )
