from datetime import datetime
from uuid import UUID

from motoboli.core.schemas import ApiModel
from motoboli.deletion.models import DeletionStatus
from motoboli.deletion.rules import ErasureBlocker
from motoboli.partners.schemas import PartnerContact


class DeletionRequestDetail(ApiModel):
    """The account is erased at removalAt or, if that is postponed, by deadlineAt."""

    id: UUID
    partner_id: UUID
    status: DeletionStatus
    requested_at: datetime
    removal_at: datetime
    deadline_at: datetime


class PostponedDeletion(DeletionRequestDetail):
    """paymentReference belongs to the latest top-up. It traces the payer of an erased account."""

    partner: PartnerContact
    blockers: list[ErasureBlocker]
    payment_reference: str | None
