from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.clock import Clock
from motoboli.core.errors import ConflictError, NotFoundError
from motoboli.idempotency.service import claim_idempotency_key
from motoboli.media.errors import MediaLimitError
from motoboli.media.models import Media, MediaKind
from motoboli.media.schemas import UploadRequest
from motoboli.partners.models import Partner
from motoboli.vehicles.inspection import Inspection
from motoboli.vehicles.models import Vehicle
from motoboli.vehicles.queries import get_vehicle
from motoboli.vehicles.service import lock_editable_vehicle, record_vehicle_edit

MAXIMUM_COUNTS = {MediaKind.PHOTO: 12, MediaKind.VIDEO: 2}


async def attach_media(
    session: AsyncSession,
    operator: Partner,
    vehicle_id: UUID,
    media: Media,
    request: UploadRequest,
    clock: Clock,
) -> Media:
    """Append media to the vehicle and return it. A repeated request returns the first item."""
    route = f"/vehicles/{vehicle_id}/media"
    claim = await claim_idempotency_key(session, operator.id, route, request, clock.now())
    if claim.is_repeat:
        return _get_media(await get_vehicle(session, vehicle_id), claim.resource_id)

    lock = await lock_editable_vehicle(session, vehicle_id, clock)
    vehicle = lock.vehicle
    maximum_count = MAXIMUM_COUNTS[media.kind]
    if sum(item.kind == media.kind for item in vehicle.media) >= maximum_count:
        raise MediaLimitError(f"A listing can have at most {maximum_count} {media.kind}s.")
    media.id = claim.resource_id
    media.order = len(vehicle.media)
    vehicle.media.append(media)
    record_vehicle_edit(session, operator, "add_media", lock, clock.now())
    return media


async def detach_media(
    session: AsyncSession, operator: Partner, vehicle_id: UUID, media_id: UUID, clock: Clock
) -> Media:
    lock = await lock_editable_vehicle(session, vehicle_id, clock)
    vehicle = lock.vehicle
    media = _get_media(vehicle, media_id)
    vehicle.media.remove(media)
    _renumber_media(vehicle.media)
    _unlink_inspection_photo(vehicle, media_id)
    record_vehicle_edit(session, operator, "remove_media", lock, clock.now())
    return media


async def set_cover_photo(
    session: AsyncSession, operator: Partner, vehicle_id: UUID, media_id: UUID, clock: Clock
) -> Vehicle:
    lock = await lock_editable_vehicle(session, vehicle_id, clock)
    vehicle = lock.vehicle
    cover = _get_media(vehicle, media_id)
    if cover.kind != MediaKind.PHOTO:
        raise ConflictError("Only a photo can be the cover.")
    vehicle.media = [cover, *(media for media in vehicle.media if media is not cover)]
    _renumber_media(vehicle.media)
    record_vehicle_edit(session, operator, "set_cover_photo", lock, clock.now())
    return vehicle


def _get_media(vehicle: Vehicle, media_id: UUID) -> Media:
    for media in vehicle.media:
        if media.id == media_id:
            return media
    raise NotFoundError("photo or video")


def _renumber_media(media_items: list[Media]) -> None:
    for index, media in enumerate(media_items):
        media.order = index


def _unlink_inspection_photo(vehicle: Vehicle, media_id: UUID) -> None:
    inspection = Inspection.model_validate(vehicle.inspection)
    for part_condition in inspection.parts:
        if part_condition.media_id == media_id:
            part_condition.media_id = None
    vehicle.inspection = inspection.model_dump(mode="json")
