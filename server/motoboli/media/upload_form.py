"""Reads the multipart body in a dependency. An UploadFile parameter is read before any 401."""

import asyncio
import hashlib
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated, BinaryIO
from uuid import UUID

from fastapi import Depends, Request
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from motoboli.auth.dependencies import Operator
from motoboli.core.errors import ValidationFailedError
from motoboli.core.middleware import set_body_limit
from motoboli.dependencies import Context
from motoboli.media.errors import InvalidMediaError
from motoboli.media.photos import MAXIMUM_PHOTO_MEGABYTES
from motoboli.media.schemas import UploadRequest
from motoboli.media.videos import MAXIMUM_VIDEO_BYTES, MAXIMUM_VIDEO_MEGABYTES
from motoboli.vehicles.queries import get_vehicle

MULTIPART_OVERHEAD_BYTES = 16 * 1024
HASH_CHUNK_BYTES = 1024 * 1024
TOO_LARGE_MESSAGE = (
    "This file is too large. "
    f"A photo can be {MAXIMUM_PHOTO_MEGABYTES} MB and a video {MAXIMUM_VIDEO_MEGABYTES} MB."
)
FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "idempotencyKey": {"type": "string"},
    },
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}
}


@dataclass(frozen=True)
class UploadForm:
    file: BinaryIO
    request: UploadRequest


async def read_upload_form(
    request: Request, vehicle_id: UUID, _operator: Operator, context: Context
) -> AsyncIterator[UploadForm]:
    # A saved draft can outlive its vehicle, so report that before reading up to 200 MB.
    async with context.database.open_read_session() as session:
        await get_vehicle(session, vehicle_id)
    set_body_limit(request, MAXIMUM_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES, TOO_LARGE_MESSAGE)
    async with request.form(max_files=1, max_fields=4) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidMediaError("Choose a photo or a video.")
        content_hash = await asyncio.to_thread(_hash_content, upload.file)
        try:
            upload_request = UploadRequest(
                idempotency_key=form.get("idempotencyKey"), content_hash=content_hash
            )
        except ValidationError as error:
            raise ValidationFailedError({"idempotencyKey": error.errors()[0]["msg"]}) from None
        yield UploadForm(upload.file, upload_request)


def _hash_content(file: BinaryIO) -> str:
    digest = hashlib.sha256()
    while chunk := file.read(HASH_CHUNK_BYTES):
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()


Upload = Annotated[UploadForm, Depends(read_upload_form, scope="function")]
