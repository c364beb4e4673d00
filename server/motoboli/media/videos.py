"""Validates an uploaded video and converts it to a streamable MP4 file with a poster."""

import errno
import io
import math
from fractions import Fraction
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from PIL import Image

from motoboli.media.detection import UNSUPPORTED_TYPE_MESSAGE, is_video
from motoboli.media.errors import InvalidMediaError, MediaTooLargeError
from motoboli.media.jpeg import save_thumbnail
from motoboli.media.remuxing import remux_video, select_streams

MAXIMUM_VIDEO_MEGABYTES = 200
MAXIMUM_VIDEO_BYTES = MAXIMUM_VIDEO_MEGABYTES * 1024 * 1024
MAXIMUM_VIDEO_SECONDS = 60
# A small file can declare frames that take gigabytes to decode into a poster.
MAXIMUM_FRAME_EDGE_PIXELS = 7680
VIDEO_CODECS = {"h264", "hevc", "mpeg4", "vp9", "av1"}
# Faults of the server, such as a full disk. FFmpeg reports corrupt input with other errno values.
STORAGE_ERRNOS = {errno.EACCES, errno.EDQUOT, errno.EIO, errno.ENOENT, errno.ENOSPC, errno.EROFS}

BYTE_LIMIT_MESSAGE = (
    f"This video is larger than {MAXIMUM_VIDEO_MEGABYTES} MB. Record it at a lower quality."
)
PIXEL_LIMIT_MESSAGE = "This video's resolution is higher than 8K. Record it at a lower quality."
CORRUPT_VIDEO_MESSAGE = "This video is damaged or incomplete. Record it again or choose another."
NO_VIDEO_STREAM_MESSAGE = "This file has no picture. Choose an MP4 or MOV video."
UNSUPPORTED_CODEC_MESSAGE = (
    "This video is in a format that most phones cannot play. "
    "Record it with the camera's standard settings."
)


def process_video(source: BinaryIO, video_path: Path, poster_path: Path) -> int:
    """Write source to video_path as MP4 and its first frame to poster_path as JPEG.

    Returns the duration in whole seconds, at least 1. Blocks, so call it in a worker thread.
    Leaves neither file behind when it raises InvalidMediaError or MediaTooLargeError.
    """
    if not is_video(source):
        raise InvalidMediaError(UNSUPPORTED_TYPE_MESSAGE)
    byte_count = source.seek(0, io.SEEK_END)
    if byte_count > MAXIMUM_VIDEO_BYTES:
        raise MediaTooLargeError(BYTE_LIMIT_MESSAGE)

    try:
        with _open_container(source) as container:
            _validate_streams(container, byte_count)
            duration_seconds = _measure_duration(container)
        _validate_duration(duration_seconds)
        poster = _decode_poster(source)
    except (av.FFmpegError, OSError, ValueError) as error:
        # PyAV re-raises the OSError or ValueError of a seek to a corrupt offset.
        raise InvalidMediaError(CORRUPT_VIDEO_MESSAGE) from error

    _save_video(source, video_path)
    save_thumbnail(poster, poster_path)
    return duration_seconds


def _open_container(source: BinaryIO) -> InputContainer:
    source.seek(0)
    # A fixed format stops FFmpeg from probing for playlists, which can name other files or URLs.
    return av.open(source, "r", format="mp4", metadata_errors="ignore")


def _validate_streams(container: InputContainer, byte_count: int) -> None:
    if not container.streams.video:
        raise InvalidMediaError(NO_VIDEO_STREAM_MESSAGE)
    for stream in select_streams(container):
        # The demuxer reports a truncated file as a normal end of file.
        if any(entry.pos + entry.size > byte_count for entry in stream.index_entries):
            raise InvalidMediaError(CORRUPT_VIDEO_MESSAGE)
    codec_context = container.streams.video[0].codec_context
    if not codec_context or codec_context.codec.canonical_name not in VIDEO_CODECS:
        raise InvalidMediaError(UNSUPPORTED_CODEC_MESSAGE)
    if max(codec_context.width, codec_context.height) > MAXIMUM_FRAME_EDGE_PIXELS:
        raise MediaTooLargeError(PIXEL_LIMIT_MESSAGE)


def _measure_duration(container: InputContainer) -> int:
    """Return the seconds that the packets span, rounded half up; the header can be wrong."""
    start_time: Fraction | float = math.inf
    end_time: Fraction | float = -math.inf
    for packet in container.demux(select_streams(container)):
        if packet.is_corrupt:
            raise InvalidMediaError(CORRUPT_VIDEO_MESSAGE)
        # A trimmed video keeps packets that are decoded but never displayed.
        if packet.pts is not None and not packet.is_discard:
            start_time = min(start_time, packet.pts * packet.time_base)
            end_time = max(end_time, (packet.pts + (packet.duration or 0)) * packet.time_base)
    if end_time < start_time:
        raise InvalidMediaError(CORRUPT_VIDEO_MESSAGE)
    return max(math.floor(end_time - start_time + Fraction(1, 2)), 1)


def _validate_duration(duration_seconds: int) -> None:
    if duration_seconds > MAXIMUM_VIDEO_SECONDS:
        raise InvalidMediaError(
            f"This video is {duration_seconds} seconds long. "
            f"Trim it to {MAXIMUM_VIDEO_SECONDS} seconds or less."
        )


def _decode_poster(source: BinaryIO) -> Image.Image:
    with _open_container(source) as container:
        frame = next(container.decode(video=0), None)
    if frame is None:
        raise InvalidMediaError(CORRUPT_VIDEO_MESSAGE)
    image: Image.Image = frame.to_image()  # type: ignore[no-untyped-call]  # untyped in PyAV
    return image.rotate(frame.rotation, expand=True)


def _save_video(source: BinaryIO, video_path: Path) -> None:
    try:
        with _open_container(source) as container:
            remux_video(container, video_path)
    except (av.FFmpegError, ValueError) as error:
        video_path.unlink(missing_ok=True)
        if isinstance(error, OSError) and error.errno in STORAGE_ERRNOS:
            raise
        raise InvalidMediaError(CORRUPT_VIDEO_MESSAGE) from error
