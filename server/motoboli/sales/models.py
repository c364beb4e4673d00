from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.auctions.models import Auction
from motoboli.core.models import Base
from motoboli.partners.models import Partner


class SaleStatus(StrEnum):
    PAYMENT_DUE = auto()
    PAID = auto()
    COLLECTED = auto()
    FORFEITED = auto()
    REFUNDED = auto()


class Sale(Base):
    __tablename__ = "sales"
    __table_args__ = (
        CheckConstraint("0 < deposit AND deposit <= price", "deposit"),
        Index(
            "sales_unfinished_idx",
            "created_at",
            "auction_id",
            postgresql_where=text("status IN ('payment_due', 'paid')"),
        ),
    )

    auction_id: Mapped[UUID] = mapped_column(ForeignKey("auctions.id"), primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), index=True)
    status: Mapped[SaleStatus]
    price: Mapped[int]
    # The settled deposit, less any excess over price, which is refunded at the close.
    deposit: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(index=True)
    paid_at: Mapped[datetime | None]
    # The time at which the sale was collected, forfeited or refunded.
    finished_at: Mapped[datetime | None]

    auction: Mapped[Auction] = relationship(lazy="raise")
    partner: Mapped[Partner] = relationship(lazy="raise")

    @property
    def balance(self) -> int:
        """The part of price that is paid outside the wallet."""
        return self.price - self.deposit
