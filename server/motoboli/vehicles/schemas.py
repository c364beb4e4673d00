from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from motoboli.core.fields import Name, OptionalShortText, ShortText, use_error_message
from motoboli.core.schemas import ApiModel
from motoboli.idempotency.schemas import IdempotentRequest
from motoboli.media.schemas import MediaItem
from motoboli.vehicles.inspection import Inspection
from motoboli.vehicles.models import FuelType


class VehicleInput(ApiModel):
    make: ShortText
    model: ShortText
    variant: OptionalShortText = None
    year: StrictInt
    kilometres: Annotated[
        int, Field(strict=True, ge=0, le=999_999), use_error_message("Enter 0 to 9,99,999 km")
    ]
    fuel_type: FuelType
    city: Name
    state: Name
    owners: Annotated[
        int, Field(strict=True, ge=1, le=20), use_error_message("Enter 1 to 20 owners")
    ]
    registration_year: StrictInt | None = None
    inspection: Inspection = Field(default_factory=Inspection)


class VehicleCreateRequest(VehicleInput, IdempotentRequest):
    pass


class VehicleUpdateRequest(VehicleInput):
    """An omitted inspection is kept. A version that is not the stored one gives a conflict."""

    version: StrictInt | None = None


class VehicleSummary(ApiModel):
    id: UUID
    make: str
    model: str
    variant: str | None
    year: int
    kilometres: int
    fuel_type: FuelType
    city: str
    state: str
    thumb_url: str | None
    media_count: int


class VehicleDetail(VehicleSummary):
    """The first photo in media is the cover."""

    owners: int
    registration_year: int | None
    inspection: Inspection
    created_by: UUID
    version: int
    media: list[MediaItem]
