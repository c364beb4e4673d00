import pytest


@pytest.fixture
async def proxy_auction(live_auction, first_bidder):
    """first_bidder leads at 50,000 with a maximum of 55,000. The increment is 500."""
    return (await first_bidder.set_proxy_bid(live_auction, 55_000))["auction"]
