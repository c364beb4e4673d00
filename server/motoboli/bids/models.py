from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base


class BidStatus(StrEnum):
    LEADING = auto()
    OUTBID = auto()
    WON = auto()
    LOST = auto()
    VOID = auto()


class Bid(Base):
    __tablename__ = "bids"
    __table_args__ = (
        UniqueConstraint("auction_id", "sequence_number"),
        Index(None, "partner_id", "auction_id", "amount"),
        Index(
            "bids_one_leader_idx",
            "auction_id",
            unique=True,
            postgresql_where=text("status IN ('leading', 'won')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    auction_id: Mapped[UUID] = mapped_column(ForeignKey("auctions.id"))
    # The position of the bid in its auction, from 1.
    sequence_number: Mapped[int]
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    amount: Mapped[int]
    status: Mapped[BidStatus]
    placed_at: Mapped[datetime]
