"""Builds small photo and video files in memory.

Every picture is red on its left half and blue on its right, so that a test can detect rotation.
"""

import io
import random
from collections.abc import Iterator
from fractions import Fraction

import av
from av.audio.stream import AudioStream
from av.container import OutputContainer
from av.video.stream import VideoStream
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

RED = (255, 0, 0)
BLUE = (0, 0, 255)
DEFAULT_SIZE = (96, 64)
FRAME_RATE = 10
SAMPLE_RATE = 8000

register_heif_opener()


def build_image(size: tuple[int, int] = DEFAULT_SIZE) -> Image.Image:
    width, height = size
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, width // 2, height))
    return image


def encode_image(image: Image.Image, image_format: str, **save_options: object) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_photo(
    image_format: str = "JPEG",
    *,
    size: tuple[int, int] = DEFAULT_SIZE,
    orientation: int = 1,
    has_gps_tags: bool = False,
) -> bytes:
    """Return a photo in the Pillow format image_format; orientation is the EXIF value."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    if has_gps_tags:
        exif[ExifTags.IFD.GPSInfo] = {
            ExifTags.GPS.GPSLatitudeRef: "N",
            ExifTags.GPS.GPSLatitude: (18.0, 31.0, 13.0),
            ExifTags.GPS.GPSLongitudeRef: "E",
            ExifTags.GPS.GPSLongitude: (73.0, 51.0, 24.0),
        }
    return encode_image(build_image(size), image_format, exif=exif.tobytes())


def build_video(
    duration_seconds: float = 2,
    *,
    size: tuple[int, int] = DEFAULT_SIZE,
    container_format: str = "mp4",
    video_codec: str = "h264",
    audio_codec: str | None = None,
    rotation: int = 0,
    location: str | None = None,
    has_data_track: bool = False,
) -> bytes:
    """Return a video; rotation is in counter-clockwise degrees and location is ISO 6709 text."""
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format) as output:
        if location:
            output.metadata["location"] = location
        if has_data_track:
            output.metadata["timecode"] = "01:00:00:00"
        video_stream = output.add_stream(video_codec, rate=FRAME_RATE)
        assert isinstance(video_stream, VideoStream)
        video_stream.width, video_stream.height = size
        video_stream.pix_fmt = "yuvj420p" if video_codec == "mjpeg" else "yuv420p"
        video_stream.set_display_rotation(rotation)
        if audio_codec:
            _write_silence(output, audio_codec, duration_seconds)
        _write_frames(output, video_stream, duration_seconds)
    return buffer.getvalue()


def build_audio_only_mp4() -> bytes:
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as output:
        _write_silence(output, "aac", duration_seconds=1)
    return buffer.getvalue()


def build_corrupt_copies(content: bytes, count: int) -> Iterator[bytes]:
    """Yield count reproducible copies of content, each with four random bytes overwritten."""
    generator = random.Random(0)
    for _ in range(count):
        corrupt_content = bytearray(content)
        for offset in generator.sample(range(len(content)), 4):
            corrupt_content[offset] = generator.randrange(256)
        yield bytes(corrupt_content)


def _write_frames(output: OutputContainer, stream: VideoStream, duration_seconds: float) -> None:
    image = build_image((stream.width, stream.height))
    for frame_index in range(round(duration_seconds * FRAME_RATE)):
        frame = av.VideoFrame.from_image(image)
        frame.pts = frame_index
        output.mux(stream.encode(frame))
    output.mux(stream.encode(None))


def _write_silence(output: OutputContainer, codec: str, duration_seconds: float) -> None:
    stream = output.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
    assert isinstance(stream, AudioStream)
    frame = av.AudioFrame("s16", "mono", samples=round(duration_seconds * SAMPLE_RATE))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.time_base = Fraction(1, SAMPLE_RATE)
    frame.pts = 0
    output.mux(stream.encode(frame))
    output.mux(stream.encode(None))
