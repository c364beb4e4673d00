from tests.support.client import get_error
from tests.support.sign_in import submit_code

NEW_EMAIL = "corrected@example.com"


async def test_registration_code_confirms_the_address(market, pending_partner):
    code = market.mail_sender.get_last_code(pending_partner.email)

    response = await submit_code(market, pending_partner.email, code)

    assert response.json()["partner"]["isEmailConfirmed"] is True


async def test_first_code_entry_revokes_the_registration_token(market, pending_partner):
    address_owner = await market.sign_in(pending_partner.email)

    assert get_error(await pending_partner.get("/me")) == (401, "unauthenticated")
    assert (await address_owner.get("/me")).status_code == 200


async def test_changed_address_is_confirmed_by_its_own_code(market, pending_partner):
    await pending_partner.put_json("/me/email", {"email": NEW_EMAIL})

    response = await submit_code(market, NEW_EMAIL, market.mail_sender.get_last_code(NEW_EMAIL))

    expected_fields = {"id": pending_partner.id, "email": NEW_EMAIL, "isEmailConfirmed": True}
    assert expected_fields.items() <= response.json()["partner"].items()


async def test_code_of_the_previous_address_stops_working(market, pending_partner):
    previous_email = pending_partner.email
    code = market.mail_sender.get_last_code(previous_email)
    await pending_partner.put_json("/me/email", {"email": NEW_EMAIL})

    response = await submit_code(market, previous_email, code)

    assert get_error(response) == (401, "invalid_code")


async def test_verified_partner_can_change_an_unconfirmed_address(operator, pending_partner):
    await operator.post_json(f"/partners/{pending_partner.id}/verify")

    profile = await pending_partner.put_json("/me/email", {"email": NEW_EMAIL})

    assert (profile["email"], profile["status"]) == (NEW_EMAIL, "verified")


async def test_confirmed_address_cannot_be_changed(market, partner):
    response = await partner.put("/me/email", json={"email": NEW_EMAIL})

    assert get_error(response) == (409, "conflict")
    assert market.mail_sender.list_mail(NEW_EMAIL) == []


async def test_address_of_another_account_is_rejected(pending_partner, partner):
    response = await pending_partner.put("/me/email", json={"email": partner.email})

    assert get_error(response) == (409, "email_taken")


async def test_queued_mail_does_not_reach_the_previous_address(market, operator, pending_partner):
    await operator.post_json(f"/partners/{pending_partner.id}/verify")
    market.mail_sender.deliveries.clear()

    await pending_partner.put_json("/me/email", {"email": NEW_EMAIL})
    await market.run_jobs()

    assert market.mail_sender.list_mail(pending_partner.email) == []


async def test_unchanged_address_keeps_its_queued_mail(market, operator, pending_partner):
    email = pending_partner.email
    await operator.post_json(f"/partners/{pending_partner.id}/verify")

    await pending_partner.put_json("/me/email", {"email": email})
    await market.run_jobs()

    assert "Your MotoBoli account is verified" in market.mail_sender.list_subjects(email)


async def test_address_can_change_five_times_an_hour(pending_partner):
    for index in range(5):
        await pending_partner.put_json("/me/email", {"email": f"attempt{index}@example.com"})

    response = await pending_partner.put("/me/email", json={"email": NEW_EMAIL})

    assert get_error(response) == (429, "rate_limited")
