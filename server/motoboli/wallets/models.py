from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base


class TransactionType(StrEnum):
    TOP_UP = "topup"
    HOLD = auto()
    RELEASE = auto()
    SETTLE = auto()
    REFUND = auto()
    WITHDRAWAL = auto()


class TransactionStatus(StrEnum):
    PENDING = auto()
    SUCCESS = auto()
    FAILED = auto()


class Wallet(Base):
    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("0 <= held AND held <= total", name="balance"),)

    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), primary_key=True)
    total: Mapped[int] = mapped_column(BigInteger)
    held: Mapped[int] = mapped_column(BigInteger)

    @property
    def available(self) -> int:
        return self.total - self.held


class WalletTransaction(Base):
    __tablename__ = "wallet_transactions"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "partner_id", "created_at", "sequence_number"),
        Index(None, "ref_id", unique=True, postgresql_where=text("type = 'settle'")),
        Index(None, "type", "created_at", postgresql_where=text("status = 'pending'")),
    )
    # Without RETURNING sequence_number, the inserts of one flush are a single batch.
    __mapper_args__ = {"eager_defaults": False}

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Orders the transactions that share a created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("wallets.partner_id"))
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    amount: Mapped[int] = mapped_column(BigInteger)
    # The id of a top-up, a withdrawal or, for every other type, an auction.
    ref_id: Mapped[UUID]
    bank_reference: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    # The time at which amount entered the balance; NULL while it is not part of the balance.
    posted_at: Mapped[datetime | None]
    # The time at which a declined withdrawal, debited at created_at, returned to the balance.
    reversed_at: Mapped[datetime | None]
