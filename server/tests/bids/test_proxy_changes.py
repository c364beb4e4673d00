import pytest

from tests.support.auctions import list_deposit_transactions, set_time_left
from tests.support.client import get_error, read_json


async def stop_proxy_bid(partner, auction):
    return read_json(await partner.delete(f"/auctions/{auction['id']}/proxy-bid"))


@pytest.mark.parametrize(
    ("maximum_amount", "expected_deposit"), [(70_000, 7_000), (52_000, 5_200), (50_000, 5_000)]
)
async def test_new_maximum_replaces_the_hold(
    proxy_auction, first_bidder, maximum_amount, expected_deposit
):
    result = await first_bidder.set_proxy_bid(proxy_auction, maximum_amount)

    transactions = await list_deposit_transactions(first_bidder, proxy_auction)
    assert transactions == [("hold", 5_500), ("release", 5_500), ("hold", expected_deposit)]
    assert result["auction"]["myMaximumAmount"] == maximum_amount


async def test_leader_changes_are_invisible_to_others(
    market, proxy_auction, first_bidder, operator
):
    set_time_left(market, proxy_auction, seconds=30)
    expected_auction = await operator.get_auction(proxy_auction)

    await first_bidder.set_proxy_bid(proxy_auction, 70_000)
    await first_bidder.set_proxy_bid(proxy_auction, 51_000)
    await stop_proxy_bid(first_bidder, proxy_auction)

    assert await operator.get_auction(proxy_auction) == expected_auction


async def test_repeated_maximum_adds_no_transaction(proxy_auction, first_bidder):
    await first_bidder.set_proxy_bid(proxy_auction, 55_000)

    assert await list_deposit_transactions(first_bidder, proxy_auction) == [("hold", 5_500)]


async def test_maximum_cannot_fall_below_the_price(proxy_auction, first_bidder, second_bidder):
    await second_bidder.place_bid(proxy_auction, 52_000)

    response = await first_bidder.send_proxy_bid(proxy_auction, 52_499)

    assert get_error(response) == (409, "too_low")
    assert response.json()["details"] == {"minimumBid": 52_500}


async def test_existing_hold_counts_towards_a_raised_maximum(proxy_auction, first_bidder):
    await first_bidder.set_proxy_bid(proxy_auction, 1_000_000)

    assert (await first_bidder.get_wallet())["held"] == 100_000


async def test_unfunded_raise_keeps_the_old_maximum(proxy_auction, first_bidder):
    response = await first_bidder.send_proxy_bid(proxy_auction, 1_000_001)

    assert get_error(response) == (409, "insufficient_balance")
    assert (await first_bidder.get_auction(proxy_auction))["myMaximumAmount"] == 55_000


async def test_plain_leader_can_add_a_maximum(live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000)
    await first_bidder.set_proxy_bid(live_auction, 55_000)

    result = await second_bidder.place_bid(live_auction, 52_000)

    assert (result["bid"]["status"], result["auction"]["highestBid"]) == ("outbid", 52_500)


async def test_first_maximum_of_a_plain_leader_must_reach_the_minimum_bid(
    live_auction, first_bidder
):
    await first_bidder.place_bid(live_auction, 50_000)

    response = await first_bidder.send_proxy_bid(live_auction, 50_499)

    assert get_error(response) == (409, "too_low")


async def test_stop_keeps_the_lead_and_reduces_the_hold(proxy_auction, first_bidder):
    auction = (await stop_proxy_bid(first_bidder, proxy_auction))["auction"]

    assert (auction["myBidStatus"], auction["myMaximumAmount"]) == ("leading", None)
    assert (await first_bidder.get_wallet())["held"] == 5_000


async def test_stopped_proxy_bid_does_not_respond(proxy_auction, first_bidder, second_bidder):
    await stop_proxy_bid(first_bidder, proxy_auction)

    result = await second_bidder.place_bid(proxy_auction, 50_500)

    assert result["bid"]["status"] == "leading"


async def test_only_the_owner_can_stop_a_proxy_bid(proxy_auction, first_bidder, second_bidder):
    await stop_proxy_bid(second_bidder, proxy_auction)

    assert (await first_bidder.get_auction(proxy_auction))["myMaximumAmount"] == 55_000


async def test_maximum_cannot_change_at_the_end_time(market, proxy_auction, first_bidder):
    set_time_left(market, proxy_auction, seconds=0)

    response = await first_bidder.send_proxy_bid(proxy_auction, 70_000)

    assert get_error(response) == (409, "closed")


async def test_proxy_bid_cannot_stop_after_the_close(market, proxy_auction, first_bidder):
    await market.close_auction(proxy_auction)

    response = await first_bidder.delete(f"/auctions/{proxy_auction['id']}/proxy-bid")

    assert get_error(response) == (409, "closed")
    assert (await first_bidder.get_wallet())["held"] == 0
