"""Registration, and the changes that partners make to their own accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.errors import ConflictError
from motoboli.mail.service import delete_partner_mail
from motoboli.partners.errors import EmailTakenError
from motoboli.partners.models import Partner, PartnerRole, PartnerStatus
from motoboli.partners.queries import lock_partner
from motoboli.partners.schemas import PartnerDetails, RegistrationRequest
from motoboli.rate_limits.models import LimitedAction
from motoboli.rate_limits.service import consume_quota
from motoboli.wallets.service import create_wallet


async def create_account(
    session: AsyncSession, request: RegistrationRequest, role: PartnerRole, now: datetime
) -> Partner:
    status = PartnerStatus.VERIFIED if role == PartnerRole.OPERATOR else PartnerStatus.PENDING
    partner = Partner(
        **request.model_dump(by_alias=False),
        role=role,
        status=status,
        created_at=now,
        submitted_at=now,
    )
    session.add(partner)
    await _flush_unique_email(session)
    create_wallet(session, partner.id)
    return partner


async def resubmit_details(
    session: AsyncSession, partner_id: UUID, details: PartnerDetails, now: datetime
) -> Partner:
    partner = await lock_partner(session, partner_id)
    is_unchanged = PartnerDetails.read_fields(partner) == dict(details)
    if partner.status == PartnerStatus.PENDING and is_unchanged:
        return partner  # A retry after a lost response.
    if partner.status != PartnerStatus.REJECTED:
        raise ConflictError("Details can be changed only after our team has rejected them.")
    for field_name, value in details:
        setattr(partner, field_name, value)
    partner.status = PartnerStatus.PENDING
    partner.rejection_reason = None
    partner.submitted_at = now
    return partner


async def change_unconfirmed_email(
    session: AsyncSession, partner_id: UUID, email: str, now: datetime
) -> Partner:
    partner = await lock_partner(session, partner_id)
    if partner.is_email_confirmed:
        raise ConflictError("Your e-mail address is confirmed. Call our team to change it.")
    await consume_quota(session, LimitedAction.EMAIL_CHANGE, str(partner_id), now)
    if email != partner.email:
        await replace_email(session, partner, email)
    return partner


async def replace_email(session: AsyncSession, partner: Partner, email: str) -> None:
    """Set an unconfirmed address, and drop the mail that is queued for the previous one."""
    partner.email = email
    partner.is_email_confirmed = False
    await _flush_unique_email(session)
    await delete_partner_mail(session, partner.id)


async def _flush_unique_email(session: AsyncSession) -> None:
    try:
        await session.flush()
    except IntegrityError:
        raise EmailTakenError from None
