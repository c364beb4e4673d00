from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auth.dependencies import Operator
from motoboli.core.pagination import Page
from motoboli.core.schemas import ReasonRequest
from motoboli.dependencies import ReadSession, RequestTime, WriteSession
from motoboli.partners import queries
from motoboli.partners.schemas import EmailCorrectionRequest, PartnerListQuery, PartnerProfile
from motoboli.verification import service

router = APIRouter(prefix="/partners", tags=["verification"])


@router.get("")
async def list_partners(
    query: Annotated[PartnerListQuery, Query()],
    _operator: Operator,
    session: ReadSession,
    now: RequestTime,
) -> Page[PartnerProfile]:
    partners = await queries.list_partners(session, query)
    return partners.build_page(PartnerProfile.model_validate, now)


@router.post("/{partner_id}/verify")
async def verify_partner(
    partner_id: UUID, operator: Operator, session: WriteSession, now: RequestTime
) -> PartnerProfile:
    partner = await service.verify_partner(session, operator, partner_id, now)
    return PartnerProfile.model_validate(partner)


@router.post("/{partner_id}/reject")
async def reject_partner(
    partner_id: UUID,
    body: ReasonRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> PartnerProfile:
    partner = await service.reject_partner(session, operator, partner_id, body.reason, now)
    return PartnerProfile.model_validate(partner)


@router.post("/{partner_id}/suspend")
async def suspend_partner(
    partner_id: UUID,
    body: ReasonRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> PartnerProfile:
    partner = await service.suspend_partner(session, operator, partner_id, body.reason, now)
    return PartnerProfile.model_validate(partner)


@router.post("/{partner_id}/reinstate")
async def reinstate_partner(
    partner_id: UUID, operator: Operator, session: WriteSession, now: RequestTime
) -> PartnerProfile:
    partner = await service.reinstate_partner(session, operator, partner_id, now)
    return PartnerProfile.model_validate(partner)


@router.put("/{partner_id}/email")
async def correct_partner_email(
    partner_id: UUID,
    body: EmailCorrectionRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> PartnerProfile:
    """Replace a partner's address and revoke their tokens."""
    partner = await service.correct_partner_email(session, operator, partner_id, body, now)
    return PartnerProfile.model_validate(partner)
