"""Converts uploads into stored files, off the event loop."""

import asyncio
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from uuid import uuid4

from motoboli.media.detection import is_photo
from motoboli.media.models import Media, MediaKind
from motoboli.media.photos import process_photo
from motoboli.media.storage import MediaStorage
from motoboli.media.videos import process_video


async def store_media_files(storage: MediaStorage, source: BinaryIO) -> Media:
    """Store source and its thumbnail. Return a Media that belongs to no vehicle yet."""
    return await asyncio.to_thread(_convert_and_store, storage, source)


async def delete_media_files(storage: MediaStorage, media: Media) -> None:
    await asyncio.to_thread(_delete_files, storage, media)


def _convert_and_store(storage: MediaStorage, source: BinaryIO) -> Media:
    stem = uuid4().hex
    media = Media(thumbnail_name=f"{stem}-thumb.jpg")
    with TemporaryDirectory() as directory:
        thumbnail_path = Path(directory, media.thumbnail_name)
        if is_photo(source):
            media.kind, media.file_name = MediaKind.PHOTO, f"{stem}.jpg"
            process_photo(source, Path(directory, media.file_name), thumbnail_path)
        else:
            media.kind, media.file_name = MediaKind.VIDEO, f"{stem}.mp4"
            video_path = Path(directory, media.file_name)
            media.duration_sec = process_video(source, video_path, thumbnail_path)
        try:
            storage.save_file(Path(directory, media.file_name))
            storage.save_file(thumbnail_path)
        except OSError:
            _delete_files(storage, media)
            raise
    return media


def _delete_files(storage: MediaStorage, media: Media) -> None:
    storage.delete_file(media.file_name)
    storage.delete_file(media.thumbnail_name)
