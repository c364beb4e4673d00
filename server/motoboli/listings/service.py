"""The changes that operators make to auctions."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.locks import lock_auction
from motoboli.auctions.models import Auction, AuctionStatus
from motoboli.auctions.rules import has_ended, has_started
from motoboli.auctions.service import cancel_auction, open_auction, publish_new_version
from motoboli.audit.service import record_action
from motoboli.core.clock import Clock
from motoboli.core.errors import ConflictError
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.listings.rules import calculate_start, validate_terms
from motoboli.listings.schemas import AuctionCreateRequest, AuctionTerms, AuctionUpdateRequest
from motoboli.partners.models import Partner
from motoboli.realtime.schemas import AuctionChange
from motoboli.vehicles.service import lock_editable_vehicle


async def create_listing(
    session: AsyncSession, operator: Partner, request: AuctionCreateRequest, clock: Clock
) -> UUID:
    """Schedule an auction and return its id."""
    claim = await claim_idempotency_key(session, operator.id, "/auctions", request, clock.now())
    if claim.is_repeat:
        return claim.resource_id
    lock = await lock_editable_vehicle(session, request.vehicle_id, clock)
    if lock.scheduled_auction:
        raise ConflictError("This vehicle already has a scheduled auction.")

    now = clock.now()
    auction = Auction(
        id=claim.resource_id,
        vehicle=lock.vehicle,
        status=AuctionStatus.SCHEDULED,
        created_by=operator.id,
    )
    _apply_terms(auction, request, now)
    lock.vehicle.was_listed = True
    session.add(auction)
    await session.flush()
    await session.refresh(auction, ["vehicle_name"])
    record_action(session, operator, "create_auction", auction.id, now)
    await _publish_schedule(session, auction, AuctionChange.SCHEDULED, now)
    return auction.id


async def update_listing(
    session: AsyncSession,
    operator: Partner,
    auction_id: UUID,
    request: AuctionUpdateRequest,
    clock: Clock,
) -> None:
    auction = await lock_auction(session, auction_id)
    now = clock.now()
    if has_started(auction, now):
        raise ConflictError("Only an auction that has not started can be edited.")
    _apply_terms(auction, request, now)
    # A request that changes nothing is a retry of a stored update, whatever its version.
    if not session.is_modified(auction):
        return
    if request.version not in (None, auction.version):
        raise ConflictError("Another operator has changed this listing. Open it again to edit it.")
    record_action(session, operator, "update_auction", auction.id, now)
    await _publish_schedule(session, auction, AuctionChange.EDITED, now)


async def cancel_listing(
    session: AsyncSession, operator: Partner, auction_id: UUID, reason: str | None, clock: Clock
) -> None:
    auction = await lock_auction(session, auction_id)
    now = clock.now()
    if has_ended(auction, now):
        raise ConflictError("This auction has already closed or been cancelled.")
    await cancel_auction(session, auction, reason, now)
    record_action(session, operator, "cancel_auction", auction.id, now)


def _apply_terms(auction: Auction, terms: AuctionTerms, now: datetime) -> None:
    validate_terms(terms, now)
    auction.base_price = terms.base_price
    auction.market_value = terms.market_value
    auction.min_increment = terms.min_increment
    auction.start_at = calculate_start(terms, now).astimezone(UTC)
    auction.end_at = auction.original_end_at = terms.end_at.astimezone(UTC)


async def _publish_schedule(
    session: AsyncSession, auction: Auction, change: AuctionChange, now: datetime
) -> None:
    if has_started(auction, now):
        await open_auction(session, auction, now)
    else:
        publish_new_version(session, auction, change)
