from datetime import date, timedelta
from uuid import UUID

from motoboli.vehicles.inspection import (
    Grade,
    Inspection,
    LoanStatus,
    PartCondition,
    RcStatus,
    VehiclePart,
)

# For each condition, the parts that are not good: (part, grade, note, photo view).
DEFECTS = {
    "clean": [(VehiclePart.BODY, Grade.FAIR, "Light scratches on the front mudguard", "front")],
    "worn": [
        (VehiclePart.BODY, Grade.POOR, "Dent on the left side", "side"),
        (VehiclePart.TYRES, Grade.FAIR, "Rear tyre about 40% left", "rear"),
    ],
    "damaged": [
        (VehiclePart.ENGINE, Grade.POOR, "Oil leak at the head gasket", "engine"),
        (VehiclePart.SUSPENSION, Grade.FAIR, "Fork seals are weeping", "front"),
        (VehiclePart.ELECTRICALS, Grade.POOR, "Battery is dead", "side"),
    ],
}
# For each condition: (RC, loan, days of insurance left, challan amount, key count).
DOCUMENTS = {
    "clean": (RcStatus.ORIGINAL, LoanStatus.NONE, 210, 0, 2),
    "worn": (RcStatus.ORIGINAL, LoanStatus.NOC_AVAILABLE, -40, 1_500, 2),
    "damaged": (RcStatus.DUPLICATE, LoanStatus.NOC_PENDING, -300, 4_000, 1),
}


def build_inspection(condition: str, photo_ids: dict[str, UUID], today: date) -> Inspection:
    """photo_ids maps each photo view to its media id."""
    if condition == "unchecked":
        return Inspection()
    parts = {part: PartCondition(part=part, grade=Grade.GOOD) for part in VehiclePart}
    for part, grade, note, view in DEFECTS[condition]:
        parts[part] = PartCondition(part=part, grade=grade, note=note, media_id=photo_ids[view])
    rc_status, loan_status, insurance_days, challan_amount, key_count = DOCUMENTS[condition]
    return Inspection(
        engine_starts=condition != "damaged",
        parts=list(parts.values()),
        rc_status=rc_status,
        loan_status=loan_status,
        insurance_expires_on=str(today + timedelta(days=insurance_days)),
        challan_amount=challan_amount,
        key_count=key_count,
    )
