import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.auctions import get_time
from tests.support.client import get_error
from tests.support.payloads import build_auction_terms


@pytest.fixture
async def send_listing(market, operator):
    """A function that lists one vehicle, the same on every call."""
    vehicle = await market.create_vehicle()

    async def send_auction_terms(start_delay=timedelta(minutes=1), **terms):
        body = build_auction_terms(market.clock.now() + start_delay, **terms)
        return await operator.post("/auctions", json={"vehicleId": vehicle["id"]} | body)

    return send_auction_terms


async def test_future_listing_is_scheduled_with_the_default_increment(send_listing):
    response = await send_listing()

    auction = response.json()
    assert response.status_code == 201
    assert (auction["status"], auction["minIncrement"]) == ("scheduled", 500)


async def test_start_five_minutes_in_the_past_means_now(market):
    auction = await market.create_auction(start_delay=timedelta(minutes=-5))

    assert (auction["status"], get_time(auction, "startAt")) == ("live", market.clock.now())


async def test_time_with_an_indian_offset_is_the_same_instant(market):
    auction = await market.create_auction(endAt="2027-03-10T18:00:00+05:30")

    assert auction["endAt"] == "2027-03-10T12:30:00Z"


async def test_terms_at_their_limits_are_accepted(send_listing):
    duration = timedelta(minutes=15, seconds=1)

    response = await send_listing(duration=duration, basePrice=1_000, marketValue=1_000)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("terms", "expected_field"),
    [
        ({"basePrice": 999}, "basePrice"),
        ({"basePrice": "50000"}, "basePrice"),
        ({"marketValue": 49_999}, "marketValue"),
        ({"marketValue": 10_000_001}, "marketValue"),
        ({"minIncrement": 0}, "minIncrement"),
        ({"start_delay": timedelta(seconds=-301)}, "startAt"),
        ({"startAt": "2027-03-10T07:00:00"}, "startAt"),
        ({"startAt": "0001-01-01T00:00:00+14:00"}, "startAt"),
        ({"duration": timedelta(minutes=15)}, "endAt"),
        ({"start_delay": timedelta(minutes=-5), "duration": timedelta(minutes=20)}, "endAt"),
        ({"duration": timedelta(hours=-1)}, "endAt"),
        ({"duration": timedelta(days=365)}, "endAt"),
        ({"endAt": "9999-12-31T23:59:59-14:00"}, "endAt"),
    ],
)
async def test_invalid_term_is_named(send_listing, terms, expected_field):
    response = await send_listing(**terms)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["details"]["fields"]) == [expected_field]


async def test_unknown_vehicle_is_not_found(send_listing):
    response = await send_listing(vehicleId=str(uuid4()))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("start_delay", [timedelta(0), timedelta(hours=1)])
async def test_concurrent_listings_give_a_vehicle_one_open_auction(send_listing, start_delay):
    responses = await asyncio.gather(*(send_listing(start_delay) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_request_repeated_after_the_start_returns_the_same_auction(market, operator):
    vehicle = await market.create_vehicle()
    body = build_auction_terms(market.clock.now(), vehicleId=vehicle["id"], idempotencyKey="lot-1")
    auction = await operator.post_json("/auctions", body)
    market.advance_clock(minutes=10)

    repeated_auction = await operator.post_json("/auctions", body)

    assert repeated_auction["id"] == auction["id"]
