from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.locks import lock_open_auction_of_vehicle
from motoboli.auctions.models import Auction
from motoboli.auctions.rules import has_started
from motoboli.audit.service import record_action
from motoboli.core.clock import Clock
from motoboli.core.errors import ConflictError
from motoboli.core.text import build_search_text, normalize_search_term
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.media.models import MediaKind
from motoboli.partners.models import Partner
from motoboli.realtime.schemas import AuctionChange
from motoboli.realtime.service import publish_auction_change
from motoboli.sales.queries import is_vehicle_sold
from motoboli.vehicles.models import Vehicle
from motoboli.vehicles.queries import get_vehicle
from motoboli.vehicles.rules import validate_vehicle
from motoboli.vehicles.schemas import VehicleCreateRequest, VehicleInput, VehicleUpdateRequest


@dataclass(frozen=True)
class VehicleLock:
    vehicle: Vehicle
    scheduled_auction: Auction | None


async def create_vehicle(
    session: AsyncSession, operator: Partner, request: VehicleCreateRequest, now: datetime
) -> Vehicle:
    claim = await claim_idempotency_key(session, operator.id, "/vehicles", request, now)
    if claim.is_repeat:
        return await get_vehicle(session, claim.resource_id)
    vehicle = Vehicle(
        id=claim.resource_id,
        inspection={},
        media=[],
        version=1,
        created_by=operator.id,
        created_at=now,
    )
    _apply_input(vehicle, request, now)
    session.add(vehicle)
    record_action(session, operator, "create_vehicle", vehicle.id, now)
    return vehicle


async def update_vehicle(
    session: AsyncSession,
    operator: Partner,
    vehicle_id: UUID,
    request: VehicleUpdateRequest,
    clock: Clock,
) -> Vehicle:
    vehicle = await get_vehicle(session, vehicle_id, lock=True)
    _apply_input(vehicle, request, clock.now())
    # A request that changes nothing is a retry of a stored update, so it cannot conflict.
    if not session.is_modified(vehicle):
        return vehicle
    lock = await _lock_for_edit(session, vehicle, clock)
    if request.version not in (None, vehicle.version):
        raise ConflictError("Another operator has changed this vehicle. Open it again to edit it.")
    vehicle.version += 1
    record_vehicle_edit(session, operator, "update_vehicle", lock, clock.now())
    return vehicle


async def lock_editable_vehicle(
    session: AsyncSession, vehicle_id: UUID, clock: Clock
) -> VehicleLock:
    """Lock a vehicle that is neither live nor sold, and its scheduled auction, in that order."""
    vehicle = await get_vehicle(session, vehicle_id, lock=True)
    return await _lock_for_edit(session, vehicle, clock)


def record_vehicle_edit(
    session: AsyncSession, operator: Partner, action: str, lock: VehicleLock, now: datetime
) -> None:
    """Audit an edit of a locked vehicle, and publish it for the vehicle's scheduled auction.

    The auction keeps its version, because the edit form sends that after it saves the vehicle.
    """
    record_action(session, operator, action, lock.vehicle.id, now)
    if lock.scheduled_auction:
        publish_auction_change(session, lock.scheduled_auction, AuctionChange.EDITED)


async def _lock_for_edit(session: AsyncSession, vehicle: Vehicle, clock: Clock) -> VehicleLock:
    """Lock the open auction of a locked vehicle, so that it cannot open before the commit."""
    auction = await lock_open_auction_of_vehicle(session, vehicle.id)
    if auction is not None and has_started(auction, clock.now()):
        raise ConflictError("This vehicle is in a live auction.")
    if await is_vehicle_sold(session, vehicle.id):
        raise ConflictError("This vehicle has been sold.")
    return VehicleLock(vehicle, auction)


def _apply_input(vehicle: Vehicle, values: VehicleInput, now: datetime) -> None:
    photo_ids = [media.id for media in vehicle.media if media.kind == MediaKind.PHOTO]
    validate_vehicle(values, photo_ids, now)
    for field_name in VehicleInput.model_fields.keys() - {"inspection"}:
        setattr(vehicle, field_name, getattr(values, field_name))
    if "inspection" in values.model_fields_set:
        vehicle.inspection = values.inspection.model_dump(mode="json")
    vehicle.search_text = build_search_text(values.make, values.model, values.variant, values.city)
    vehicle.model_key = normalize_search_term(values.make + values.model)
