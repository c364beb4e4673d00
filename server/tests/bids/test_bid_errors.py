from uuid import uuid4

import pytest

from tests.support.auctions import (
    cancel_auction,
    create_scheduled_auction,
    list_stored_bids,
    set_time_left,
)
from tests.support.client import get_error


async def test_first_bid_below_base_price_states_the_minimum(live_auction, first_bidder):
    response = await first_bidder.send_bid(live_auction, 49_000)

    assert response.status_code == 409
    assert response.json() == {
        "code": "too_low",
        "message": "Minimum bid ₹50,000",
        "details": {"minimumBid": 50_000},
    }


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        (49_999, "too_low"),
        (50_000, "outbid"),
        (52_000, "outbid"),
        (52_001, "too_low"),
        (52_499, "too_low"),
    ],
)
async def test_bid_below_minimum_is_outbid_only_within_the_range_already_bid(
    live_auction, first_bidder, second_bidder, amount, expected_code
):
    await first_bidder.place_bid(live_auction, 52_000)

    response = await second_bidder.send_bid(live_auction, amount)

    assert get_error(response) == (409, expected_code)
    assert response.json()["details"] == {"minimumBid": 52_500}


async def test_leader_cannot_outbid_themselves(live_auction, first_bidder):
    await first_bidder.place_bid(live_auction, 50_000)

    response = await first_bidder.send_bid(live_auction, 60_000)

    assert get_error(response) == (409, "already_leading")
    assert response.json()["message"] == "You are already leading"


async def test_operator_cannot_bid(live_auction, operator):
    response = await operator.send_bid(live_auction, 50_000)

    assert get_error(response) == (403, "not_verified")


async def test_bid_before_start_is_closed(market, first_bidder):
    auction = await create_scheduled_auction(market)
    market.advance_clock(hours=1, microseconds=-1)

    response = await first_bidder.send_bid(auction, 50_000)

    assert get_error(response) == (409, "closed")


async def test_bid_at_end_time_is_closed_before_the_job_runs(market, live_auction, first_bidder):
    set_time_left(market, live_auction, seconds=0)

    response = await first_bidder.send_bid(live_auction, 50_000)

    assert get_error(response) == (409, "closed")
    assert (await first_bidder.get_wallet())["held"] == 0


async def test_bid_on_cancelled_auction_is_closed(market, live_auction, first_bidder):
    await cancel_auction(market, live_auction)

    response = await first_bidder.send_bid(live_auction, 50_000)

    assert get_error(response) == (409, "closed")


async def test_not_verified_precedes_closed(market, live_auction):
    pending_partner = await market.register_partner()
    await market.close_auction(live_auction)

    response = await pending_partner.send_bid(live_auction, 1)

    assert get_error(response) == (403, "not_verified")


async def test_closed_precedes_already_leading(market, live_auction, first_bidder):
    await first_bidder.place_bid(live_auction, 50_000)
    set_time_left(market, live_auction, seconds=0)

    response = await first_bidder.send_bid(live_auction, 1)

    assert get_error(response) == (409, "closed")


@pytest.mark.parametrize("amount", [1, 50_000])
async def test_already_leading_precedes_amount_errors(live_auction, first_bidder, amount):
    await first_bidder.place_bid(live_auction, 50_000)

    response = await first_bidder.send_bid(live_auction, amount)

    assert get_error(response) == (409, "already_leading")


@pytest.mark.parametrize(("amount", "expected_code"), [(50_000, "outbid"), (50_001, "too_low")])
async def test_amount_errors_precede_insufficient_balance(
    live_auction, first_bidder, partner, amount, expected_code
):
    await first_bidder.place_bid(live_auction, 50_000)

    response = await partner.send_bid(live_auction, amount)

    assert get_error(response) == (409, expected_code)


async def test_unfunded_bid_leaves_the_leader_unchanged(
    market, live_auction, first_bidder, partner
):
    await first_bidder.place_bid(live_auction, 50_000)

    response = await partner.send_bid(live_auction, 51_000)

    assert get_error(response) == (409, "insufficient_balance")
    assert await list_stored_bids(market, live_auction) == [(50_000, "leading")]


@pytest.mark.parametrize("amount", [0, -50_000, 50_000.5, "50000", True, None, 10_000_001, 2**64])
async def test_amount_must_be_an_integer_in_range(live_auction, first_bidder, amount):
    response = await first_bidder.send_bid(live_auction, amount)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["details"]["fields"]) == ["amount"]


async def test_bid_on_unknown_auction_is_not_found(first_bidder):
    response = await first_bidder.send_bid({"id": uuid4()}, 50_000)

    assert get_error(response) == (404, "not_found")
