"""Detects a file's type from its signature, because its name and MIME type come from the client."""

import re
from typing import BinaryIO

HEADER_BYTES = 12
PHOTO_SIGNATURE = re.compile(
    rb"""
      \xff\xd8\xff                          # JPEG
    | \x89PNG\r\n\x1a\n                     # PNG
    | RIFF.{4}WEBP                          # WebP
    | .{4}ftyp(he[iv][cxms]|mif1|msf1)      # HEIC
    """,
    re.VERBOSE | re.DOTALL,
)
VIDEO_SIGNATURE = re.compile(
    rb"""
      .{4}ftyp(?!avi[fs])                   # MP4 and MOV; AVIF images use the same container
    | .{4}(moov|mdat|wide|free|skip)        # MOV without an ftyp box
    """,
    re.VERBOSE | re.DOTALL,
)
UNSUPPORTED_TYPE_MESSAGE = (
    "This file type is not supported. "
    "Choose a JPEG, PNG, WebP or HEIC photo, or an MP4 or MOV video."
)


def is_photo(source: BinaryIO) -> bool:
    """Return whether source has a JPEG, PNG, WebP or HEIC signature, and rewind it."""
    return PHOTO_SIGNATURE.match(_read_header(source)) is not None


def is_video(source: BinaryIO) -> bool:
    """Return whether source has an MP4 or MOV signature, and rewind it."""
    return not is_photo(source) and VIDEO_SIGNATURE.match(_read_header(source)) is not None


def _read_header(source: BinaryIO) -> bytes:
    source.seek(0)
    header = source.read(HEADER_BYTES)
    source.seek(0)
    return header
