import asyncio

import pytest

from tests.support.client import get_error
from tests.support.payloads import build_registration
from tests.support.sign_in import submit_code

NAME_MESSAGE = "Enter 2 to 80 characters"
PHONE_MESSAGE = "Enter a 10-digit phone number"
EMAIL_MESSAGE = "Enter a valid e-mail address"


async def test_registration_signs_in_a_pending_partner(anonymous_client):
    registration = build_registration(licenceNo="TL-2024-00871")

    response = await anonymous_client.post("/partners", json=registration)

    assert response.status_code == 201
    anonymous_client.use_session(response.json())
    expected_fields = registration | {"status": "pending", "isEmailConfirmed": False}
    assert expected_fields.items() <= (await anonymous_client.get_json("/me")).items()


async def test_registration_cannot_set_role_status_or_confirmation(market):
    partner = await market.register_partner(
        role="operator", status="verified", isEmailConfirmed=True
    )

    expected_fields = {"role": "partner", "status": "pending", "isEmailConfirmed": False}
    assert expected_fields.items() <= (await partner.get_json("/me")).items()


async def test_registered_address_is_rejected_without_a_token(anonymous_client, partner):
    registration = build_registration(email=f" {partner.email.upper()} ")

    response = await anonymous_client.post("/partners", json=registration)

    message = "This e-mail address is already registered"
    assert response.status_code == 409
    assert response.json() == {
        "code": "email_taken",
        "message": message,
        "details": {"fields": {"email": message}},
    }


async def test_duplicate_registration_changes_nothing(market, anonymous_client):
    partner = await market.register_partner()
    code = market.mail_sender.get_last_code(partner.email)

    await anonymous_client.post("/partners", json=build_registration(email=partner.email))

    assert await partner.get_json("/me") == partner.profile
    assert len(market.mail_sender.list_mail(partner.email)) == 1
    assert (await submit_code(market, partner.email, code)).status_code == 200


async def test_concurrent_registrations_create_one_account(anonymous_client):
    registration = build_registration()

    responses = await asyncio.gather(
        *(anonymous_client.post("/partners", json=registration) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("phone", "9000000123", "9000000123"),
        ("phone", "90000 00123", "9000000123"),
        ("phone", "+91-90000-00123", "9000000123"),
        ("phone", "09000000123", "9000000123"),
        ("phone", "919000000123", "9000000123"),
        ("phone", "9100000123", "9100000123"),
        ("phone", "\u202a+91 90000\u00a000123\u202c", "9000000123"),
        ("phone", "९००००००१२३", "9000000123"),
        ("email", "  Asha.K@Example.COM\n", "asha.k@example.com"),
        ("email", "asha+bikes@example.com\u200b", "asha+bikes@example.com"),
        ("email", "asha@उदाहरण.भारत", "asha@xn--p1b6ci4b4b3a.xn--h2brj9c"),
        ("email", "asha@xn--p1b6ci4b4b3a.xn--h2brj9c", "asha@xn--p1b6ci4b4b3a.xn--h2brj9c"),
        ("fullName", "  Asha   Kulkarni ", "Asha Kulkarni"),
        ("fullName", "आशा कुलकर्णी", "आशा कुलकर्णी"),
        ("fullName", "ലക്ഷ്മണന്\u200d", "ലക്ഷ്മണന്\u200d"),
        ("fullName", "जी", "जी"),
        ("businessName", "D'Souza & Sons (P) Ltd.", "D'Souza & Sons (P) Ltd."),
        pytest.param("businessName", f" {'🛵' * 80} ", "🛵" * 80, id="80-code-points"),
        ("licenceNo", "  ", None),
    ],
)
async def test_typed_value_is_normalized(market, field, typed_value, expected_value):
    partner = await market.register_partner(**{field: typed_value})

    assert (await partner.get_json("/me"))[field] == expected_value


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_message"),
    [
        ("fullName", " A ", NAME_MESSAGE),
        ("fullName", "A" * 81, NAME_MESSAGE),
        ("fullName", None, NAME_MESSAGE),
        ("businessName", "\u200b\u200b", NAME_MESSAGE),
        ("businessName", "\u200d \u200c", NAME_MESSAGE),
        ("city", "Pu\x9bne", NAME_MESSAGE),
        ("phone", "900000012", PHONE_MESSAGE),
        ("phone", "90000001234", PHONE_MESSAGE),
        ("phone", "+91 9000 0001", PHONE_MESSAGE),
        ("phone", "+44 9000000123", PHONE_MESSAGE),
        ("phone", 9000000123, PHONE_MESSAGE),
        ("email", "asha@example", EMAIL_MESSAGE),
        ("email", "asha k@example.com", EMAIL_MESSAGE),
        ("email", "asha@example.com, imran@example.com", EMAIL_MESSAGE),
        ("email", "asha@example.com\r\nBcc: imran@example.com", EMAIL_MESSAGE),
        pytest.param("email", "e\u0301" * 9_000 + "@example.com", EMAIL_MESSAGE, id="long-email"),
        ("licenceNo", "1" * 81, "Enter 1 to 80 characters"),
    ],
)
async def test_invalid_value_is_a_field_error(
    anonymous_client, field, typed_value, expected_message
):
    registration = build_registration(**{field: typed_value})

    response = await anonymous_client.post("/partners", json=registration)

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["details"]["fields"] == {field: expected_message}


async def test_every_missing_field_is_reported(anonymous_client):
    response = await anonymous_client.post("/partners", json={})

    assert response.json()["details"]["fields"].keys() == build_registration().keys()
