"""One application and one migrated database per test process, emptied before each test."""

import pytest

from dev.database import create_temporary_database
from tests.support.invariants import assert_invariants
from tests.support.market import Market


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_market(database_url, tmp_path_factory):
    market = Market(database_url, tmp_path_factory.mktemp("media"))
    yield market
    await market.close()


@pytest.fixture
async def market(shared_market):
    """An empty market. The wallet and auction invariants are checked after the test."""
    await shared_market.reset_state()
    yield shared_market
    await assert_invariants(shared_market.context.database)


@pytest.fixture
def operator(market):
    return market.operator


@pytest.fixture
def anonymous_client(market):
    return market.create_client()


@pytest.fixture
async def partner(market):
    """A verified partner with a confirmed address and an empty wallet."""
    return await market.create_partner()


@pytest.fixture
async def pending_partner(market):
    """A newly registered partner, whose address is unconfirmed."""
    return await market.register_partner()


@pytest.fixture
async def first_bidder(market):
    return await market.create_partner(balance=100_000)


@pytest.fixture
async def second_bidder(market):
    return await market.create_partner(balance=100_000)


@pytest.fixture
async def live_auction(market):
    """Base price 50,000, increment 500, one hour left."""
    return await market.create_auction()


@pytest.fixture
async def vehicle(market):
    return await market.create_vehicle()
