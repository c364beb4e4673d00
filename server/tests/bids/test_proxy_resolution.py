from datetime import timedelta

import pytest

from tests.support.auctions import (
    create_scheduled_auction,
    get_time,
    list_deposit_transactions,
    list_stored_bids,
    set_time_left,
)
from tests.support.client import ApiClient, get_error


@pytest.mark.parametrize(
    ("submit_offer", "amount", "expected_price"),
    [
        (ApiClient.place_bid, 52_000, 52_500),
        (ApiClient.place_bid, 54_800, 55_000),
        (ApiClient.place_bid, 55_000, 55_000),
        (ApiClient.set_proxy_bid, 52_000, 52_500),
        (ApiClient.set_proxy_bid, 55_000, 55_000),
    ],
)
async def test_offer_up_to_the_maximum_is_recorded_as_outbid(
    market, proxy_auction, second_bidder, submit_offer, amount, expected_price
):
    result = await submit_offer(second_bidder, proxy_auction, amount)

    bids = await list_stored_bids(market, proxy_auction)
    assert bids == [(50_000, "outbid"), (amount, "outbid"), (expected_price, "leading")]
    assert (result["auction"]["myBidStatus"], result["auction"]["myTopBid"]) == ("outbid", amount)


@pytest.mark.parametrize(
    ("submit_offer", "amount", "expected_price"),
    [
        (ApiClient.place_bid, 55_200, 55_200),
        (ApiClient.set_proxy_bid, 55_200, 55_200),
        (ApiClient.place_bid, 60_000, 60_000),
        (ApiClient.set_proxy_bid, 60_000, 55_500),
    ],
)
async def test_offer_above_the_maximum_leads(
    proxy_auction, second_bidder, submit_offer, amount, expected_price
):
    auction = (await submit_offer(second_bidder, proxy_auction, amount))["auction"]

    assert (auction["myBidStatus"], auction["highestBid"]) == ("leading", expected_price)


async def test_first_proxy_bid_leads_at_the_base_price(proxy_auction):
    assert (proxy_auction["myBidStatus"], proxy_auction["highestBid"]) == ("leading", 50_000)


async def test_proxy_bid_exceeds_a_plain_bid_by_one_increment(
    live_auction, first_bidder, second_bidder
):
    await first_bidder.place_bid(live_auction, 52_000)

    result = await second_bidder.set_proxy_bid(live_auction, 90_000)

    assert result["auction"]["highestBid"] == 52_500


async def test_hold_is_the_deposit_on_the_maximum(proxy_auction, first_bidder, second_bidder):
    await second_bidder.place_bid(proxy_auction, 52_000)

    assert await list_deposit_transactions(first_bidder, proxy_auction) == [("hold", 5_500)]


async def test_instantly_outbid_bid_holds_nothing(proxy_auction, second_bidder):
    result = await second_bidder.place_bid(proxy_auction, 52_000)

    assert result["bid"]["status"] == "outbid"
    assert await list_deposit_transactions(second_bidder, proxy_auction) == []


async def test_exceeded_proxy_bid_ends(proxy_auction, first_bidder, second_bidder):
    await second_bidder.place_bid(proxy_auction, 60_000)

    auction = await first_bidder.get_auction(proxy_auction)
    assert (auction["myBidStatus"], auction["myMaximumAmount"]) == ("outbid", None)
    assert (await first_bidder.get_wallet())["held"] == 0


@pytest.mark.parametrize("send_offer", [ApiClient.send_bid, ApiClient.send_proxy_bid])
async def test_unfunded_offer_does_not_raise_the_price(proxy_auction, partner, send_offer):
    response = await send_offer(partner, proxy_auction, 52_000)

    assert get_error(response) == (409, "insufficient_balance")
    assert (await partner.get_auction(proxy_auction))["highestBid"] == 50_000


async def test_funds_must_cover_the_deposit_on_the_maximum(market, live_auction):
    bidder = await market.create_partner(balance=5_000)

    response = await bidder.send_proxy_bid(live_auction, 50_001)

    assert get_error(response) == (409, "insufficient_balance")


async def test_maximum_must_reach_the_minimum_bid(proxy_auction, second_bidder):
    response = await second_bidder.send_proxy_bid(proxy_auction, 50_499)

    assert get_error(response) == (409, "too_low")


async def test_proxy_bid_needs_a_live_auction(market, first_bidder):
    auction = await create_scheduled_auction(market)

    response = await first_bidder.send_proxy_bid(auction, 55_000)

    assert get_error(response) == (409, "closed")


async def test_instantly_outbid_late_bid_extends_the_auction(market, proxy_auction, second_bidder):
    set_time_left(market, proxy_auction, seconds=5)

    result = await second_bidder.place_bid(proxy_auction, 52_000)

    assert get_time(result["auction"], "endAt") == market.clock.now() + timedelta(seconds=120)


async def test_repeated_outbid_bid_raises_the_price_once(proxy_auction, second_bidder):
    first_result = await second_bidder.place_bid(proxy_auction, 52_000, "bid-1")

    repeated_result = await second_bidder.place_bid(proxy_auction, 52_000, "bid-1")

    assert repeated_result == first_result


async def test_maximum_of_a_suspended_leader_is_ignored(
    market, proxy_auction, first_bidder, second_bidder
):
    await market.suspend_partner(first_bidder)

    auction = (await second_bidder.set_proxy_bid(proxy_auction, 52_000))["auction"]

    assert (auction["myBidStatus"], auction["highestBid"]) == ("leading", 50_500)
