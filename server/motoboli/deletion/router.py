from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auth.dependencies import Account, Operator
from motoboli.core.pagination import Page, PageQuery
from motoboli.deletion import queries, service
from motoboli.deletion.models import DeletionRequest
from motoboli.deletion.schemas import DeletionRequestDetail, PostponedDeletion
from motoboli.dependencies import ReadSession, RequestTime, WriteSession

router = APIRouter(tags=["deletion"])


@router.post("/deletion-requests", status_code=201)
async def request_deletion(
    account: Account, session: WriteSession, now: RequestTime
) -> DeletionRequestDetail:
    request = await service.request_deletion(session, account, now)
    return DeletionRequestDetail.model_validate(request)


@router.delete("/deletion-requests/mine", status_code=204)
async def cancel_deletion(account: Account, session: WriteSession) -> None:
    await service.cancel_deletion(session, account.id)


@router.post("/partners/{partner_id}/deletion-requests", status_code=201)
async def file_partner_deletion(
    partner_id: UUID, operator: Operator, session: WriteSession, now: RequestTime
) -> DeletionRequestDetail:
    """Open a request on behalf of a suspended partner."""
    request = await service.file_deletion_request(session, operator, partner_id, now)
    return DeletionRequestDetail.model_validate(request)


@router.get("/deletion-requests")
async def list_postponed_deletions(
    query: Annotated[PageQuery, Query()],
    _operator: Operator,
    session: ReadSession,
    now: RequestTime,
) -> Page[PostponedDeletion]:
    requests = await queries.list_postponed_deletions(session, query, now)
    return requests.build_page(_build_postponed_deletion, now)


def _build_postponed_deletion(
    request: DeletionRequest, blockers: list[str], payment_reference: str | None
) -> PostponedDeletion:
    fields = DeletionRequestDetail.read_fields(request)
    return PostponedDeletion(
        **fields, partner=request.partner, blockers=blockers, payment_reference=payment_reference
    )
