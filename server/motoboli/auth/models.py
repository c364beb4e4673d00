from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.core.models import Base
from motoboli.partners.models import Partner


class AuthSession(Base):
    """The row that a token names. Deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    partner: Mapped[Partner] = relationship(lazy="raise")


class SignInCode(Base):
    """The newest one-time code of an e-mail address."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
