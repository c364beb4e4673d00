from datetime import datetime

import httpx
import pytest

from tests.support.client import get_error
from tests.support.uploads import get_vehicle

START_OF_DAY = "2027-03-11T00:00:00+05:30"
END_OF_DAY = "2027-03-11T23:59:59+05:30"


async def get_url_at(market, vehicle, time):
    market.clock.time = datetime.fromisoformat(time)
    return (await get_vehicle(market.operator, vehicle))["thumbUrl"]


async def test_url_is_relative(uploaded_photo, uploaded_video):
    urls = [httpx.URL(media["url"]) for media in (uploaded_photo, uploaded_video)]

    assert all(url.is_relative_url for url in urls)


async def test_url_keeps_its_extension(uploaded_photo, uploaded_video):
    urls = [httpx.URL(media["url"]) for media in (uploaded_photo, uploaded_video)]

    assert [url.path[-4:] for url in urls] == [".jpg", ".mp4"]


async def test_signed_url_needs_no_token(anonymous_client, uploaded_video):
    response = await anonymous_client.get(uploaded_video["url"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "video/mp4")


@pytest.mark.usefixtures("uploaded_photo")
async def test_url_is_identical_within_an_indian_day(market, vehicle):
    first_url = await get_url_at(market, vehicle, START_OF_DAY)

    last_url = await get_url_at(market, vehicle, END_OF_DAY)

    assert last_url == first_url


@pytest.mark.usefixtures("uploaded_photo")
@pytest.mark.parametrize(("age_days", "expected_status"), [(7, 200), (8, 403)])
async def test_url_expires_after_7_days(
    market, anonymous_client, vehicle, age_days, expected_status
):
    url = await get_url_at(market, vehicle, END_OF_DAY)
    market.advance_clock(days=age_days)

    response = await anonymous_client.get(url)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("name", "value"), [("signature", ""), ("signature", "é"), ("expires", 4_000_000_000)]
)
async def test_altered_url_is_forbidden(anonymous_client, uploaded_photo, name, value):
    url = httpx.URL(uploaded_photo["url"]).copy_set_param(name, value)

    response = await anonymous_client.get(url)

    assert get_error(response) == (403, "forbidden")


async def test_signature_is_valid_for_one_file(anonymous_client, uploaded_photo):
    thumbnail_query = httpx.URL(uploaded_photo["thumbUrl"]).query
    url = httpx.URL(uploaded_photo["url"]).copy_with(query=thumbnail_query)

    response = await anonymous_client.get(url)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [("0-1", slice(2)), ("100-", slice(100, None)), ("-50", slice(-50, None))],
)
async def test_range_request_returns_those_bytes(
    anonymous_client, uploaded_video, byte_range, expected_slice
):
    url = uploaded_video["url"]
    content = (await anonymous_client.get(url)).content

    response = await anonymous_client.get(url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, content[expected_slice])


async def test_deleted_file_is_not_found(operator, vehicle, uploaded_photo):
    await operator.delete(f"/vehicles/{vehicle['id']}/media/{uploaded_photo['id']}")

    response = await operator.get(uploaded_photo["url"])

    assert get_error(response) == (404, "not_found")


async def test_file_can_be_cached_for_a_week(market, uploaded_photo):
    response = await market.operator.request("GET", uploaded_photo["url"])

    assert response.headers["Cache-Control"] == "private, max-age=604800, immutable"
