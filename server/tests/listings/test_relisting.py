import pytest

from tests.support.auctions import cancel_auction
from tests.support.payloads import build_auction_terms
from tests.support.sales import set_sale_statuses


async def send_relisting(market, auction):
    body = build_auction_terms(market.clock.now(), vehicleId=auction["vehicleId"])
    return await market.operator.post("/auctions", json=body)


async def test_cancelled_vehicle_is_relisted_as_a_new_lot(market, live_auction, first_bidder):
    await first_bidder.place_bid(live_auction, 60_000)
    await cancel_auction(market, live_auction)

    auction = (await send_relisting(market, live_auction)).json()

    assert auction["lotNumber"] > live_auction["lotNumber"]
    assert (auction["bidCount"], auction["minimumBid"]) == (0, 50_000)


async def test_unsold_listing_offers_relisting_once(market, live_auction, operator):
    await market.close_auction(live_auction)
    [listing_before] = await operator.list_items("/listings", status="closed")

    await send_relisting(market, live_auction)

    [listing_after] = await operator.list_items("/listings", status="closed")
    assert (listing_before["canRelist"], listing_after["canRelist"]) == (True, False)


@pytest.mark.parametrize(
    ("sale_statuses", "can_relist"),
    [
        ([], False),
        (["paid"], False),
        (["paid", "collected"], False),
        (["forfeited"], True),
        (["paid", "refunded"], True),
    ],
)
async def test_won_vehicle_can_be_relisted_only_after_a_failed_sale(
    market, live_auction, first_bidder, operator, sale_statuses, can_relist
):
    await first_bidder.place_bid(live_auction, 50_000)
    await market.close_auction(live_auction)
    await set_sale_statuses(operator, live_auction, *sale_statuses)

    [listing] = await operator.list_items("/listings", status="closed")
    response = await send_relisting(market, live_auction)

    assert listing["canRelist"] == can_relist
    assert response.status_code == (201 if can_relist else 409)
