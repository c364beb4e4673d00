from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.core.models import Base
from motoboli.partners.models import Partner
from motoboli.wallets.models import TransactionStatus, WalletTransaction


class Withdrawal(Base):
    """A payment out of a wallet. Its transaction stores the amount and the status."""

    __tablename__ = "withdrawals"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), index=True)
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("wallet_transactions.id"), unique=True)
    account_holder: Mapped[str]
    account_number: Mapped[str]
    ifsc: Mapped[str]
    # True if no withdrawal of this partner had been completed to this account when it was filed.
    is_first_payment: Mapped[bool]

    partner: Mapped[Partner] = relationship(lazy="raise")
    transaction: Mapped[WalletTransaction] = relationship(lazy="raise")

    @property
    def amount(self) -> int:
        return self.transaction.amount

    @property
    def status(self) -> TransactionStatus:
        return self.transaction.status

    @property
    def created_at(self) -> datetime:
        return self.transaction.created_at
