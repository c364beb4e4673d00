from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auth.dependencies import Operator, VerifiedPartner
from motoboli.core.pagination import Page, PageQuery
from motoboli.core.schemas import ReasonRequest
from motoboli.dependencies import ReadSession, RequestTime, WriteSession
from motoboli.withdrawals import queries, service
from motoboli.withdrawals.schemas import (
    FullWithdrawalRequest,
    SavedBankAccount,
    WithdrawalCompletion,
    WithdrawalDetail,
    WithdrawalItem,
    WithdrawalRequest,
)

router = APIRouter(tags=["withdrawals"])


@router.post("/withdrawals", status_code=201)
async def request_withdrawal(
    body: WithdrawalRequest, partner: VerifiedPartner, session: WriteSession, now: RequestTime
) -> WithdrawalDetail:
    withdrawal = await service.request_withdrawal(session, partner, body, now)
    return WithdrawalDetail.model_validate(withdrawal)


@router.get("/withdrawals/saved-account")
async def get_saved_bank_account(
    partner: VerifiedPartner, session: ReadSession
) -> SavedBankAccount:
    return SavedBankAccount(account=await queries.find_latest_completed(session, partner.id))


@router.post("/partners/{partner_id}/withdrawals", status_code=201)
async def file_partner_withdrawal(
    partner_id: UUID,
    body: FullWithdrawalRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> WithdrawalDetail:
    """Withdraw the available balance of a suspended or erased partner."""
    withdrawal = await service.file_full_withdrawal(session, operator, partner_id, body, now)
    return WithdrawalDetail.model_validate(withdrawal)


@router.get("/withdrawals")
async def list_withdrawals(
    query: Annotated[PageQuery, Query()],
    _operator: Operator,
    session: ReadSession,
    now: RequestTime,
) -> Page[WithdrawalItem]:
    """List the withdrawals that await payment."""
    withdrawals = await queries.list_pending_withdrawals(session, query)
    return withdrawals.build_page(WithdrawalItem.model_validate, now)


@router.post("/withdrawals/{withdrawal_id}/complete", status_code=204)
async def complete_withdrawal(
    withdrawal_id: UUID,
    body: WithdrawalCompletion,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> None:
    await service.complete_withdrawal(session, operator, withdrawal_id, body.utr, now)


@router.post("/withdrawals/{withdrawal_id}/decline", status_code=204)
async def decline_withdrawal(
    withdrawal_id: UUID,
    body: ReasonRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> None:
    await service.decline_withdrawal(session, operator, withdrawal_id, body.reason, now)
