import pytest

from dev.seed.listings import PHOTO_VIEWS, SeedListing
from tests.support.media_files import build_photo

WEEK_SECONDS = 7 * 24 * 3600


@pytest.fixture
async def main_partner(dev_server, tmp_path, monkeypatch):
    """Seed the demo market with tiny photos: encoding the real ones takes most of the time."""
    photo_paths = [tmp_path / f"{view}.jpg" for view in PHOTO_VIEWS]
    for path in photo_paths:
        path.write_bytes(build_photo())
    monkeypatch.setattr(SeedListing, "list_media_paths", lambda _listing: photo_paths)
    await dev_server.run_seed(include_demo_data=True)
    return await dev_server.sign_in("asha@example.com")


async def test_main_partner_has_rows_in_every_my_bids_section(main_partner):
    for status in "leading", "outbid", "won", "lost":
        assert await main_partner.list_items("/bids/mine", status=status), status


async def test_main_partner_has_a_void_bid_on_a_cancelled_auction(main_partner):
    auctions = await main_partner.list_items("/auctions", status="cancelled")

    assert [auction["myBidStatus"] for auction in auctions] == ["void"]


async def test_restart_a_week_later_has_live_and_upcoming_auctions(dev_server, main_partner):
    await main_partner.post_json("/dev/clock/advance", {"seconds": WEEK_SECONDS})
    assert await main_partner.list_items("/auctions", status="live") == []

    await dev_server.run_seed(include_demo_data=True)

    assert await main_partner.list_items("/auctions", status="live")
    assert await main_partner.list_items("/auctions", status="scheduled")


async def test_restart_adds_nothing_while_auctions_are_live(dev_server, main_partner):
    auctions = await main_partner.list_items("/auctions", status="live", limit=100)

    await dev_server.run_seed(include_demo_data=True)

    assert len(await main_partner.list_items("/auctions", status="live", limit=100)) == len(
        auctions
    )


async def test_install_without_demo_data_has_only_the_operator(dev_server):
    await dev_server.run_seed(include_demo_data=False)

    operator = await dev_server.sign_in("operator@example.com")

    assert await operator.list_items("/partners") == []
    assert await operator.list_items("/auctions") == []
