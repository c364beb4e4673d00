"""Deletion requests. Each change holds the partner's wallet lock, as every payment does."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.audit.service import record_action
from motoboli.bids.queries import count_leading_bids
from motoboli.core.errors import UnauthenticatedError
from motoboli.deletion.errors import (
    DeletionPendingError,
    LastOperatorError,
    LeadingAuctionError,
    WalletNotEmptyError,
)
from motoboli.deletion.models import DeletionRequest, DeletionStatus
from motoboli.deletion.queries import find_deletion_request
from motoboli.partners.models import Partner
from motoboli.partners.queries import get_suspended_partner, lock_active_operators
from motoboli.wallets.service import lock_wallet


async def request_deletion(
    session: AsyncSession, account: Partner, now: datetime
) -> DeletionRequest:
    """Open a request, or return the existing one."""
    wallet = await lock_wallet(session, account.id)
    if existing_request := await find_deletion_request(session, account.id):
        return existing_request
    if await count_leading_bids(session, account.id) > 0:
        raise LeadingAuctionError
    if wallet.total > 0:
        raise WalletNotEmptyError
    if account.is_operator:
        await _check_other_operator_remains(session, account.id)
    request = DeletionRequest(
        id=uuid4(), partner_id=account.id, status=DeletionStatus.OPEN, requested_at=now
    )
    session.add(request)
    await _set_removal_time(session, account.id, request.removal_at)
    return request


async def file_deletion_request(
    session: AsyncSession, operator: Partner, partner_id: UUID, now: datetime
) -> DeletionRequest:
    """Open a request for a suspended partner, who cannot sign in."""
    partner = await get_suspended_partner(session, partner_id)
    record_action(session, operator, "file_deletion_request", partner.id, now)
    return await request_deletion(session, partner, now)


async def cancel_deletion(session: AsyncSession, partner_id: UUID) -> None:
    await lock_wallet(session, partner_id)
    request = await find_deletion_request(session, partner_id)
    if request is None:
        return
    if request.status == DeletionStatus.DONE:
        raise UnauthenticatedError("This account has already been deleted.")
    await session.delete(request)
    await _set_removal_time(session, partner_id, None)


async def check_no_deletion_request(session: AsyncSession, partner_id: UUID) -> None:
    if await find_deletion_request(session, partner_id):
        raise DeletionPendingError


async def reopen_completed_deletion(session: AsyncSession, partner_id: UUID, now: datetime) -> None:
    """Schedule an erased account for erasure again. A balance puts it in the operators' queue."""
    request = await find_deletion_request(session, partner_id)
    if request is not None and request.status == DeletionStatus.DONE:
        request.status = DeletionStatus.OPEN
        await _set_removal_time(session, partner_id, now)


async def _check_other_operator_remains(session: AsyncSession, operator_id: UUID) -> None:
    operators = await lock_active_operators(session)
    if not any(operator.id != operator_id for operator in operators):
        raise LastOperatorError


async def _set_removal_time(
    session: AsyncSession, partner_id: UUID, removal_at: datetime | None
) -> None:
    await session.execute(update(Partner).filter_by(id=partner_id).values(removal_at=removal_at))
