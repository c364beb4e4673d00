from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.core.models import Base, build_trigram_index
from motoboli.media.models import Media


class FuelType(StrEnum):
    PETROL = auto()
    ELECTRIC = auto()
    CNG = auto()
    OTHER = auto()


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        build_trigram_index("search_text"),
        Index("vehicles_make_idx", text("lower(make)")),
        Index("vehicles_city_idx", text("lower(city)")),
        Index(None, "created_at", postgresql_where=text("NOT was_listed")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    make: Mapped[str]
    model: Mapped[str]
    variant: Mapped[str | None]
    year: Mapped[int] = mapped_column(index=True)
    kilometres: Mapped[int] = mapped_column(index=True)
    fuel_type: Mapped[FuelType]
    city: Mapped[str]
    state: Mapped[str]
    owners: Mapped[int]
    registration_year: Mapped[int | None]
    # The JSON form of vehicles.inspection.Inspection.
    inspection: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    search_text: Mapped[str]
    # Make and model, normalized, so that different spellings of one model compare equal.
    model_key: Mapped[str] = mapped_column(index=True)
    was_listed: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    created_at: Mapped[datetime]

    media: Mapped[list[Media]] = relationship(
        lazy="raise", order_by=Media.order, cascade="all, delete-orphan"
    )
