import pytest

from tests.support.auctions import list_ids
from tests.support.client import get_error

NEW_DETAILS = {
    "fullName": "Sunil Verma",
    "businessName": "Verma Bike Bazaar",
    "phone": "9111111111",
    "city": "Indore",
    "licenceNo": "TL-2026-00417",
}


@pytest.fixture
async def rejected_partner(market):
    return await market.create_rejected_partner()


async def test_resubmission_stores_the_details_and_clears_the_rejection(rejected_partner):
    await rejected_partner.put_json("/me", NEW_DETAILS)

    expected_fields = NEW_DETAILS | {"status": "pending", "rejectionReason": None}
    assert expected_fields.items() <= (await rejected_partner.get_json("/me")).items()


async def test_resubmission_cannot_set_address_role_or_status(rejected_partner):
    extra_fields = {"email": "other@example.com", "role": "operator", "status": "verified"}

    profile = await rejected_partner.put_json("/me", NEW_DETAILS | extra_fields)

    expected_fields = {"email": rejected_partner.email, "role": "partner", "status": "pending"}
    assert expected_fields.items() <= profile.items()


async def test_resubmission_goes_to_the_end_of_the_queue(market, operator, rejected_partner):
    market.advance_clock(minutes=1)
    pending_partner = await market.register_partner()
    market.advance_clock(minutes=1)

    await rejected_partner.put_json("/me", NEW_DETAILS)

    queue = await operator.list_items("/partners")
    assert list_ids(queue) == [pending_partner.id, rejected_partner.id]


async def test_repeated_resubmission_returns_the_first_result(market, rejected_partner):
    first_profile = await rejected_partner.put_json("/me", NEW_DETAILS)
    market.advance_clock(seconds=20)

    second_profile = await rejected_partner.put_json("/me", NEW_DETAILS)

    assert second_profile == first_profile


async def test_pending_partner_cannot_change_details_under_review(market):
    pending_partner = await market.register_partner()

    response = await pending_partner.put("/me", json=NEW_DETAILS)

    assert get_error(response) == (409, "conflict")


async def test_verified_partner_cannot_change_their_phone(partner):
    response = await partner.put("/me", json=partner.profile | {"phone": "9111111111"})

    assert get_error(response) == (409, "conflict")
