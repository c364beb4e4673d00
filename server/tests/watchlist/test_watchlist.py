from uuid import uuid4

from tests.support.auctions import create_scheduled_auction, list_ids, list_pages, watch_auction
from tests.support.client import get_error


async def test_auction_is_watched_only_for_its_watcher(live_auction, partner, first_bidder):
    await watch_auction(partner, live_auction)

    assert (await partner.get_auction(live_auction))["isWatched"]
    assert not (await first_bidder.get_auction(live_auction))["isWatched"]
    assert await first_bidder.list_items("/watchlist") == []


async def test_repeated_watch_counts_once(live_auction, partner):
    await watch_auction(partner, live_auction)

    await watch_auction(partner, live_auction)

    assert await partner.get_json("/watchlist/count") == {"count": 1}


async def test_unwatch_removes_only_the_entry_of_the_caller(live_auction, partner, first_bidder):
    await watch_auction(partner, live_auction)
    await watch_auction(first_bidder, live_auction)

    await partner.delete(f"/auctions/{live_auction['id']}/watch")

    assert await partner.get_json("/watchlist/count") == {"count": 0}
    assert await first_bidder.get_json("/watchlist/count") == {"count": 1}


async def test_unwatch_without_an_entry_succeeds(live_auction, partner):
    response = await partner.delete(f"/auctions/{live_auction['id']}/watch")

    assert response.status_code == 204


async def test_watchlist_has_every_status_with_the_latest_entry_first(market, partner):
    closed_auction = await market.create_auction()
    await market.close_auction(closed_auction)
    scheduled_auction = await create_scheduled_auction(market)
    await watch_auction(partner, scheduled_auction)
    market.advance_clock(seconds=1)
    await watch_auction(partner, closed_auction)

    pages = await list_pages(partner, "/watchlist", limit=1)

    assert list(map(list_ids, pages)) == [[closed_auction["id"]], [scheduled_auction["id"]]]


async def test_watched_filter_limits_the_auction_list(market, live_auction, partner):
    await market.create_auction()
    await watch_auction(partner, live_auction)

    auctions = await partner.list_items("/auctions", watched=True)

    assert list_ids(auctions) == [live_auction["id"]]


async def test_unknown_auction_cannot_be_watched(partner):
    response = await partner.put(f"/auctions/{uuid4()}/watch")

    assert get_error(response) == (404, "not_found")
