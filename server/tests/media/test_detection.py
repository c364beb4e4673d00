import io

import pytest

from motoboli.media.detection import is_photo, is_video
from tests.support.media_files import build_photo, build_video


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_is_detected_by_content(image_format):
    source = io.BytesIO(build_photo(image_format))

    assert (is_photo(source), is_video(source)) == (True, False)


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_video_is_detected_by_content(container_format):
    source = io.BytesIO(build_video(container_format=container_format))

    assert (is_photo(source), is_video(source)) == (False, True)


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"GIF89a", b"\0\0\0\x1cftypavif"])
def test_other_content_is_neither_photo_nor_video(content):
    source = io.BytesIO(content)

    assert (is_photo(source), is_video(source)) == (False, False)


def test_detection_rewinds_the_source():
    source = io.BytesIO(build_photo())
    source.seek(0, io.SEEK_END)

    is_photo(source)

    assert source.tell() == 0
