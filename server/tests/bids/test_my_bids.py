from datetime import timedelta

import pytest

from tests.support.auctions import cancel_auction, create_auctions, list_ids, list_pages


@pytest.fixture
async def auctions_by_section(market, first_bidder, second_bidder):
    """One auction in each of first_bidder's sections, and one on which only second_bidder bid."""
    won, lost = await create_auctions(market, 2)
    leading, outbid, unrelated = await create_auctions(market, 3, duration=timedelta(hours=2))
    for auction in won, lost, leading, outbid:
        await first_bidder.place_bid(auction, 50_000)
    for auction in lost, outbid, unrelated:
        await second_bidder.place_bid(auction, 51_000)
    await market.close_auction(won)
    return {"leading": leading, "outbid": outbid, "won": won, "lost": lost}


@pytest.mark.parametrize("section", ["leading", "outbid", "won", "lost"])
async def test_section_lists_only_its_auctions(auctions_by_section, first_bidder, section):
    [item] = await first_bidder.list_items("/bids/mine", status=section)

    assert (item["id"], item["myBidStatus"]) == (auctions_by_section[section]["id"], section)


async def test_list_without_status_has_every_section(auctions_by_section, first_bidder):
    items = await first_bidder.list_items("/bids/mine")

    assert sorted(list_ids(items)) == sorted(list_ids(auctions_by_section.values()))


@pytest.mark.usefixtures("auctions_by_section")
async def test_counts_match_the_sections(first_bidder, second_bidder):
    first_counts = await first_bidder.get_json("/bids/mine/counts")
    second_counts = await second_bidder.get_json("/bids/mine/counts")

    assert first_counts == {"leading": 1, "outbid": 1, "won": 1, "lost": 1}
    assert second_counts == {"leading": 2, "outbid": 0, "won": 1, "lost": 0}


async def test_several_bids_give_one_row_with_the_top_bid(
    live_auction, first_bidder, second_bidder
):
    for amount in 50_000, 52_000:
        await first_bidder.place_bid(live_auction, amount)
        await second_bidder.place_bid(live_auction, amount + 1_000)

    [item] = await first_bidder.list_items("/bids/mine")

    assert (item["myTopBid"], item["highestBid"]) == (52_000, 53_000)


async def test_cancelled_auction_is_lost_with_a_void_bid(market, live_auction, first_bidder):
    await first_bidder.place_bid(live_auction, 50_000)

    await cancel_auction(market, live_auction)

    [item] = await first_bidder.list_items("/bids/mine", status="lost")
    assert (item["status"], item["myBidStatus"]) == ("cancelled", "void")
    assert (await first_bidder.get_json("/bids/mine/counts"))["lost"] == 1


async def test_live_sections_are_ordered_by_closing_time(market, first_bidder, second_bidder):
    later = await market.create_auction(duration=timedelta(hours=2))
    sooner = await market.create_auction()
    for auction in later, sooner:
        await first_bidder.place_bid(auction, 50_000)
        await second_bidder.place_bid(auction, 51_000)

    outbid_items = await first_bidder.list_items("/bids/mine", status="outbid")
    leading_items = await second_bidder.list_items("/bids/mine", status="leading")

    assert list_ids(outbid_items) == list_ids(leading_items) == list_ids([sooner, later])


async def test_won_section_is_paged_from_the_latest_close(market, first_bidder):
    sooner = await market.create_auction()
    later = await market.create_auction(duration=timedelta(hours=2))
    for auction in sooner, later:
        await first_bidder.place_bid(auction, 50_000)
    await market.close_auction(later)

    pages = await list_pages(first_bidder, "/bids/mine", status="won", limit=1)

    assert list(map(list_ids, pages)) == [[later["id"]], [sooner["id"]]]
