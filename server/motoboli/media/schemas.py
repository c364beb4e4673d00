from uuid import UUID

from motoboli.core.schemas import ApiModel
from motoboli.idempotency.schemas import IdempotentRequest
from motoboli.media.models import MediaKind


class UploadRequest(IdempotentRequest):
    """The parts of a multipart upload that identify a retry."""

    content_hash: str


class MediaItem(ApiModel):
    """url and thumbUrl are relative to the API's address."""

    id: UUID
    vehicle_id: UUID
    kind: MediaKind
    order: int
    duration_sec: int | None
    url: str
    thumb_url: str
