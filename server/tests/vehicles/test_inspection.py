import pytest

from tests.support.client import read_json
from tests.support.media_files import build_photo, build_video
from tests.support.uploads import get_vehicle, upload_file


def build_inspection(media_id=None):
    return {
        "engineStarts": False,
        "parts": [{"part": "body", "grade": "poor", "note": "Dented tank", "mediaId": media_id}],
        "rcStatus": "duplicate",
        "loanStatus": "noc_pending",
        "insuranceExpiresOn": "2027-01-31",
        "challanAmount": 0,
        "keyCount": 0,
    }


async def test_nothing_is_checked_by_default(vehicle):
    assert vehicle["inspection"] == dict.fromkeys(build_inspection()) | {"parts": []}


async def test_partner_sees_the_inspection(market, vehicle, send_update, operator, partner):
    photo = await upload_file(operator, vehicle, build_photo())
    await send_update(inspection=build_inspection(photo["id"]))

    auction = await partner.get_auction(await market.create_auction(vehicle))

    assert auction["vehicle"]["inspection"] == build_inspection(photo["id"])


async def test_update_without_an_inspection_keeps_it(send_update):
    await send_update(inspection=build_inspection())

    vehicle = read_json(await send_update(kilometres=20_000))

    assert vehicle["inspection"] == build_inspection()


async def test_deleted_photo_is_unlinked_from_its_part(vehicle, send_update, operator):
    photo = await upload_file(operator, vehicle, build_photo())
    await send_update(inspection=build_inspection(photo["id"]))

    await operator.delete(f"/vehicles/{vehicle['id']}/media/{photo['id']}")

    assert (await get_vehicle(operator, vehicle))["inspection"] == build_inspection()


async def test_part_cannot_link_to_a_photo_of_another_vehicle(market, send_update, operator):
    photo = await upload_file(operator, await market.create_vehicle(), build_photo())

    response = await send_update(inspection=build_inspection(photo["id"]))

    assert list(response.json()["details"]["fields"]) == ["inspection.parts"]


async def test_part_cannot_link_to_a_video(vehicle, send_update, operator):
    video = await upload_file(operator, vehicle, build_video())

    response = await send_update(inspection=build_inspection(video["id"]))

    assert list(response.json()["details"]["fields"]) == ["inspection.parts"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("engineStarts", "yes"),
        ("parts", [{"part": "body", "grade": "good"}, {"part": "body", "grade": "poor"}]),
        ("insuranceExpiresOn", "2027-02-30"),
        ("challanAmount", -1),
        ("keyCount", 10),
    ],
)
async def test_invalid_field_is_named(send_update, field_name, value):
    response = await send_update(inspection={field_name: value})

    assert list(response.json()["details"]["fields"]) == [f"inspection.{field_name}"]
