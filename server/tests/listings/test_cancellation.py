from tests.support.auctions import (
    cancel_auction,
    create_scheduled_auction,
    list_deposit_transactions,
    list_stored_bids,
    set_time_left,
)
from tests.support.client import get_error
from tests.support.row_locks import hold_row_lock


async def send_cancellation(operator, auction):
    return await operator.post(f"/auctions/{auction['id']}/cancel")


async def test_cancellation_voids_every_bid(market, live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000)
    await second_bidder.place_bid(live_auction, 51_000)

    await cancel_auction(market, live_auction)

    assert await list_stored_bids(market, live_auction) == [(50_000, "void"), (51_000, "void")]


async def test_cancellation_releases_the_whole_proxy_hold(market, live_auction, first_bidder):
    await first_bidder.set_proxy_bid(live_auction, 90_000)

    await cancel_auction(market, live_auction)

    transactions = await list_deposit_transactions(first_bidder, live_auction)
    assert transactions == [("hold", 9_000), ("release", 9_000)]


async def test_partners_see_the_reason(market, live_auction, partner):
    await cancel_auction(market, live_auction, "Papers are missing")

    auction = await partner.get_auction(live_auction)
    assert (auction["status"], auction["cancellationReason"]) == ("cancelled", "Papers are missing")


async def test_cancelled_auction_never_opens(market, operator):
    auction = await create_scheduled_auction(market)
    await send_cancellation(operator, auction)
    market.advance_clock(hours=1)

    await market.run_jobs()

    assert (await operator.get_auction(auction))["status"] == "cancelled"


async def test_second_cancellation_is_a_conflict(market, live_auction):
    await cancel_auction(market, live_auction)

    response = await send_cancellation(await market.create_operator(), live_auction)

    assert get_error(response) == (409, "conflict")


async def test_cancellation_at_end_time_is_a_conflict_before_the_job_runs(
    market, live_auction, operator
):
    set_time_left(market, live_auction, seconds=0)

    response = await send_cancellation(operator, live_auction)

    assert get_error(response) == (409, "conflict")


async def test_bid_queued_before_a_cancellation_is_voided(market, live_auction, first_bidder):
    async with hold_row_lock(market, "auctions", live_auction) as queue_request:
        bid = await queue_request(first_bidder.send_bid(live_auction, 50_000))
        cancellation = await queue_request(cancel_auction(market, live_auction))
    await cancellation

    assert (await bid).status_code == 201
    assert await list_stored_bids(market, live_auction) == [(50_000, "void")]
    assert (await first_bidder.get_wallet())["held"] == 0


async def test_bid_queued_after_a_cancellation_is_closed(market, live_auction, first_bidder):
    async with hold_row_lock(market, "auctions", live_auction) as queue_request:
        cancellation = await queue_request(cancel_auction(market, live_auction))
        bid = await queue_request(first_bidder.send_bid(live_auction, 50_000))
    await cancellation

    assert get_error(await bid) == (409, "closed")
    assert await list_stored_bids(market, live_auction) == []
