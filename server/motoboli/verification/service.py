"""The changes that operators make to partners' accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.audit.service import record_action
from motoboli.auth.sessions import revoke_sessions
from motoboli.core.errors import ConflictError, NotFoundError
from motoboli.mail.models import MailCategory
from motoboli.mail.service import enqueue_mail
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.partners.queries import lock_partner, lock_partner_by_email
from motoboli.partners.schemas import EmailCorrectionRequest
from motoboli.partners.service import replace_email
from motoboli.realtime.service import publish_access_change
from motoboli.verification import messages


async def verify_partner(
    session: AsyncSession, operator: Partner, partner_id: UUID, now: datetime
) -> Partner:
    partner = await _lock_partner_with_status(session, partner_id, PartnerStatus.PENDING)
    partner.status = PartnerStatus.VERIFIED
    mail = messages.build_verified_mail(partner)
    await enqueue_mail(session, [partner.id], MailCategory.VERIFICATION, mail, now)
    record_action(session, operator, "verify_partner", partner.id, now)
    return partner


async def reject_partner(
    session: AsyncSession, operator: Partner, partner_id: UUID, reason: str, now: datetime
) -> Partner:
    partner = await _lock_partner_with_status(session, partner_id, PartnerStatus.PENDING)
    partner.status = PartnerStatus.REJECTED
    partner.rejection_reason = reason
    mail = messages.build_rejected_mail(partner)
    await enqueue_mail(session, [partner.id], MailCategory.VERIFICATION, mail, now)
    record_action(session, operator, "reject_partner", partner.id, now)
    return partner


async def suspend_partner(
    session: AsyncSession, operator: Partner, partner_id: UUID, reason: str, now: datetime
) -> Partner:
    """Suspend a partner. Their sessions remain, so that their next call can state the reason."""
    partner = await _lock_partner_with_status(session, partner_id, PartnerStatus.VERIFIED)
    partner.status = PartnerStatus.SUSPENDED
    partner.suspension_reason = reason
    publish_access_change(session, partner.id)
    mail = messages.build_suspended_mail(partner)
    await enqueue_mail(session, [partner.id], MailCategory.ACCOUNT, mail, now)
    record_action(session, operator, "suspend_partner", partner.id, now)
    return partner


async def reinstate_partner(
    session: AsyncSession, operator: Partner, partner_id: UUID, now: datetime
) -> Partner:
    partner = await _lock_partner_with_status(session, partner_id, PartnerStatus.SUSPENDED)
    partner.status = PartnerStatus.VERIFIED
    partner.suspension_reason = None
    mail = messages.build_reinstated_mail(partner)
    await enqueue_mail(session, [partner.id], MailCategory.ACCOUNT, mail, now)
    record_action(session, operator, "reinstate_partner", partner.id, now)
    return partner


async def correct_partner_email(
    session: AsyncSession,
    operator: Partner,
    partner_id: UUID,
    request: EmailCorrectionRequest,
    now: datetime,
) -> Partner:
    partner = await _lock_managed_partner(session, partner_id)
    if request.email == partner.email:
        return partner
    if request.previous_email not in (None, partner.email):
        raise ConflictError("This partner's e-mail address has just been changed.")
    await replace_email(session, partner, request.email)
    await revoke_sessions(session, partner.id)
    record_action(session, operator, "correct_partner_email", partner.id, now)
    return partner


async def suspend_operator(session: AsyncSession, email: str) -> None:
    """Only the command line calls this. The row stays, because listings and audit rows name it."""
    operator = await lock_partner_by_email(session, email)
    if operator is None or not operator.is_operator:
        raise NotFoundError("operator")
    operator.status = PartnerStatus.SUSPENDED
    operator.suspension_reason = "Your operator access was removed."
    await revoke_sessions(session, operator.id)


async def _lock_managed_partner(session: AsyncSession, partner_id: UUID) -> Partner:
    partner = await lock_partner(session, partner_id)
    if partner.is_operator or partner.is_erased:
        raise NotFoundError("partner")
    return partner


async def _lock_partner_with_status(
    session: AsyncSession, partner_id: UUID, expected_status: PartnerStatus
) -> Partner:
    partner = await _lock_managed_partner(session, partner_id)
    if partner.status != expected_status:
        raise ConflictError(f"{partner.business_name} is now {partner.status}.")
    return partner
