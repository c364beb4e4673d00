from datetime import timedelta

import pytest

VEHICLE_FIELDS = ("make", "model", "variant", "city", "year", "kilometres", "fuelType")
# Each row holds VEHICLE_FIELDS, the base price and the duration in hours.
LISTING_ROWS = [
    ("Royal Enfield", "Classic 350", "Dual-channel ABS", "Pune", 2021, 18_000, "petrol", 95_000, 2),
    ("Honda", "Activa 6G", "Rider's 100%", "Navi Mumbai", 2019, 31_000, "petrol", 42_000, 1),
    ("Ather", "450X", None, "पुणे", 2023, 9_000, "electric", 68_000, 3),
]


@pytest.fixture
async def auctions_by_make(market):
    auctions = {}
    for *values, base_price, hours in LISTING_ROWS:
        vehicle = await market.create_vehicle(**dict(zip(VEHICLE_FIELDS, values, strict=True)))
        auctions[vehicle["make"]] = await market.create_auction(
            vehicle, basePrice=base_price, duration=timedelta(hours=hours)
        )
    return auctions


@pytest.fixture
def list_makes(auctions_by_make, operator):
    """A function that queries LISTING_ROWS and returns the make of each result."""

    async def list_matching_makes(**parameters):
        auctions = await operator.list_items("/auctions", **parameters)
        return [auction["vehicle"]["make"] for auction in auctions]

    return list_matching_makes
