from uuid import UUID

from tests.support.client import get_error

NEW_EMAIL = "corrected@example.com"


async def correct_email(operator, partner, email=NEW_EMAIL):
    body = {"email": email, "previousEmail": partner.email}
    return await operator.put(f"/partners/{partner.id}/email", json=body)


async def test_corrected_address_is_unconfirmed(operator, partner):
    profile = (await correct_email(operator, partner)).json()

    assert (profile["email"], profile["isEmailConfirmed"]) == (NEW_EMAIL, False)


async def test_correction_revokes_the_tokens(operator, partner):
    await correct_email(operator, partner)

    assert get_error(await partner.get("/me")) == (401, "unauthenticated")


async def test_partner_signs_in_with_the_corrected_address(market, operator, partner):
    await correct_email(operator, partner)

    client = await market.sign_in(NEW_EMAIL)

    assert client.id == partner.id


async def test_correction_writes_an_audit_row(market, operator, partner):
    await correct_email(operator, partner)

    rows = await market.execute_sql(
        "SELECT operator_id, subject_id FROM audit_events WHERE action = 'correct_partner_email'"
    )
    assert rows == [(UUID(operator.id), UUID(partner.id))]


async def test_repeated_correction_keeps_the_new_session(market, operator, partner):
    await correct_email(operator, partner)
    client = await market.sign_in(NEW_EMAIL)

    response = await correct_email(operator, partner)

    assert response.status_code == 200
    assert (await client.get("/me")).status_code == 200


async def test_correction_of_a_changed_address_is_a_conflict(market, operator, partner):
    await correct_email(await market.create_operator(), partner)

    response = await correct_email(operator, partner, "other@example.com")

    assert get_error(response) == (409, "conflict")


async def test_address_of_another_account_is_rejected(operator, partner):
    response = await correct_email(operator, partner, operator.email)

    assert get_error(response) == (409, "email_taken")
    assert await partner.get_json("/me") == partner.profile


async def test_address_of_an_operator_cannot_be_corrected(market, operator):
    response = await correct_email(operator, await market.create_operator())

    assert get_error(response) == (404, "not_found")
