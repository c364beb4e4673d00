from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.core.models import Base
from motoboli.partners.models import Partner
from motoboli.wallets.models import TransactionStatus, WalletTransaction


class TopUp(Base):
    """A payment into a wallet. Its transaction stores the amount and the status."""

    __tablename__ = "top_ups"
    __table_args__ = (Index(None, "partner_id", "updated_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("wallet_transactions.id"), unique=True)
    checkout_url: Mapped[str]
    # The short code that a payer writes in the remarks of a bank transfer.
    payment_reference: Mapped[str] = mapped_column(unique=True)
    # The UTR that the partner entered. It is unverified until an operator confirms the transfer.
    claimed_utr: Mapped[str | None] = mapped_column(index=True)
    # NULL once the top-up has a result.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]

    partner: Mapped[Partner] = relationship(lazy="raise")
    transaction: Mapped[WalletTransaction] = relationship(lazy="raise")

    @property
    def amount(self) -> int:
        return self.transaction.amount

    @property
    def status(self) -> TransactionStatus:
        return self.transaction.status

    @property
    def failure_reason(self) -> str | None:
        return self.transaction.failure_reason

    @property
    def is_awaiting_operator(self) -> bool:
        return self.status == TransactionStatus.PENDING and self.claimed_utr is not None


class BankReference(Base):
    """A UTR that has been accepted for a top-up, a withdrawal or the payment of a sale."""

    __tablename__ = "bank_references"

    utr: Mapped[str] = mapped_column(primary_key=True)
    # The id of the top-up, the withdrawal or the sale's auction.
    ref_id: Mapped[UUID]
