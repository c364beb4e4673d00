import pytest

from tests.support.top_ups import start_top_up


@pytest.fixture
async def top_up(partner):
    """A pending top-up of 10,000 into partner's empty wallet."""
    return await start_top_up(partner, 10_000)
