"""Encodes the JPEG files that the app downloads."""

from pathlib import Path

from PIL import Image

# Taller than wide, so that a 3:4 portrait photo still spans a list card with 720 pixels.
THUMBNAIL_BOUNDS = (720, 960)
THUMBNAIL_QUALITY = 72


def save_jpeg(image: Image.Image, path: Path, quality: int) -> None:
    """Write the pixels of an RGB image to path, without metadata."""
    # Pillow omits EXIF, XMP and the ICC profile by default, but copies the source's comment.
    image.save(path, "JPEG", quality=quality, progressive=True, comment=b"")


def save_thumbnail(image: Image.Image, path: Path) -> None:
    """Write a copy of an RGB image, reduced to fit THUMBNAIL_BOUNDS, to path."""
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_BOUNDS, Image.Resampling.LANCZOS)
    save_jpeg(thumbnail, path, THUMBNAIL_QUALITY)
