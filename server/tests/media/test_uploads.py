import asyncio
import io

import pytest
from PIL import Image

from tests.support.client import get_error
from tests.support.media_files import build_photo, build_video
from tests.support.uploads import get_vehicle, list_stored_files, send_file, upload_file


async def download_image(client, url):
    return Image.open(io.BytesIO((await client.get(url)).content))


async def test_rotated_photo_is_served_upright_without_metadata(operator, vehicle):
    content = build_photo(size=(96, 64), orientation=6, has_gps_tags=True)

    photo = await upload_file(operator, vehicle, content)

    for url in photo["url"], photo["thumbUrl"]:
        image = await download_image(operator, url)
        assert (image.size, dict(image.getexif())) == ((64, 96), {})


async def test_video_is_recognized_by_content(uploaded_video):
    assert (uploaded_video["kind"], uploaded_video["durationSec"]) == ("video", 2)


async def test_video_gets_a_jpeg_poster(operator, uploaded_video):
    poster = await download_image(operator, uploaded_video["thumbUrl"])

    assert poster.format == "JPEG"


@pytest.mark.parametrize(("build_content", "limit"), [(build_photo, 12), (build_video, 2)])
async def test_concurrent_uploads_stop_at_the_limit(
    market, operator, vehicle, build_content, limit
):
    content = build_content()

    responses = await asyncio.gather(
        *(send_file(operator, vehicle, content) for _ in range(limit + 3))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    media = (await get_vehicle(operator, vehicle))["media"]
    assert errors == [(409, "media_limit_reached")] * 3
    assert [item["order"] for item in media] == list(range(limit))
    assert len(list_stored_files(market)) == 2 * limit


async def test_photo_limit_does_not_count_against_videos(operator, vehicle):
    await asyncio.gather(*(upload_file(operator, vehicle, build_photo()) for _ in range(12)))

    response = await send_file(operator, vehicle, build_video())

    assert response.status_code == 201


async def test_retried_twelfth_photo_is_stored_once(market, operator, vehicle):
    await asyncio.gather(*(upload_file(operator, vehicle, build_photo()) for _ in range(11)))
    photo = await upload_file(operator, vehicle, build_photo(), "photo-12")

    retried_photo = await upload_file(operator, vehicle, build_photo(), "photo-12")

    assert retried_photo == photo
    assert len(list_stored_files(market)) == 24


async def test_retry_that_overlaps_its_first_attempt_is_stored_once(market, operator, vehicle):
    uploads = [upload_file(operator, vehicle, build_photo(), "photo-1") for _ in range(2)]

    photo, retried_photo = await asyncio.gather(*uploads)

    assert retried_photo == photo
    assert len(list_stored_files(market)) == 2


async def test_same_key_with_another_file_is_a_conflict(market, operator, vehicle):
    await upload_file(operator, vehicle, build_photo(), "photo-1")

    response = await send_file(operator, vehicle, build_photo("PNG"), "photo-1")

    assert get_error(response) == (409, "idempotency_conflict")
    assert len(list_stored_files(market)) == 2
