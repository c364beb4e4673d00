import pytest

from tests.support.auctions import cancel_auction
from tests.support.media_files import build_photo
from tests.support.row_locks import hold_row_lock
from tests.support.uploads import get_vehicle, list_stored_files, upload_file


@pytest.fixture(autouse=True)
async def photo(operator, vehicle):
    return await upload_file(operator, vehicle, build_photo())


async def test_unlisted_vehicle_is_deleted_with_its_files_after_7_days(market, vehicle, operator):
    market.advance_clock(days=7)

    await market.run_jobs()

    assert (await operator.get(f"/vehicles/{vehicle['id']}")).status_code == 404
    assert list_stored_files(market) == []


async def test_unlisted_vehicle_is_kept_for_7_days(market, vehicle, operator):
    market.advance_clock(days=7, seconds=-1)

    await market.run_jobs()

    assert (await get_vehicle(operator, vehicle))["mediaCount"] == 1


async def test_vehicle_that_had_an_auction_keeps_its_files(market, vehicle):
    await cancel_auction(market, await market.create_auction(vehicle))
    market.advance_clock(days=8)

    await market.run_jobs()

    assert len(list_stored_files(market)) == 2


async def test_vehicle_locked_by_a_request_is_skipped(market, vehicle):
    market.advance_clock(days=8)

    async with hold_row_lock(market, "vehicles", vehicle):
        await market.run_jobs()

    assert len(list_stored_files(market)) == 2
