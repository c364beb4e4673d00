import pytest

from tests.support.auctions import (
    create_scheduled_auction,
    get_time,
    list_deposit_transactions,
    list_stored_bids,
)


async def test_bid_is_stored_with_the_server_time(market, live_auction, first_bidder):
    market.advance_clock(minutes=3)

    result = await first_bidder.place_bid(live_auction, 50_000)

    bid = result["bid"]
    assert (bid["amount"], bid["status"], bid["partnerId"]) == (50_000, "leading", first_bidder.id)
    assert get_time(bid, "placedAt") == market.clock.now()


async def test_bid_response_holds_the_stored_auction(live_auction, first_bidder):
    result = await first_bidder.place_bid(live_auction, 50_000)

    assert result["auction"] == await first_bidder.get_auction(live_auction)


async def test_first_bid_sets_the_price_and_the_count(live_auction, first_bidder):
    auction = (await first_bidder.place_bid(live_auction, 50_000))["auction"]

    assert (auction["highestBid"], auction["bidCount"]) == (50_000, 1)


async def test_leader_sees_their_status_and_deposit(live_auction, first_bidder):
    auction = (await first_bidder.place_bid(live_auction, 50_000))["auction"]

    assert (auction["myBidStatus"], auction["myHeldDeposit"]) == ("leading", 5_000)


async def test_bid_increases_the_version(live_auction, first_bidder):
    result = await first_bidder.place_bid(live_auction, 50_000)

    assert result["auction"]["version"] > live_auction["version"]


async def test_minimum_bid_adds_the_increment_of_the_listing(market, first_bidder):
    auction = await market.create_auction(minIncrement=2_000)

    result = await first_bidder.place_bid(auction, 50_000)

    assert result["auction"]["minimumBid"] == 52_000


@pytest.mark.parametrize("amount", [50_500, 50_501, 77_777])
async def test_any_amount_from_the_minimum_leads(live_auction, first_bidder, second_bidder, amount):
    await first_bidder.place_bid(live_auction, 50_000)

    result = await second_bidder.place_bid(live_auction, amount)

    assert (result["bid"]["status"], result["auction"]["highestBid"]) == ("leading", amount)


async def test_only_the_newest_bid_leads(market, live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000)
    await second_bidder.place_bid(live_auction, 51_000)

    await first_bidder.place_bid(live_auction, 52_000)

    bids = await list_stored_bids(market, live_auction)
    assert bids == [(50_000, "outbid"), (51_000, "outbid"), (52_000, "leading")]


async def test_raised_bid_replaces_the_old_hold(live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000)
    await second_bidder.place_bid(live_auction, 51_000)

    await first_bidder.place_bid(live_auction, 52_000)

    transactions = await list_deposit_transactions(first_bidder, live_auction)
    assert transactions == [("hold", 5_000), ("release", 5_000), ("hold", 5_200)]


async def test_bid_at_start_time_opens_the_auction_before_the_job_runs(market, first_bidder):
    auction = await create_scheduled_auction(market)
    market.clock.time = get_time(auction, "startAt")

    result = await first_bidder.place_bid(auction, 50_000)

    assert result["auction"]["status"] == "live"
