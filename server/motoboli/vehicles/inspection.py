"""A vehicle's condition and documents. A missing part or a null field was not checked."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from motoboli.core.fields import MAXIMUM_AMOUNT, OptionalLongText, normalize_with, use_error_message
from motoboli.core.schemas import ApiModel


class VehiclePart(StrEnum):
    ENGINE = auto()
    BODY = auto()
    TYRES = auto()
    BRAKES = auto()
    SUSPENSION = auto()
    ELECTRICALS = auto()


class Grade(StrEnum):
    GOOD = auto()
    FAIR = auto()
    POOR = auto()


class RcStatus(StrEnum):
    """The registration certificate that comes with the vehicle."""

    ORIGINAL = auto()
    DUPLICATE = auto()
    MISSING = auto()


class LoanStatus(StrEnum):
    """An NOC is the lender's no-objection certificate for a repaid loan."""

    NONE = auto()
    NOC_AVAILABLE = auto()
    NOC_PENDING = auto()
    ACTIVE = auto()


class PartCondition(ApiModel):
    part: VehiclePart
    grade: Grade
    note: OptionalLongText = None
    media_id: UUID | None = None


ChallanAmount = Annotated[
    int,
    Field(strict=True, ge=0, le=MAXIMUM_AMOUNT),
    use_error_message("Enter whole rupees, or 0 if there are no challans"),
]
KeyCount = Annotated[int, Field(strict=True, ge=0, le=9), use_error_message("Enter 0 to 9 keys")]
ExpiryDate = Annotated[
    date, normalize_with(date.fromisoformat), use_error_message("Enter a date such as 2027-01-31")
]


class Inspection(ApiModel):
    engine_starts: StrictBool | None = None
    parts: Annotated[list[PartCondition], Field(max_length=len(VehiclePart))] = []
    rc_status: RcStatus | None = None
    loan_status: LoanStatus | None = None
    insurance_expires_on: ExpiryDate | None = None
    challan_amount: ChallanAmount | None = None
    key_count: KeyCount | None = None
