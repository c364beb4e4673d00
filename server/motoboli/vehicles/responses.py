from motoboli.core.schemas import Fields
from motoboli.media.models import MediaKind
from motoboli.media.schemas import MediaItem
from motoboli.media.urls import MediaUrlBuilder
from motoboli.vehicles.models import Vehicle
from motoboli.vehicles.schemas import VehicleDetail


def build_vehicle_response(vehicle: Vehicle, urls: MediaUrlBuilder) -> VehicleDetail:
    media = [item.read_columns() for item in vehicle.media]
    return build_vehicle_detail(vehicle.read_columns(), media, urls)


def build_vehicle_detail(
    vehicle: Fields, media: list[Fields], urls: MediaUrlBuilder
) -> VehicleDetail:
    items = [build_media_item(item, urls) for item in media]
    photos = [item for item in items if item.kind == MediaKind.PHOTO]
    thumb_url = photos[0].thumb_url if photos else None
    return VehicleDetail(**vehicle, media=items, media_count=len(items), thumb_url=thumb_url)


def build_media_item(media: Fields, urls: MediaUrlBuilder) -> MediaItem:
    return MediaItem(
        **media,
        url=urls.build_url(media["file_name"]),
        thumb_url=urls.build_url(media["thumbnail_name"]),
    )
