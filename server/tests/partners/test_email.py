import pytest

from tests.support.client import get_error
from tests.support.sign_in import submit_code

NEW_EMAIL = "corrected@example.com"


@pytest.fixture
async def unconfirmed_partner(market):
    return await market.register_partner()


async def test_registration_code_confirms_the_address(market, unconfirmed_partner):
    code = market.mail_sender.get_last_code(unconfirmed_partner.email)

    response = await submit_code(market, unconfirmed_partner.email, code)

    assert response.json()["partner"]["isEmailConfirmed"] is True


async def test_first_code_entry_revokes_the_registration_token(market, unconfirmed_partner):
    address_owner = await market.sign_in(unconfirmed_partner.email)

    assert get_error(await unconfirmed_partner.get("/me")) == (401, "unauthenticated")
    assert (await address_owner.get("/me")).status_code == 200


async def test_changed_address_is_confirmed_by_its_own_code(market, unconfirmed_partner):
    await unconfirmed_partner.put_json("/me/email", {"email": NEW_EMAIL})

    response = await submit_code(market, NEW_EMAIL, market.mail_sender.get_last_code(NEW_EMAIL))

    expected_fields = {"id": unconfirmed_partner.id, "email": NEW_EMAIL, "isEmailConfirmed": True}
    assert expected_fields.items() <= response.json()["partner"].items()


async def test_code_of_the_previous_address_stops_working(market, unconfirmed_partner):
    previous_email = unconfirmed_partner.email
    code = market.mail_sender.get_last_code(previous_email)
    await unconfirmed_partner.put_json("/me/email", {"email": NEW_EMAIL})

    response = await submit_code(market, previous_email, code)

    assert get_error(response) == (401, "invalid_code")


async def test_verified_partner_can_change_an_unconfirmed_address(operator, unconfirmed_partner):
    await operator.post_json(f"/partners/{unconfirmed_partner.id}/verify")

    profile = await unconfirmed_partner.put_json("/me/email", {"email": NEW_EMAIL})

    assert (profile["email"], profile["status"]) == (NEW_EMAIL, "verified")


async def test_confirmed_address_cannot_be_changed(market, partner):
    response = await partner.put("/me/email", json={"email": NEW_EMAIL})

    assert get_error(response) == (409, "conflict")
    assert market.mail_sender.list_mail(NEW_EMAIL) == []


async def test_address_of_another_account_is_refused(unconfirmed_partner, partner):
    response = await unconfirmed_partner.put("/me/email", json={"email": partner.email})

    assert get_error(response) == (409, "email_taken")


async def test_queued_mail_does_not_reach_the_previous_address(
    market, operator, unconfirmed_partner
):
    await operator.post_json(f"/partners/{unconfirmed_partner.id}/verify")
    market.mail_sender.deliveries.clear()

    await unconfirmed_partner.put_json("/me/email", {"email": NEW_EMAIL})
    await market.run_jobs()

    assert market.mail_sender.list_mail(unconfirmed_partner.email) == []


async def test_unchanged_address_keeps_its_queued_mail(market, operator, unconfirmed_partner):
    email = unconfirmed_partner.email
    await operator.post_json(f"/partners/{unconfirmed_partner.id}/verify")

    await unconfirmed_partner.put_json("/me/email", {"email": email})
    await market.run_jobs()

    assert "Your MotoBoli account is verified" in market.mail_sender.list_subjects(email)


async def test_address_can_change_five_times_an_hour(unconfirmed_partner):
    for index in range(5):
        await unconfirmed_partner.put_json("/me/email", {"email": f"attempt{index}@example.com"})

    response = await unconfirmed_partner.put("/me/email", json={"email": NEW_EMAIL})

    assert get_error(response) == (429, "rate_limited")
