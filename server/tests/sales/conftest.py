import pytest

from tests.support.sales import win_auction


@pytest.fixture
async def winner(market):
    return await market.create_partner(balance=10_000)


@pytest.fixture
async def won_auction(market, winner):
    """Sold for 50,000. Its deposit is settled, which leaves 5,000 in winner's wallet."""
    return await win_auction(market, winner, price=50_000)
