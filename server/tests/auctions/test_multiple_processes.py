"""Two release servers share one database. Their own schedulers run the jobs."""

import asyncio
import json

import pytest
from sqlalchemy import text

from dev.database import create_temporary_database
from dev.processes import TIMEOUT_SECONDS, wait_until
from dev.smtp_server import run_smtp_server
from tests.support.invariants import assert_invariants
from tests.support.release_server import run_release_server

END_AUCTIONS = """
    UPDATE auctions SET end_at = now(), original_end_at = now() WHERE id = ANY(:ids)
"""
IS_OUTBOX_DELIVERED = "SELECT count(next_attempt_at) = 0 FROM outbox_entries"


@pytest.fixture(scope="module")
async def servers(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("servers")
    async with (
        run_smtp_server() as smtp_server,
        create_temporary_database() as database_url,
        run_release_server(database_url, data_directory, smtp_server) as first_server,
        run_release_server(database_url, data_directory, smtp_server) as second_server,
    ):
        yield first_server, second_server


@pytest.fixture
async def server(servers):
    yield servers[0]
    await assert_invariants(servers[0].database)


@pytest.fixture
async def operator(server):
    return await server.create_operator()


@pytest.fixture
async def bidder(server, operator):
    return await server.create_partner(operator, balance=300_000)


async def create_auction_with_bid(server, operator, bidder):
    auction = await server.create_auction(operator)
    await bidder.place_bid(auction, 50_000)
    return auction["id"]


async def end_auctions(server, bidder, auction_ids):
    """Move the end of each auction to now, and wait until the schedulers have closed them."""

    async def are_all_closed():
        leading_auctions = await bidder.list_items("/bids/mine", status="leading", limit=100)
        return all(auction["id"] not in auction_ids for auction in leading_auctions)

    async with server.database.begin_transaction() as session:
        await session.execute(text(END_AUCTIONS), {"ids": auction_ids})
    await wait_until(are_all_closed)


async def count_winner_mails(server, bidder):
    async with server.database.open_read_session() as session:
        await wait_until(lambda: session.scalar(text(IS_OUTBOX_DELIVERED)))
    messages = server.smtp_server.messages
    return sum(mail["To"] == bidder.email and "You won" in mail["Subject"] for mail in messages)


async def test_sixty_due_auctions_are_settled_and_mailed_once(server, operator, bidder):
    auction_ids = [await create_auction_with_bid(server, operator, bidder) for _ in range(60)]

    await end_auctions(server, bidder, auction_ids)

    transactions = await bidder.list_items("/wallet/transactions", limit=100)
    settled_ids = [item["refId"] for item in transactions if item["type"] == "settle"]
    assert sorted(settled_ids) == sorted(auction_ids)
    assert await count_winner_mails(server, bidder) == 60


async def test_auctions_settle_while_the_smtp_server_hangs(server, operator, bidder, monkeypatch):
    first_id, *other_ids = [
        await create_auction_with_bid(server, operator, bidder) for _ in range(4)
    ]
    hang_started, hang_ended = asyncio.Event(), asyncio.Event()
    accept_message = server.smtp_server.handle_DATA

    async def accept_after_hang(smtp, session, envelope):
        hang_started.set()
        await hang_ended.wait()
        return await accept_message(smtp, session, envelope)

    monkeypatch.setattr(server.smtp_server, "handle_DATA", accept_after_hang)
    await end_auctions(server, bidder, [first_id])
    await asyncio.wait_for(hang_started.wait(), TIMEOUT_SECONDS)

    await end_auctions(server, bidder, other_ids)
    wallet_during_hang = await bidder.get_wallet()
    hang_ended.set()

    assert (wallet_during_hang["total"], wallet_during_hang["held"]) == (280_000, 0)
    assert await count_winner_mails(server, bidder) == 4


async def test_bid_reaches_a_socket_of_the_other_process(servers, server, operator, bidder):
    auction = await server.create_auction(operator)
    async with asyncio.timeout(TIMEOUT_SECONDS), servers[1].connect_socket() as socket:
        await socket.send(operator.token)
        await socket.recv()

        await bidder.place_bid(auction, 50_000)
        event = json.loads(await socket.recv())

    assert (event["change"], event["auction"]["highestBid"]) == ("bid", 50_000)
