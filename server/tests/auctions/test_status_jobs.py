from datetime import timedelta
from itertools import chain, repeat
from unittest.mock import DEFAULT, Mock

import pytest

from motoboli.auctions.jobs import close_expired_auctions
from motoboli.core.errors import DatabaseUnavailableError
from tests.support.auctions import create_auctions, create_scheduled_auction, get_time, list_ids
from tests.support.constraints import add_temporary_constraint
from tests.support.row_locks import hold_row_lock


@pytest.mark.parametrize(
    ("field_name", "offset_microseconds", "expected_status"),
    [
        ("startAt", -1, "scheduled"),
        ("startAt", 0, "live"),
        ("endAt", -1, "live"),
        ("endAt", 0, "closed"),
    ],
)
async def test_status_follows_the_server_clock(
    market, operator, field_name, offset_microseconds, expected_status
):
    auction = await create_scheduled_auction(market)
    market.clock.time = get_time(auction, field_name) + timedelta(microseconds=offset_microseconds)

    await market.run_jobs()

    assert (await operator.get_auction(auction))["status"] == expected_status


async def test_each_transition_increases_the_version(market, operator):
    auction = await create_scheduled_auction(market)
    versions = [auction["version"]]

    for field_name in "startAt", "endAt":
        market.clock.time = get_time(auction, field_name)
        await market.run_jobs()
        versions.append((await operator.get_auction(auction))["version"])

    assert versions[0] < versions[1] < versions[2]


async def test_one_run_catches_up_after_downtime(market, live_auction, operator):
    missed_auction = await create_scheduled_auction(market)
    running_auction = await market.create_auction(start_delay=timedelta(hours=3))
    market.advance_clock(hours=3, minutes=30)

    await market.run_jobs()

    closed_auctions = await operator.list_items("/auctions", status="closed")
    assert list_ids(closed_auctions) == list_ids([missed_auction, live_auction])
    assert list_ids(await operator.list_items("/auctions")) == [running_auction["id"]]


async def test_late_close_is_dated_at_the_end_time(market, live_auction, operator):
    market.advance_clock(hours=5)

    await market.run_jobs()

    assert (await operator.get_auction(live_auction))["closedAt"] == live_auction["endAt"]


async def test_locked_auction_does_not_delay_the_others(market, live_auction, operator):
    other_auction = await market.create_auction(duration=timedelta(hours=2))

    async with hold_row_lock(market, "auctions", live_auction):
        await market.close_auction(other_auction)

    closed_auctions = await operator.list_items("/auctions", status="closed")
    assert list_ids(closed_auctions) == [other_auction["id"]]


async def close_auctions_with_one_failure(market, bidder):
    """Return the auction whose close failed and the one that ended after it."""
    failed_auction = await market.create_auction()
    later_auction = await market.create_auction(duration=timedelta(hours=2))
    await bidder.place_bid(failed_auction, 66_666)
    await bidder.place_bid(later_auction, 50_000)
    async with add_temporary_constraint(market, "sales", "CHECK (price <> 66666)"):
        await market.close_auction(later_auction)
    return failed_auction, later_auction


async def test_failed_close_blocks_no_other(market, first_bidder):
    _, later_auction = await close_auctions_with_one_failure(market, first_bidder)

    wins = await first_bidder.list_items("/bids/mine", status="won")
    assert list_ids(wins) == [later_auction["id"]]


async def test_failed_close_is_retried(market, first_bidder):
    failed_auction, later_auction = await close_auctions_with_one_failure(market, first_bidder)

    await market.run_jobs()

    wins = await first_bidder.list_items("/bids/mine", status="won")
    assert list_ids(wins) == list_ids([later_auction, failed_auction])


async def test_job_finishes_its_other_closes_before_it_raises(market, operator, monkeypatch):
    await create_auctions(market, 20)
    market.advance_clock(hours=1)
    database = market.context.database
    results = chain([DEFAULT, DatabaseUnavailableError], repeat(DEFAULT))
    begin_transaction = Mock(wraps=database.begin_transaction, side_effect=results)
    monkeypatch.setattr(database, "begin_transaction", begin_transaction)

    with pytest.raises(DatabaseUnavailableError):
        await close_expired_auctions(market.context)

    assert await operator.list_items("/auctions", status="live") == []
