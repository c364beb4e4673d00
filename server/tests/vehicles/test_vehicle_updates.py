from uuid import uuid4

from tests.support.auctions import create_scheduled_auction, list_ids
from tests.support.audit import list_audit_actions
from tests.support.client import get_error
from tests.support.payloads import build_vehicle
from tests.support.row_locks import hold_row_lock
from tests.support.uploads import get_vehicle


async def test_vehicle_of_a_scheduled_auction_can_change(market, vehicle, send_update, partner):
    auction = await create_scheduled_auction(market, vehicle)

    await send_update(kilometres=20_000)

    assert (await partner.get_auction(auction))["vehicle"]["kilometres"] == 20_000


async def test_search_finds_the_corrected_model(market, vehicle, send_update, operator):
    auction = await create_scheduled_auction(market, vehicle)

    await send_update(model="Meteor 350")

    auctions = await operator.list_items("/auctions", status="scheduled", search="meteor")
    assert list_ids(auctions) == [auction["id"]]


async def test_stale_version_is_a_conflict(vehicle, send_update, operator):
    await send_update(kilometres=20_000, version=vehicle["version"])

    response = await send_update(kilometres=30_000, version=vehicle["version"])

    assert get_error(response) == (409, "conflict")
    assert (await get_vehicle(operator, vehicle))["kilometres"] == 20_000


async def test_retried_update_succeeds_with_its_stale_version(vehicle, send_update):
    fields = {"kilometres": 20_000, "inspection": {"keyCount": 2}, "version": vehicle["version"]}
    first_response = await send_update(**fields)

    retry_response = await send_update(**fields)

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


async def test_retried_update_succeeds_after_the_auction_opens(market, vehicle, send_update):
    await send_update(kilometres=20_000)
    await market.create_auction(vehicle)

    response = await send_update(kilometres=20_000)

    assert response.status_code == 200


async def test_vehicle_cannot_change_while_live(market, vehicle, send_update):
    await market.create_auction(vehicle)

    response = await send_update(kilometres=20_000)

    assert get_error(response) == (409, "conflict")


async def test_update_that_gets_the_lock_after_the_start_is_a_conflict(
    market, vehicle, send_update
):
    auction = await create_scheduled_auction(market, vehicle)

    async with hold_row_lock(market, "auctions", auction) as queue_request:
        update = await queue_request(send_update(kilometres=20_000))
        market.advance_clock(hours=1)

    assert get_error(await update) == (409, "conflict")


async def test_sold_vehicle_cannot_change(market, vehicle, send_update, first_bidder):
    auction = await market.create_auction(vehicle)
    await first_bidder.place_bid(auction, 50_000)
    await market.close_auction(auction)

    response = await send_update(kilometres=20_000)

    assert get_error(response) == (409, "conflict")


async def test_unsold_vehicle_can_change(market, vehicle, send_update):
    await market.close_auction(await market.create_auction(vehicle))

    response = await send_update(kilometres=20_000)

    assert response.json()["kilometres"] == 20_000


async def test_unknown_vehicle_is_not_found(operator):
    response = await operator.put(f"/vehicles/{uuid4()}", json=build_vehicle())

    assert get_error(response) == (404, "not_found")


async def test_creation_and_update_are_audited(market, vehicle, send_update):
    await send_update(kilometres=20_000)

    assert await list_audit_actions(market, vehicle["id"]) == ["create_vehicle", "update_vehicle"]
