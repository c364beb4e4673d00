from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from motoboli.core.errors import NotFoundError
from motoboli.vehicles.models import Vehicle

SELECT_VEHICLES = select(Vehicle).options(selectinload(Vehicle.media))


async def get_vehicle(session: AsyncSession, vehicle_id: UUID, *, lock: bool = False) -> Vehicle:
    statement = SELECT_VEHICLES.where(Vehicle.id == vehicle_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    vehicle = await session.scalar(statement.execution_options(populate_existing=True))
    if vehicle is None:
        raise NotFoundError("vehicle")
    return vehicle


async def lock_unlisted_vehicles(
    session: AsyncSession, created_before: datetime
) -> Sequence[Vehicle]:
    statement = SELECT_VEHICLES.where(Vehicle.created_at <= created_before, ~Vehicle.was_listed)
    return (await session.scalars(statement.with_for_update(skip_locked=True))).all()
