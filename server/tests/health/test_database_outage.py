import asyncio
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import pytest

from dev.database import replace_database_name
from dev.processes import wait_until
from motoboli.core.database import open_connection
from tests.support.client import get_error

UNAVAILABLE = (503, "service_unavailable")


class DatabaseFaults:
    """Causes faults in one database. Its owner needs no superuser privilege for them."""

    def __init__(self, maintenance_connection, database_name):
        self._connection = maintenance_connection
        self._database_name = database_name

    @asynccontextmanager
    async def refuse_connections(self):
        statement = f'ALTER DATABASE "{self._database_name}" ALLOW_CONNECTIONS'
        await self._connection.execute(f"{statement} false")
        try:
            await self.terminate_connections()
            await wait_until(self._has_no_connections)
            yield
        finally:
            await self._connection.execute(f"{statement} true")

    async def terminate_connections(self, condition="true"):
        return await self._connection.fetch(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            f"WHERE datname = $1 AND usename = current_user AND {condition}",
            self._database_name,
        )

    async def _has_no_connections(self):
        return not await self.terminate_connections()


@pytest.fixture
async def faults(database_url):
    connection = await open_connection(replace_database_name(database_url, "postgres"))
    yield DatabaseFaults(connection, urlsplit(database_url).path.lstrip("/"))
    await connection.close()


@pytest.fixture
def interrupt_request(database_url, faults):
    async def terminate_connection_at_table(request_coroutine, table):
        """Block the request at its first statement on table, and terminate its connection."""
        locking_connection = await open_connection(database_url)
        try:
            await locking_connection.execute(f"BEGIN; LOCK TABLE {table}")
            request = asyncio.create_task(request_coroutine)
            await wait_until(lambda: faults.terminate_connections("wait_event_type = 'Lock'"))
            return await request
        finally:
            await locking_connection.close()

    return terminate_connection_at_table


async def test_health_route_needs_no_database(anonymous_client, faults):
    async with faults.refuse_connections():
        response = await anonymous_client.get("/health")

    assert response.json() == {"serverTime": "2027-03-10T06:30:00Z"}


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health/ready"), ("GET", "/auctions"), ("POST", "/auth/code")]
)
async def test_request_gets_503_while_the_database_is_down(partner, faults, method, path):
    async with faults.refuse_connections():
        response = await partner.request(method, path, json={"email": partner.email})

    assert get_error(response) == UNAVAILABLE


async def test_log_states_the_cause_of_a_503(market, partner, faults, caplog):
    # With empty pools the cause is the refused connection, and never a terminated one.
    await market.context.database.close()

    async with faults.refuse_connections():
        await partner.get("/auctions")

    assert "The database is unavailable: ObjectNotInPrerequisiteStateError" in caplog.text


async def test_first_bid_after_an_outage_is_accepted(first_bidder, live_auction, faults):
    async with faults.refuse_connections():
        await asyncio.gather(*(first_bidder.send_bid(live_auction, 50_000) for _ in range(20)))

    response = await first_bidder.send_bid(live_auction, 50_000)

    assert response.status_code == 201


async def test_interrupted_read_gets_503(partner, interrupt_request):
    response = await interrupt_request(partner.get("/auctions"), "auctions")

    assert get_error(response) == UNAVAILABLE


@pytest.mark.parametrize("table", ["auth_sessions", "wallets", "wallet_transactions", "bids"])
async def test_interrupted_bid_gets_503_and_holds_nothing(
    first_bidder, live_auction, interrupt_request, table
):
    response = await interrupt_request(first_bidder.send_bid(live_auction, 50_000), table)

    assert get_error(response) == UNAVAILABLE
    assert (await first_bidder.get_wallet())["held"] == 0


async def test_interrupted_bid_can_be_repeated_with_its_key(
    first_bidder, live_auction, interrupt_request
):
    request_coroutine = first_bidder.send_bid(live_auction, 50_000, "key")
    await interrupt_request(request_coroutine, "wallet_transactions")

    result = await first_bidder.place_bid(live_auction, 50_000, "key")

    assert result["auction"]["bidCount"] == 1
