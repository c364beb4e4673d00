from datetime import datetime

import pytest

from tests.support.client import get_error
from tests.support.payloads import build_vehicle
from tests.support.uploads import get_vehicle


@pytest.mark.parametrize(
    "fields",
    [
        {"year": 1980, "registrationYear": 1980, "kilometres": 0, "owners": 1},
        {"year": 2027, "registrationYear": 2027, "kilometres": 999_999, "owners": 20},
        {"make": "बजाज", "model": "चेतक", "variant": "3", "city": "पुणे", "fuelType": "electric"},
    ],
)
async def test_valid_fields_are_stored(market, operator, fields):
    vehicle = await market.create_vehicle(**fields)

    assert fields.items() <= (await get_vehicle(operator, vehicle)).items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("make", "  "),
        ("model", "x" * 81),
        ("city", "Pu\0ne"),
        ("fuelType", "diesel"),
        ("year", 1979),
        ("year", 2028),
        ("year", 2**63),
        ("kilometres", -1),
        ("kilometres", 1_000_000),
        ("kilometres", 1200.5),
        ("owners", 0),
        ("owners", 21),
        ("registrationYear", 2020),
        ("registrationYear", 2028),
    ],
)
async def test_invalid_field_is_named(operator, field_name, value):
    response = await operator.post("/vehicles", json=build_vehicle(**{field_name: value}))

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["details"]["fields"]) == [field_name]


async def test_text_is_trimmed(market):
    vehicle = await market.create_vehicle(make=" Royal  Enfield ")

    assert vehicle["make"] == "Royal Enfield"


async def test_blank_variant_is_null(market):
    vehicle = await market.create_vehicle(variant=" ")

    assert vehicle["variant"] is None


async def test_year_changes_at_midnight_in_india(market):
    market.clock.time = datetime.fromisoformat("2027-12-31T18:30:00Z")
    operator = await market.create_operator()

    response = await operator.post("/vehicles", json=build_vehicle(year=2028))

    assert response.status_code == 201


async def test_repeated_request_creates_one_vehicle(market):
    vehicle = await market.create_vehicle(idempotencyKey="draft-1")

    repeated_vehicle = await market.create_vehicle(idempotencyKey="draft-1")

    assert repeated_vehicle == vehicle
