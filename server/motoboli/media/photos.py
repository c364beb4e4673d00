"""Validates an uploaded photo and converts it to upright sRGB JPEG files without metadata."""

import io
import math
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from motoboli.media.detection import UNSUPPORTED_TYPE_MESSAGE, is_photo
from motoboli.media.errors import InvalidMediaError, MediaTooLargeError
from motoboli.media.jpeg import save_jpeg, save_thumbnail

MAXIMUM_PHOTO_MEGABYTES = 25
MAXIMUM_PHOTO_BYTES = MAXIMUM_PHOTO_MEGABYTES * 1024 * 1024
MAXIMUM_MEGAPIXELS = 64
MAXIMUM_EDGE_PIXELS = 1920
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
PHOTO_QUALITY = 82

BYTE_LIMIT_MESSAGE = (
    f"This photo is larger than {MAXIMUM_PHOTO_MEGABYTES} MB. Choose a smaller one."
)
PIXEL_LIMIT_MESSAGE = (
    f"This photo has more than {MAXIMUM_MEGAPIXELS} megapixels. Take it at a lower resolution."
)
CORRUPT_PHOTO_MESSAGE = "This photo is damaged or incomplete. Take it again or choose another."

register_heif_opener()


def process_photo(source: BinaryIO, photo_path: Path, thumbnail_path: Path) -> None:
    """Write source to photo_path and its thumbnail to thumbnail_path, both as JPEG.

    Blocks, so call it in a worker thread. Raises InvalidMediaError or MediaTooLargeError before
    it writes either file.
    """
    if source.seek(0, io.SEEK_END) > MAXIMUM_PHOTO_BYTES:
        raise MediaTooLargeError(BYTE_LIMIT_MESSAGE)
    if not is_photo(source):
        raise InvalidMediaError(UNSUPPORTED_TYPE_MESSAGE)

    try:
        photo = _convert_to_opaque_srgb(_decode_photo(source))
    except Image.DecompressionBombError as error:
        raise MediaTooLargeError(PIXEL_LIMIT_MESSAGE) from error
    except Exception as error:
        # The decoders share no exception class: OSError, SyntaxError, EOFError, struct.error, ...
        raise InvalidMediaError(CORRUPT_PHOTO_MESSAGE) from error

    save_jpeg(photo, photo_path, PHOTO_QUALITY)
    save_thumbnail(photo, thumbnail_path)


def _decode_photo(source: BinaryIO) -> Image.Image:
    """Return the upright image in source, with no edge longer than MAXIMUM_EDGE_PIXELS."""
    image = Image.open(source, formats=PHOTO_FORMATS)
    # Rounded, because a nominal 64-megapixel sensor produces 9248 x 6936 = 64.1 megapixels.
    megapixels = round(image.width * image.height / 1_000_000)
    if megapixels > MAXIMUM_MEGAPIXELS:
        raise Image.DecompressionBombError(f"{megapixels=} exceeds {MAXIMUM_MEGAPIXELS}")

    # draft() lets the JPEG decoder downscale, and has no effect once the pixels are loaded.
    scale = MAXIMUM_EDGE_PIXELS / max(image.size)
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    ImageOps.exif_transpose(image, in_place=True)

    photo = _normalize_mode(image)
    photo.thumbnail((MAXIMUM_EDGE_PIXELS, MAXIMUM_EDGE_PIXELS), Image.Resampling.LANCZOS)
    return photo


def _normalize_mode(image: Image.Image) -> Image.Image:
    """Return image in mode L, RGB, RGBA or CMYK, which support resampling and ICC transforms."""
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    return image if image.mode in {"L", "RGB", "CMYK"} else image.convert("RGB")


def _convert_to_opaque_srgb(image: Image.Image) -> Image.Image:
    """Return image in sRGB, composited over white."""
    alpha_mask = image.getchannel("A") if image.mode == "RGBA" else None
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(_apply_icc_profile(image), mask=alpha_mask)
    return opaque_image


def _apply_icc_profile(image: Image.Image) -> Image.Image:
    """Return image transformed to sRGB, or unchanged if it has no usable ICC profile."""
    if icc_profile := image.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image
