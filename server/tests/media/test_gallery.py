import pytest

from tests.support.auctions import list_ids
from tests.support.audit import list_audit_actions
from tests.support.client import get_error
from tests.support.media_files import build_photo
from tests.support.uploads import get_vehicle, list_stored_files, upload_file


def build_media_path(media):
    return f"/vehicles/{media['vehicleId']}/media/{media['id']}"


@pytest.fixture
async def photos(operator, vehicle):
    return [await upload_file(operator, vehicle, build_photo()) for _ in range(3)]


async def test_cover_moves_to_the_front(operator, vehicle, photos):
    first_photo, second_photo, third_photo = photos

    await operator.post_json(f"{build_media_path(third_photo)}/cover")

    media = (await get_vehicle(operator, vehicle))["media"]
    assert list_ids(media) == list_ids([third_photo, first_photo, second_photo])


async def test_auction_list_shows_the_cover(market, operator, vehicle, photos):
    await operator.post_json(f"{build_media_path(photos[1])}/cover")
    await market.create_auction(vehicle)

    [auction] = await operator.list_items("/auctions")

    assert auction["vehicle"]["thumbUrl"] == photos[1]["thumbUrl"]
    assert auction["vehicle"]["mediaCount"] == 3


@pytest.mark.usefixtures("uploaded_video")
async def test_first_photo_is_the_cover_even_after_a_video(market, operator, vehicle):
    photo = await upload_file(operator, vehicle, build_photo())
    detail = await market.create_auction(vehicle)

    [summary] = await operator.list_items("/auctions")

    assert summary["vehicle"]["thumbUrl"] == detail["vehicle"]["thumbUrl"] == photo["thumbUrl"]


async def test_video_cannot_be_the_cover(operator, uploaded_video):
    response = await operator.post(f"{build_media_path(uploaded_video)}/cover")

    assert get_error(response) == (409, "conflict")


async def test_deletion_removes_both_files(market, operator, uploaded_video):
    await operator.delete(build_media_path(uploaded_video))

    assert list_stored_files(market) == []


async def test_upload_after_a_deletion_comes_last(operator, vehicle, photos):
    await operator.delete(build_media_path(photos[0]))

    new_photo = await upload_file(operator, vehicle, build_photo())

    media = (await get_vehicle(operator, vehicle))["media"]
    assert list_ids(media) == list_ids([*photos[1:], new_photo])
    assert [item["order"] for item in media] == [0, 1, 2]


async def test_media_is_not_found_through_another_vehicle(market, operator, uploaded_photo):
    other_vehicle = await market.create_vehicle()

    response = await operator.delete(
        f"/vehicles/{other_vehicle['id']}/media/{uploaded_photo['id']}"
    )

    assert get_error(response) == (404, "not_found")


async def test_media_cannot_change_while_live(market, operator, vehicle, uploaded_photo):
    await market.create_auction(vehicle)
    path = build_media_path(uploaded_photo)

    responses = [await operator.delete(path), await operator.post(f"{path}/cover")]

    assert list(map(get_error, responses)) == [(409, "conflict")] * 2


async def test_each_media_change_is_audited(market, operator, vehicle, uploaded_photo):
    await operator.post_json(f"{build_media_path(uploaded_photo)}/cover")
    await operator.delete(build_media_path(uploaded_photo))

    actions = await list_audit_actions(market, vehicle["id"])
    assert actions == ["add_media", "create_vehicle", "remove_media", "set_cover_photo"]
