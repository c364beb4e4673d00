import asyncio

from tests.support.client import get_error

KEY = "bid-1"


async def test_repeated_bid_is_stored_once(live_auction, first_bidder):
    first_result = await first_bidder.place_bid(live_auction, 50_000, KEY)

    repeated_result = await first_bidder.place_bid(live_auction, 50_000, KEY)

    assert repeated_result == first_result


async def test_concurrent_repeats_return_one_bid(live_auction, first_bidder):
    requests = [first_bidder.place_bid(live_auction, 50_000, KEY) for _ in range(5)]

    results = await asyncio.gather(*requests)

    assert len({result["bid"]["id"] for result in results}) == 1


async def test_repeat_returns_the_current_auction(live_auction, first_bidder, second_bidder):
    first_result = await first_bidder.place_bid(live_auction, 50_000, KEY)
    await second_bidder.place_bid(live_auction, 51_000)

    result = await first_bidder.place_bid(live_auction, 50_000, KEY)

    assert result["bid"] == first_result["bid"] | {"status": "outbid"}
    assert result["auction"]["highestBid"] == 51_000


async def test_repeat_succeeds_after_the_close(market, live_auction, first_bidder):
    first_result = await first_bidder.place_bid(live_auction, 50_000, KEY)
    await market.close_auction(live_auction)

    result = await first_bidder.place_bid(live_auction, 50_000, KEY)

    assert result["bid"] == first_result["bid"] | {"status": "won"}
    assert result["auction"]["status"] == "closed"


async def test_same_key_with_another_amount_is_a_conflict(live_auction, first_bidder):
    await first_bidder.place_bid(live_auction, 50_000, KEY)

    response = await first_bidder.send_bid(live_auction, 51_000, KEY)

    assert get_error(response) == (409, "idempotency_conflict")


async def test_key_is_scoped_to_the_partner(live_auction, first_bidder, second_bidder):
    await first_bidder.place_bid(live_auction, 50_000, KEY)

    result = await second_bidder.place_bid(live_auction, 51_000, KEY)

    assert result["bid"]["partnerId"] == second_bidder.id


async def test_key_is_scoped_to_the_auction(market, live_auction, first_bidder):
    other_auction = await market.create_auction()
    await first_bidder.place_bid(live_auction, 50_000, KEY)

    result = await first_bidder.place_bid(other_auction, 50_000, KEY)

    assert result["bid"]["auctionId"] == other_auction["id"]


async def test_key_of_a_rejected_bid_can_be_used_again(market, live_auction, partner):
    await partner.send_bid(live_auction, 50_000, KEY)
    await market.fund_wallet(partner, 5_000)

    result = await partner.place_bid(live_auction, 50_000, KEY)

    assert result["bid"]["status"] == "leading"


async def test_repeated_proxy_bid_reports_the_win_after_the_close(
    market, live_auction, first_bidder
):
    path = f"/auctions/{live_auction['id']}/proxy-bid"
    body = {"maximumAmount": 60_000, "idempotencyKey": "proxy-key"}
    await first_bidder.put_json(path, body)
    await market.close_auction(live_auction)

    result = await first_bidder.put_json(path, body)

    assert result["auction"]["myBidStatus"] == "won"
