from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from motoboli.core.clock import INDIAN_STANDARD_TIME
from motoboli.core.errors import ValidationFailedError
from motoboli.vehicles.schemas import VehicleInput

MINIMUM_YEAR = 1980


def validate_vehicle(vehicle: VehicleInput, photo_ids: Collection[UUID], now: datetime) -> None:
    """Check the rules that involve several fields, the vehicle's photos or the date."""
    current_year = now.astimezone(INDIAN_STANDARD_TIME).year
    registration_year = vehicle.registration_year
    parts = vehicle.inspection.parts
    errors = {}
    if not MINIMUM_YEAR <= vehicle.year <= current_year:
        errors["year"] = f"Enter a year from {MINIMUM_YEAR} to {current_year}"
    elif registration_year is not None and not vehicle.year <= registration_year <= current_year:
        errors["registrationYear"] = f"Enter a year from {vehicle.year} to {current_year}"
    if len({part_condition.part for part_condition in parts}) < len(parts):
        errors["inspection.parts"] = "Grade each part only once"
    if any(
        part_condition.media_id and part_condition.media_id not in photo_ids
        for part_condition in parts
    ):
        errors["inspection.parts"] = "A part is linked to a photo that this vehicle does not have"
    if errors:
        raise ValidationFailedError(errors)
