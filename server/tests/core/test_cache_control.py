import pytest


@pytest.mark.parametrize("path", ["/me", "/wallet", "/withdrawals/saved-account", "/unknown"])
async def test_api_response_forbids_caching(partner, path):
    response = await partner.request("GET", path)

    assert response.headers["Cache-Control"] == "no-store"
