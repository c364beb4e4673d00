from uuid import uuid4

import pytest

from tests.support.auctions import list_pages
from tests.support.client import get_error


@pytest.fixture
async def history_path(live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000)
    await second_bidder.place_bid(live_auction, 51_000)
    await first_bidder.place_bid(live_auction, 52_000)
    return f"/auctions/{live_auction['id']}/bids"


async def test_history_is_newest_first(history_path, second_bidder):
    bids = await second_bidder.list_items(history_path)

    assert [bid["amount"] for bid in bids] == [52_000, 51_000, 50_000]


async def test_history_marks_own_bids(history_path, second_bidder):
    bids = await second_bidder.list_items(history_path)

    assert [bid["isMine"] for bid in bids] == [False, True, False]


async def test_aliases_follow_first_bids_across_pages(history_path, partner):
    pages = await list_pages(partner, history_path, limit=2)

    assert [[bid["bidderNumber"] for bid in page] for page in pages] == [[1, 2], [1]]


@pytest.mark.usefixtures("history_path")
async def test_aliases_restart_in_each_auction(market, second_bidder):
    other_auction = await market.create_auction()
    await second_bidder.place_bid(other_auction, 50_000)

    [bid] = await second_bidder.list_items(f"/auctions/{other_auction['id']}/bids")

    assert bid["bidderNumber"] == 1


async def test_history_has_no_identifying_field(history_path, partner):
    bids = await partner.list_items(history_path)

    assert set(bids[0]) == {"id", "amount", "placedAt", "bidderNumber", "isMine"}


async def test_history_of_unknown_auction_is_not_found(partner):
    response = await partner.get(f"/auctions/{uuid4()}/bids")

    assert get_error(response) == (404, "not_found")
