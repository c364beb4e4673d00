"""Concurrent requests use separate PostgreSQL connections, so these races are real."""

import asyncio

from tests.support.auctions import create_auctions, list_stored_bids, set_time_left
from tests.support.client import get_error
from tests.support.row_locks import hold_row_lock, hold_wallet_lock

ACCEPTED = (201, None)


async def test_one_of_eight_equal_bids_is_accepted(market):
    bidders = [await market.create_partner(balance=150_000) for _ in range(8)]
    auctions = await create_auctions(market, 30)

    for auction in auctions:
        responses = await asyncio.gather(*(bidder.send_bid(auction, 50_000) for bidder in bidders))

        assert sorted(map(get_error, responses)) == [ACCEPTED] + [(409, "outbid")] * 7


async def test_crossed_outbids_do_not_deadlock(market, first_bidder, second_bidder):
    first_auction, second_auction = await create_auctions(market, 2)
    await first_bidder.place_bid(first_auction, 50_000)
    await second_bidder.place_bid(second_auction, 50_000)

    for round_number in range(1, 201):
        first_auction, second_auction = second_auction, first_auction
        amount = 50_000 + 500 * round_number
        await asyncio.gather(
            first_bidder.place_bid(first_auction, amount),
            second_bidder.place_bid(second_auction, amount),
        )

    auctions = await first_bidder.list_items("/auctions")
    assert [auction["bidCount"] for auction in auctions] == [201, 201]


async def test_one_balance_cannot_fund_two_concurrent_bids(market):
    bidder = await market.create_partner(balance=5_000)
    auctions = await create_auctions(market, 2)

    async with hold_wallet_lock(market, bidder) as queue_request:
        bids = [await queue_request(bidder.send_bid(auction, 50_000)) for auction in auctions]
    responses = await asyncio.gather(*bids)

    assert sorted(map(get_error, responses)) == [ACCEPTED, (409, "insufficient_balance")]


async def test_earlier_of_two_equal_bids_wins(market, live_auction, first_bidder, second_bidder):
    async with hold_row_lock(market, "auctions", live_auction) as queue_request:
        earlier_bid = await queue_request(first_bidder.send_bid(live_auction, 50_000))
        later_bid = await queue_request(second_bidder.send_bid(live_auction, 50_000))

    assert get_error(await earlier_bid) == ACCEPTED
    assert get_error(await later_bid) == (409, "outbid")


async def test_bid_that_gets_the_lock_after_the_end_is_closed(market, live_auction, first_bidder):
    async with hold_row_lock(market, "auctions", live_auction) as queue_request:
        bid = await queue_request(first_bidder.send_bid(live_auction, 50_000))
        set_time_left(market, live_auction, seconds=0)

    assert get_error(await bid) == (409, "closed")
    assert await list_stored_bids(market, live_auction) == []


async def test_bids_queued_on_one_auction_do_not_block_another(market, first_bidder, second_bidder):
    locked_auction, other_auction = await create_auctions(market, 2)

    async with hold_row_lock(market, "auctions", locked_auction):
        requests = [first_bidder.send_bid(locked_auction, 50_000) for _ in range(40)]
        queued_bids = asyncio.gather(*requests)
        await second_bidder.get_auction(other_auction)
        response = await second_bidder.send_bid(other_auction, 50_000)
    await queued_bids

    assert get_error(response) == ACCEPTED


async def test_close_job_skips_an_auction_with_an_uncommitted_extension(
    market, live_auction, first_bidder
):
    set_time_left(market, live_auction, seconds=1)

    async with hold_wallet_lock(market, first_bidder) as queue_request:
        bid = await queue_request(first_bidder.send_bid(live_auction, 50_000))
        market.advance_clock(seconds=2)
        await market.run_jobs()
    response = await bid
    await market.run_jobs()

    assert get_error(response) == ACCEPTED
    assert (await first_bidder.get_auction(live_auction))["status"] == "live"


async def test_highest_of_concurrent_proxy_bids_leads_at_the_second_price(market, live_auction):
    maximums = range(60_000, 120_000, 10_000)
    bidders = {maximum: await market.create_partner(balance=20_000) for maximum in maximums}

    await asyncio.gather(
        *(bidder.send_proxy_bid(live_auction, maximum) for maximum, bidder in bidders.items())
    )

    auction = await bidders[110_000].get_auction(live_auction)
    assert (auction["myBidStatus"], auction["highestBid"]) == ("leading", 100_500)
