from datetime import datetime, timedelta

import pytest
from pydantic import TypeAdapter, ValidationError

from motoboli.core.fields import Phone, normalize_email
from tests.support.payloads import build_auction_terms


@pytest.fixture
async def send_auction(market, operator):
    vehicle = await market.create_vehicle()

    async def send_terms(**terms):
        start_at = market.clock.now()
        body = build_auction_terms(start_at, timedelta(days=1), vehicleId=vehicle["id"], **terms)
        return await operator.post("/auctions", json=body)

    return send_terms


@pytest.mark.parametrize(
    "start_at",
    [
        "2027-03-10T18:00:00+05:30",
        "2027-03-10T18:00+0530",
        "2027-03-10T12:30:00Z",
        "2027-03-10T12:30:00.000Z",
        "2027-03-10T07:30:00-05:00",
    ],
)
async def test_time_is_accepted_with_any_offset(send_auction, start_at):
    response = await send_auction(startAt=start_at)

    stored_time = datetime.fromisoformat(response.json()["startAt"])
    assert stored_time == datetime.fromisoformat("2027-03-10T12:30:00Z")


@pytest.mark.parametrize("field", ["startAt", "endAt"])
@pytest.mark.parametrize(
    "value",
    [
        "2027-03-10T18:00:00",
        "2027-03-11",
        "10/03/2027 6 pm",
        1_804_681_800,
        "0001-01-01T00:00:00+05:30",
        "9999-12-31T23:59:59-05:00",
    ],
)
async def test_time_without_an_offset_or_out_of_range_is_a_field_error(send_auction, field, value):
    response = await send_auction(**{field: value})

    assert response.json()["details"]["fields"].keys() == {field}


@pytest.mark.parametrize(
    "amount", ["50000", 50_000.0, 50_000.5, True, None, 0, -50_000, 10_000_001, 10**30]
)
async def test_amount_must_be_a_json_integer_within_the_limit(send_auction, amount):
    response = await send_auction(marketValue=amount)

    assert response.json()["details"]["fields"] == {
        "marketValue": "Enter whole rupees from ₹1 to ₹1,00,00,000"
    }


async def test_amount_can_be_one_crore(send_auction):
    response = await send_auction(marketValue=10_000_000)

    assert response.status_code == 201


def test_long_address_is_rejected_before_it_is_parsed():
    with pytest.raises(ValueError, match="address is longer than 254 characters"):
        normalize_email("a" * 250 + "@example.com")


def test_long_text_is_rejected_before_it_is_normalized():
    with pytest.raises(ValidationError):
        TypeAdapter(Phone).validate_python("9000000123".ljust(2_001, "-"))
