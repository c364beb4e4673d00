from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from motoboli.auctions import limits
from motoboli.core.models import Base
from motoboli.core.queries import has_status
from motoboli.vehicles.models import Vehicle

IS_OPEN_SQL = text("status IN ('scheduled', 'live')")
IS_FINISHED_SQL = text("status IN ('closed', 'cancelled')")


class AuctionStatus(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    CLOSED = auto()
    CANCELLED = auto()


class Auction(Base):
    __tablename__ = "auctions"
    __table_args__ = (
        CheckConstraint("start_at < original_end_at AND original_end_at <= end_at", "schedule"),
        CheckConstraint("0 < base_price AND base_price <= market_value", "prices"),
        CheckConstraint("base_price <= highest_bid", "highest_bid"),
        CheckConstraint("highest_bid <= leader_maximum", "leader_maximum"),
        CheckConstraint("(highest_bid IS NULL) = (highest_bidder_id IS NULL)", "highest_bidder"),
        Index("auctions_open_vehicle_idx", "vehicle_id", unique=True, postgresql_where=IS_OPEN_SQL),
        Index(None, "highest_bidder_id", postgresql_where=text("status = 'live'")),
        Index(None, "status", "end_at", "lot_number"),
        Index(None, "status", "start_at", "lot_number"),
        Index(None, "status", "closed_at", "lot_number", postgresql_where=IS_FINISHED_SQL),
        Index(None, "lot_number", postgresql_where=IS_OPEN_SQL),
        Index(
            "auctions_open_price_idx",
            "status",
            text("COALESCE(highest_bid, base_price)"),
            "lot_number",
            postgresql_where=IS_OPEN_SQL,
        ),
        Index(None, "winner_id", "closed_at", postgresql_where=text("winner_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    lot_number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    status: Mapped[AuctionStatus]
    base_price: Mapped[int]
    market_value: Mapped[int]
    min_increment: Mapped[int]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    original_end_at: Mapped[datetime]
    highest_bid: Mapped[int | None]
    highest_bidder_id: Mapped[UUID | None] = mapped_column(ForeignKey("partners.id"))
    # The highest bidder's proxy maximum and held deposit. Only that partner may see them.
    leader_maximum: Mapped[int | None]
    leader_deposit: Mapped[int] = mapped_column(default=0)
    bid_count: Mapped[int] = mapped_column(default=0)
    winner_id: Mapped[UUID | None] = mapped_column(ForeignKey("partners.id"))
    # The time of the close or the cancellation.
    closed_at: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)
    # Increases with every change to this row that all partners can see.
    version: Mapped[int] = mapped_column(default=0)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))

    vehicle: Mapped[Vehicle] = relationship(lazy="raise")
    vehicle_name: Mapped[str] = column_property(
        select(Vehicle.make + " " + Vehicle.model)
        .where(Vehicle.id == vehicle_id)
        .correlate_except(Vehicle)
        .scalar_subquery(),
        expire_on_flush=False,
    )

    @property
    def minimum_bid(self) -> int:
        return limits.calculate_minimum_bid(self.base_price, self.highest_bid, self.min_increment)

    @property
    def is_end_final(self) -> bool:
        return limits.is_end_final(self.end_at, self.original_end_at)


IS_SCHEDULED = has_status(Auction.status, AuctionStatus.SCHEDULED)
IS_LIVE = has_status(Auction.status, AuctionStatus.LIVE)
IS_OPEN = has_status(Auction.status, AuctionStatus.SCHEDULED, AuctionStatus.LIVE)
