from uuid import UUID

from fastapi import APIRouter

from motoboli.auth.dependencies import Operator
from motoboli.dependencies import Context, MediaUrls, ReadSession, RequestTime, WriteSession
from motoboli.vehicles import queries, service
from motoboli.vehicles.responses import build_vehicle_response
from motoboli.vehicles.schemas import VehicleCreateRequest, VehicleDetail, VehicleUpdateRequest

router = APIRouter(prefix="/vehicles", tags=["vehicles"])


@router.post("", status_code=201)
async def create_vehicle(
    body: VehicleCreateRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
    urls: MediaUrls,
) -> VehicleDetail:
    vehicle = await service.create_vehicle(session, operator, body, now)
    return build_vehicle_response(vehicle, urls)


@router.get("/{vehicle_id}")
async def get_vehicle(
    vehicle_id: UUID, _operator: Operator, session: ReadSession, urls: MediaUrls
) -> VehicleDetail:
    return build_vehicle_response(await queries.get_vehicle(session, vehicle_id), urls)


@router.put("/{vehicle_id}")
async def update_vehicle(
    vehicle_id: UUID,
    body: VehicleUpdateRequest,
    operator: Operator,
    session: WriteSession,
    context: Context,
    urls: MediaUrls,
) -> VehicleDetail:
    vehicle = await service.update_vehicle(session, operator, vehicle_id, body, context.clock)
    return build_vehicle_response(vehicle, urls)
