from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from motoboli.core.models import Base


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (Index(None, "vehicle_id", "order"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    kind: Mapped[MediaKind]
    file_name: Mapped[str]
    thumbnail_name: Mapped[str]
    order: Mapped[int]
    duration_sec: Mapped[int | None]
