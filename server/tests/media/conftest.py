import pytest

from tests.support.media_files import build_photo, build_video
from tests.support.uploads import upload_file


@pytest.fixture
async def uploaded_photo(operator, vehicle):
    return await upload_file(operator, vehicle, build_photo())


@pytest.fixture
async def uploaded_video(operator, vehicle):
    return await upload_file(operator, vehicle, build_video(duration_seconds=2))
