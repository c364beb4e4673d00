from datetime import datetime
from uuid import UUID

from motoboli.core.fields import Email, Name, OptionalShortText, Phone
from motoboli.core.pagination import PageQuery
from motoboli.core.schemas import ApiModel
from motoboli.partners.models import PartnerRole, PartnerStatus


class PartnerDetails(ApiModel):
    full_name: Name
    business_name: Name
    phone: Phone
    city: Name
    licence_no: OptionalShortText = None


class RegistrationRequest(PartnerDetails):
    email: Email


class EmailChangeRequest(ApiModel):
    email: Email


class EmailCorrectionRequest(EmailChangeRequest):
    """previousEmail, if given, must be the stored address; otherwise the answer is a conflict."""

    previous_email: Email | None = None


class PartnerListQuery(PageQuery):
    status: PartnerStatus = PartnerStatus.PENDING
    search: OptionalShortText = None


class PartnerContact(ApiModel):
    id: UUID
    full_name: str
    business_name: str
    phone: str
    email: str
    city: str
    status: PartnerStatus
    is_erased: bool


class PartnerProfile(PartnerContact):
    auth_subject: UUID
    is_email_confirmed: bool
    licence_no: str | None
    role: PartnerRole
    rejection_reason: str | None
    suspension_reason: str | None
    created_at: datetime
    submitted_at: datetime
    removal_at: datetime | None
