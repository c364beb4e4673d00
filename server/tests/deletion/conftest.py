import pytest

from tests.support.top_ups import start_top_up


@pytest.fixture
async def expired_top_up(market, partner):
    """A failed top-up of 10,000 from partner, whose erasure is due at the next run of the jobs."""
    top_up = await start_top_up(partner, 10_000)
    await partner.post_json("/deletion-requests")
    await market.run_jobs_after(days=1)
    market.advance_clock(days=6)
    return top_up
