from motoboli.media.models import Media, MediaKind
from motoboli.media.schemas import MediaFields, MediaItem
from motoboli.media.urls import MediaUrlBuilder
from motoboli.vehicles.models import Vehicle
from motoboli.vehicles.schemas import VehicleDetail, VehicleRecord


def build_vehicle_detail(vehicle: Vehicle, urls: MediaUrlBuilder) -> VehicleDetail:
    media = [build_media_item(item, urls) for item in vehicle.media]
    photos = [item for item in media if item.kind == MediaKind.PHOTO]
    return VehicleDetail(
        **VehicleRecord.read_fields(vehicle),
        media=media,
        media_count=len(media),
        thumb_url=photos[0].thumb_url if photos else None,
    )


def build_media_item(media: Media, urls: MediaUrlBuilder) -> MediaItem:
    return MediaItem(
        **MediaFields.read_fields(media),
        url=urls.build_url(media.file_name),
        thumb_url=urls.build_url(media.thumbnail_name),
    )
