from datetime import timedelta

import pytest

from tests.support.auctions import cancel_auction, create_scheduled_auction, get_time
from tests.support.audit import list_audit_actions
from tests.support.client import get_error, read_json
from tests.support.payloads import build_auction_terms, build_vehicle
from tests.support.row_locks import hold_row_lock


@pytest.fixture
async def auction(market):
    return await create_scheduled_auction(market)


async def send_edit(operator, auction, **terms):
    body = build_auction_terms(get_time(auction, "startAt"), **terms)
    return await operator.put(f"/auctions/{auction['id']}", json=body)


async def test_any_operator_can_edit_a_scheduled_auction(market, auction):
    other_operator = await market.create_operator()

    edited_auction = read_json(await send_edit(other_operator, auction, basePrice=45_000))

    assert edited_auction["minimumBid"] == 45_000


async def test_edit_increases_the_version(auction, operator):
    edited_auction = read_json(await send_edit(operator, auction, basePrice=45_000))

    assert edited_auction["version"] > auction["version"]


async def test_edit_resets_the_original_end(auction, operator):
    duration = timedelta(minutes=20)

    edited_auction = read_json(await send_edit(operator, auction, duration=duration))

    assert get_time(edited_auction, "endAt") == get_time(auction, "startAt") + duration
    assert edited_auction["originalEndAt"] == edited_auction["endAt"]


async def test_start_moved_to_now_opens_the_auction(market, auction, operator):
    response = await send_edit(operator, auction, startAt=market.clock.now().isoformat())

    assert response.json()["status"] == "live"


async def test_edit_is_validated(auction, operator):
    response = await send_edit(operator, auction, marketValue=49_999)

    assert get_error(response) == (422, "validation_failed")


async def test_stale_version_is_a_conflict(auction, operator):
    await send_edit(operator, auction, basePrice=45_000, version=auction["version"])

    response = await send_edit(operator, auction, basePrice=40_000, version=auction["version"])

    assert get_error(response) == (409, "conflict")
    assert (await operator.get_auction(auction))["basePrice"] == 45_000


async def test_version_loaded_before_a_vehicle_update_is_not_stale(auction, operator):
    await operator.put_json(f"/vehicles/{auction['vehicleId']}", build_vehicle(kilometres=20_000))

    response = await send_edit(operator, auction, basePrice=45_000, version=auction["version"])

    assert read_json(response)["basePrice"] == 45_000


async def test_retried_edit_succeeds_with_its_stale_version(auction, operator):
    terms = {"basePrice": 45_000, "version": auction["version"]}
    edited_auction = read_json(await send_edit(operator, auction, **terms))

    response = await send_edit(operator, auction, **terms)

    assert read_json(response) == edited_auction


async def test_live_auction_cannot_be_edited(live_auction, operator):
    response = await send_edit(operator, live_auction, basePrice=45_000)

    assert get_error(response) == (409, "conflict")


async def test_cancelled_auction_cannot_be_edited(market, auction, operator):
    await cancel_auction(market, auction)

    response = await send_edit(operator, auction, basePrice=45_000)

    assert get_error(response) == (409, "conflict")


async def test_edit_that_gets_the_lock_after_the_start_is_a_conflict(market, auction, operator):
    async with hold_row_lock(market, "auctions", auction) as queue_request:
        edit = await queue_request(send_edit(operator, auction, basePrice=45_000))
        market.clock.time = get_time(auction, "startAt")

    assert get_error(await edit) == (409, "conflict")
    assert (await operator.get_auction(auction))["basePrice"] == 50_000


async def test_each_listing_action_is_audited(market, auction, operator):
    await send_edit(operator, auction, basePrice=45_000)
    await cancel_auction(market, auction)

    actions = await list_audit_actions(market, auction["id"])
    assert actions == ["cancel_auction", "create_auction", "update_auction"]
