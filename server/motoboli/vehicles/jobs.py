from datetime import timedelta

from motoboli.context import AppContext
from motoboli.media.files import delete_media_files
from motoboli.vehicles.queries import lock_unlisted_vehicles

UNLISTED_VEHICLE_RETENTION = timedelta(days=7)


async def delete_unlisted_vehicles(context: AppContext) -> None:
    """Delete the vehicles of abandoned drafts, and then their files."""
    created_before = context.clock.now() - UNLISTED_VEHICLE_RETENTION
    async with context.database.begin_transaction() as session:
        vehicles = await lock_unlisted_vehicles(session, created_before)
        for vehicle in vehicles:
            await session.delete(vehicle)
    for vehicle in vehicles:
        for media in vehicle.media:
            await delete_media_files(context.media_storage, media)
