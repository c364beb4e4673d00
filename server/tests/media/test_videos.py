import io

import av
import pytest
from PIL import Image

from motoboli.media.errors import InvalidMediaError, MediaTooLargeError
from motoboli.media.videos import MAXIMUM_VIDEO_BYTES, process_video
from tests.support.media_files import (
    BLUE,
    FRAME_RATE,
    RED,
    build_audio_only_mp4,
    build_corrupt_copies,
    build_photo,
    build_video,
)


@pytest.fixture
def video_path(tmp_path):
    return tmp_path / "video.mp4"


@pytest.fixture
def poster_path(tmp_path):
    return tmp_path / "poster.jpg"


@pytest.fixture
def store_video(video_path, poster_path):
    return lambda content: process_video(io.BytesIO(content), video_path, poster_path)


@pytest.fixture
def faststart_video(tmp_path_factory):
    """A video whose index precedes its packets, so that it still opens when truncated."""
    directory = tmp_path_factory.mktemp("faststart")
    process_video(io.BytesIO(build_video()), directory / "video.mp4", directory / "poster.jpg")
    return (directory / "video.mp4").read_bytes()


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_video_is_stored_as_mp4_with_every_frame(store_video, video_path, container_format):
    store_video(build_video(3, container_format=container_format))

    with av.open(video_path) as video:
        assert video.metadata["major_brand"] == "isom"
        assert len(list(video.decode(video=0))) == 3 * FRAME_RATE


def test_index_precedes_the_packets(store_video, video_path):
    store_video(build_video())

    content = video_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize(
    ("duration_seconds", "expected_seconds"), [(2.4, 2), (2.5, 3), (60, 60), (60.4, 60)]
)
def test_duration_is_rounded_to_the_nearest_second(store_video, duration_seconds, expected_seconds):
    assert store_video(build_video(duration_seconds)) == expected_seconds


def test_duration_is_at_least_one_second(store_video):
    assert store_video(build_video(0.2)) == 1


def test_video_over_60_seconds_is_rejected(store_video):
    with pytest.raises(InvalidMediaError, match=r"61 seconds long\. Trim it to 60 seconds"):
        store_video(build_video(60.5))


@pytest.mark.parametrize("rotation", [90, -90])
def test_rotation_is_kept(store_video, video_path, rotation):
    store_video(build_video(rotation=rotation))

    with av.open(video_path) as video:
        assert next(video.decode(video=0)).rotation == rotation


@pytest.mark.parametrize(
    ("rotation", "expected_size", "expected_top_left_color"),
    [(0, (96, 64), RED), (-90, (64, 96), RED), (90, (64, 96), BLUE), (180, (96, 64), BLUE)],
)
def test_poster_is_an_upright_jpeg(
    store_video, poster_path, rotation, expected_size, expected_top_left_color
):
    store_video(build_video(rotation=rotation))

    with Image.open(poster_path) as poster:
        assert (poster.format, poster.size) == ("JPEG", expected_size)
        assert poster.getpixel((8, 8)) == pytest.approx(expected_top_left_color, abs=12)


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_location_and_other_tags_are_removed(store_video, video_path, container_format):
    store_video(build_video(container_format=container_format, location="+18.5204+073.8567/"))

    with av.open(video_path) as video:
        assert set(video.metadata) == {"major_brand", "minor_version", "compatible_brands"}


def test_data_track_is_removed(store_video, video_path):
    store_video(build_video(container_format="mov", has_data_track=True))

    with av.open(video_path) as video:
        assert [stream.type for stream in video.streams] == ["video"]


@pytest.mark.parametrize("audio_codec", ["aac", "pcm_s16le"])
def test_audio_is_stored_as_aac(store_video, video_path, audio_codec):
    store_video(build_video(3, container_format="mov", audio_codec=audio_codec))

    with av.open(video_path) as video:
        audio_stream = video.streams.audio[0]
        assert audio_stream.codec_context.name == "aac"
        assert round(audio_stream.duration * audio_stream.time_base) == 3


def test_hevc_is_tagged_for_ios(store_video, video_path):
    store_video(build_video(video_codec="hevc"))

    with av.open(video_path) as video:
        assert video.streams.video[0].codec_tag == "hvc1"


def test_video_over_the_byte_limit_is_rejected(tmp_path, video_path, poster_path):
    with (tmp_path / "upload").open("w+b") as source:
        source.write(build_video())
        source.truncate(MAXIMUM_VIDEO_BYTES + 1)

        with pytest.raises(MediaTooLargeError, match="larger than 200 MB"):
            process_video(source, video_path, poster_path)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", build_photo("GIF"), build_video(container_format="matroska")],
    ids=["empty", "pdf", "gif", "matroska"],
)
def test_error_for_an_unknown_file_names_the_accepted_types(store_video, content):
    with pytest.raises(InvalidMediaError, match=r"JPEG, PNG, WebP or HEIC photo.*MP4 or MOV video"):
        store_video(content)


@pytest.mark.parametrize("size", [(7680, 16), (16, 7680)])
def test_video_with_an_8k_edge_is_accepted(store_video, size):
    assert store_video(build_video(1, size=size)) == 1


@pytest.mark.parametrize("size", [(7682, 16), (16, 7682)])
def test_video_over_the_pixel_limit_is_rejected(store_video, size):
    with pytest.raises(MediaTooLargeError, match="higher than 8K"):
        store_video(build_video(1, size=size))


def test_audio_only_file_is_rejected(store_video):
    with pytest.raises(InvalidMediaError, match="no picture"):
        store_video(build_audio_only_mp4())


def test_unsupported_video_codec_is_rejected(store_video):
    with pytest.raises(InvalidMediaError, match="most phones cannot play"):
        store_video(build_video(container_format="mov", video_codec="mjpeg"))


def test_video_truncated_before_its_index_is_rejected(store_video):
    content = build_video()

    with pytest.raises(InvalidMediaError, match="damaged or incomplete"):
        store_video(content[: content.index(b"moov") - 100])


def test_video_truncated_between_packets_is_rejected_without_output(
    store_video, faststart_video, tmp_path
):
    with av.open(io.BytesIO(faststart_video)) as video:
        packet_offset = video.streams.video[0].index_entries[FRAME_RATE].pos

    with pytest.raises(InvalidMediaError, match="damaged or incomplete"):
        store_video(faststart_video[:packet_offset])

    assert list(tmp_path.iterdir()) == []


@pytest.mark.parametrize("audio_codec", ["aac", "alac"])
def test_corrupt_video_raises_only_media_errors(store_video, audio_codec):
    error_count = 0

    for content in build_corrupt_copies(build_video(1, audio_codec=audio_codec), count=50):
        try:
            store_video(content)
        except InvalidMediaError:
            error_count += 1

    assert error_count > 0


def test_storage_failure_is_not_reported_as_a_corrupt_video(tmp_path, poster_path):
    with pytest.raises(FileNotFoundError):
        process_video(io.BytesIO(build_video()), tmp_path / "missing" / "video.mp4", poster_path)
