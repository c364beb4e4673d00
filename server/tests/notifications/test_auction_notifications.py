from tests.support.auctions import (
    cancel_auction,
    create_scheduled_auction,
    set_time_left,
    watch_auction,
)
from tests.support.notifications import list_notifications


async def list_kinds(partner, auction):
    return [
        notification["kind"]
        for notification in await list_notifications(partner, auctionId=auction["id"])
    ]


async def test_outbid_leader_is_told_the_new_price(live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000)

    await second_bidder.place_bid(live_auction, 120_000)

    [notification] = await list_notifications(first_bidder, auctionId=live_auction["id"])
    assert notification["kind"] == "outbid"
    assert "Royal Enfield Classic 350" in notification["title"]
    assert "₹1,20,000" in notification["message"]


async def test_proxy_bid_that_keeps_the_lead_notifies_nobody(
    live_auction, first_bidder, second_bidder
):
    await first_bidder.set_proxy_bid(live_auction, 55_000)

    await second_bidder.place_bid(live_auction, 52_000)

    assert await list_kinds(first_bidder, live_auction) == []
    assert await list_kinds(second_bidder, live_auction) == []


async def test_close_notifies_each_bidder_once(market, live_auction, first_bidder, second_bidder):
    await first_bidder.set_proxy_bid(live_auction, 55_000)
    await second_bidder.place_bid(live_auction, 51_000)
    await second_bidder.place_bid(live_auction, 53_000)

    await market.close_auction(live_auction)

    assert await list_kinds(first_bidder, live_auction) == ["won"]
    assert await list_kinds(second_bidder, live_auction) == ["lost"]


async def test_opening_gives_watchers_the_closing_time_in_ist(market, partner):
    auction = await create_scheduled_auction(market)
    await watch_auction(partner, auction)
    market.advance_clock(hours=1)

    await market.run_jobs()

    [notification] = await list_notifications(partner, auctionId=auction["id"])
    assert notification["kind"] == "auction_opened"
    assert "10 Mar, 2:00 pm" in notification["message"]


async def test_bid_before_the_open_job_notifies_watchers_once(market, partner, first_bidder):
    auction = await create_scheduled_auction(market)
    await watch_auction(partner, auction)
    market.advance_clock(hours=1)

    await first_bidder.place_bid(auction, 50_000)
    await market.run_jobs()

    assert await list_kinds(partner, auction) == ["auction_opened"]


async def test_no_reminder_precedes_the_last_ten_minutes(market, live_auction, partner):
    await watch_auction(partner, live_auction)
    set_time_left(market, live_auction, minutes=10, seconds=1)

    await market.run_jobs()

    assert await list_kinds(partner, live_auction) == []


async def test_watcher_gets_one_reminder_with_ten_minutes_left(market, live_auction, partner):
    await watch_auction(partner, live_auction)
    set_time_left(market, live_auction, minutes=10)

    await market.run_jobs()
    await market.run_jobs()

    assert await list_kinds(partner, live_auction) == ["auction_closing"]


async def test_auction_missed_during_downtime_sends_no_stale_notification(market, partner):
    auction = await create_scheduled_auction(market)
    await watch_auction(partner, auction)

    await market.close_auction(auction)

    assert await list_kinds(partner, auction) == []


async def test_cancellation_gives_each_bidder_and_watcher_the_reason_once(
    market, live_auction, first_bidder, second_bidder, partner
):
    await first_bidder.set_proxy_bid(live_auction, 55_000)
    await second_bidder.place_bid(live_auction, 51_000)
    await watch_auction(first_bidder, live_auction)
    await watch_auction(partner, live_auction)

    await cancel_auction(market, live_auction, "The seller withdrew it")

    for recipient in first_bidder, second_bidder, partner:
        [notification] = await list_notifications(recipient, auctionId=live_auction["id"])
        assert notification["kind"] == "cancelled"
        assert "The seller withdrew it" in notification["message"]
