"""On a contended auction, a low bid is answered while another transaction holds the row lock."""

import asyncio

import pytest

from tests.support.auctions import set_time_left
from tests.support.client import get_error, read_json
from tests.support.row_locks import LOCK_TIMEOUT_SECONDS, hold_row_lock, hold_wallet_lock

KEY = "bid-1"


class ContendedSemaphore(asyncio.Semaphore):
    """Reports that other bids are waiting, and admits the caller at once."""

    def locked(self):
        return True

    async def acquire(self):
        return True


@pytest.fixture(autouse=True)
async def leading_result(market, live_auction, first_bidder, monkeypatch):
    """The result of first_bidder's bid of 50,000, after which the auction is contended."""
    result = await first_bidder.place_bid(live_auction, 50_000, KEY)
    semaphores = market.context.bid_semaphores
    monkeypatch.setattr(semaphores, "get_semaphore", lambda _auction_id: ContendedSemaphore())
    return result


async def send_bid_while_locked(market, bidder, auction, amount, idempotency_key=None):
    async with hold_row_lock(market, "auctions", auction), asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        return await bidder.send_bid(auction, amount, idempotency_key)


@pytest.mark.parametrize(("amount", "expected_code"), [(50_000, "outbid"), (50_499, "too_low")])
async def test_low_bid_is_rejected_while_the_row_is_locked(
    market, live_auction, second_bidder, amount, expected_code
):
    response = await send_bid_while_locked(market, second_bidder, live_auction, amount)

    assert get_error(response) == (409, expected_code)
    assert response.json()["details"] == {"minimumBid": 50_500}


async def test_already_leading_precedes_amount_errors(market, live_auction, first_bidder):
    response = await send_bid_while_locked(market, first_bidder, live_auction, 50_000)

    assert get_error(response) == (409, "already_leading")


async def test_repeated_key_returns_its_first_result(
    market, live_auction, first_bidder, leading_result
):
    response = await send_bid_while_locked(market, first_bidder, live_auction, 50_000, KEY)

    assert read_json(response) == leading_result


async def test_key_of_another_partner_is_not_a_repeat(market, live_auction, second_bidder):
    response = await send_bid_while_locked(market, second_bidder, live_auction, 50_000, KEY)

    assert get_error(response) == (409, "outbid")


async def test_bid_at_the_minimum_is_accepted(live_auction, second_bidder):
    result = await second_bidder.place_bid(live_auction, 50_500)

    assert result["bid"]["status"] == "leading"


async def test_uncommitted_extension_is_not_reported_as_closed(
    market, live_auction, second_bidder, partner
):
    set_time_left(market, live_auction, seconds=1)

    async with hold_wallet_lock(market, second_bidder) as queue_request:
        extending_bid = await queue_request(second_bidder.place_bid(live_auction, 51_000))
        market.advance_clock(seconds=2)
        low_bid = await queue_request(partner.send_bid(live_auction, 50_000))
    await extending_bid

    assert get_error(await low_bid) == (409, "outbid")
