import pytest

from tests.support.withdrawals import request_withdrawal


@pytest.fixture
async def partner(market):
    return await market.create_partner(balance=30_000)


@pytest.fixture
async def withdrawal(partner):
    """A pending withdrawal of 10,000, which leaves 20,000 in partner's wallet."""
    return await request_withdrawal(partner, amount=10_000)
