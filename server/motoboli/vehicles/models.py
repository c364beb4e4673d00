from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from motoboli.core.models import Base
from motoboli.media.models import Media


class FuelType(StrEnum):
    PETROL = auto()
    ELECTRIC = auto()
    CNG = auto()
    OTHER = auto()


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    make: Mapped[str]
    model: Mapped[str]
    variant: Mapped[str | None]
    year: Mapped[int]
    kilometres: Mapped[int]
    fuel_type: Mapped[FuelType]
    city: Mapped[str]
    state: Mapped[str]
    owners: Mapped[int]
    registration_year: Mapped[int | None]
    # The JSON form of vehicles.inspection.Inspection.
    inspection: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    # Make, model, variant and city, each passed through normalize_search_term.
    search_text: Mapped[str]
    # Make and model, normalised, so that different spellings of one model compare equal.
    model_key: Mapped[str] = mapped_column(index=True)
    version: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    created_at: Mapped[datetime]

    media: Mapped[list[Media]] = relationship(
        lazy="raise", order_by=Media.order, cascade="all, delete-orphan"
    )
