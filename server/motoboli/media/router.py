import asyncio
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from motoboli.auth.dependencies import Operator
from motoboli.core.errors import ForbiddenError, NotFoundError
from motoboli.dependencies import Context, MediaUrls, WriteSession
from motoboli.media import service
from motoboli.media.files import delete_media_files, store_media_files
from motoboli.media.schemas import MediaItem
from motoboli.media.upload_form import UPLOAD_OPENAPI, Upload
from motoboli.media.urls import is_media_url_valid
from motoboli.vehicles.responses import build_media_item, build_vehicle_response
from motoboli.vehicles.schemas import VehicleDetail

FILE_HEADERS = {"Cache-Control": "private, max-age=604800, immutable"}

router = APIRouter(tags=["media"])


@router.post("/vehicles/{vehicle_id}/media", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def upload_media(
    vehicle_id: UUID, operator: Operator, upload: Upload, context: Context, urls: MediaUrls
) -> MediaItem:
    async with context.media_semaphore:
        new_media = await store_media_files(context.media_storage, upload.file)
    async with context.database.begin_transaction() as session:
        try:
            media = await service.attach_media(
                session, operator, vehicle_id, new_media, upload.request, context.clock
            )
            await session.flush()
        # This excludes an error of the commit itself, after which the row may exist.
        except Exception:
            await delete_media_files(context.media_storage, new_media)
            raise
    if media is not new_media:
        await delete_media_files(context.media_storage, new_media)
    return build_media_item(media.read_columns(), urls)


@router.delete("/vehicles/{vehicle_id}/media/{media_id}", status_code=204)
async def delete_media(
    vehicle_id: UUID, media_id: UUID, operator: Operator, context: Context
) -> None:
    async with context.database.begin_transaction() as session:
        media = await service.detach_media(session, operator, vehicle_id, media_id, context.clock)
    await delete_media_files(context.media_storage, media)


@router.post("/vehicles/{vehicle_id}/media/{media_id}/cover")
async def set_cover_photo(
    vehicle_id: UUID,
    media_id: UUID,
    operator: Operator,
    session: WriteSession,
    context: Context,
    urls: MediaUrls,
) -> VehicleDetail:
    vehicle = await service.set_cover_photo(session, operator, vehicle_id, media_id, context.clock)
    return build_vehicle_response(vehicle, urls)


@router.api_route("/media/{file_name}", methods=["GET", "HEAD"], include_in_schema=False)
async def get_media_file(
    file_name: str, context: Context, expires: int = 0, signature: str = ""
) -> FileResponse:
    if not is_media_url_valid(context.signer, file_name, expires, signature, context.clock.now()):
        raise ForbiddenError("This link is not valid or has expired.")
    path = context.media_storage.get_path(file_name)
    if not await asyncio.to_thread(path.is_file):
        raise NotFoundError("photo or video")
    return FileResponse(path, headers=FILE_HEADERS)
