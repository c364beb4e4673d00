from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auth.dependencies import Operator
from motoboli.bank_transfers import queries, service
from motoboli.bank_transfers.schemas import (
    BankTransferConfirmation,
    BankTransferItem,
    BankTransferListQuery,
)
from motoboli.core.pagination import Page
from motoboli.core.schemas import ReasonRequest
from motoboli.dependencies import ReadSession, RequestTime, WriteSession

router = APIRouter(prefix="/bank-transfers", tags=["bank transfers"])


@router.get("")
async def list_bank_transfers(
    query: Annotated[BankTransferListQuery, Query()],
    _operator: Operator,
    session: ReadSession,
    now: RequestTime,
) -> Page[BankTransferItem]:
    """List reported transfers. A search finds any top-up by its whole reference or UTR."""
    top_ups = await queries.list_bank_transfers(session, query)
    return top_ups.build_page(BankTransferItem.model_validate, now)


@router.post("/{top_up_id}/confirm", status_code=204)
async def confirm_bank_transfer(
    top_up_id: UUID,
    body: BankTransferConfirmation,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> None:
    await service.confirm_transfer(session, operator, top_up_id, body, now)


@router.post("/{top_up_id}/decline", status_code=204)
async def decline_bank_transfer(
    top_up_id: UUID,
    body: ReasonRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> None:
    await service.decline_transfer(session, operator, top_up_id, body.reason, now)
