import asyncio

import pytest

from motoboli.mail.sender import MailDeliveryError
from tests.support.client import get_error
from tests.support.sign_in import build_wrong_code, receive_code, request_code, submit_code

UNKNOWN_EMAIL = "unknown@example.com"


@pytest.fixture
def set_random_numbers(monkeypatch):
    def set_numbers(*numbers):
        remaining_numbers = iter(numbers)
        monkeypatch.setattr("secrets.randbelow", lambda _limit: next(remaining_numbers))

    return set_numbers


async def test_correct_code_returns_a_working_token(market, partner):
    client = await market.sign_in(partner.email)

    assert (await client.get_json("/me"))["id"] == partner.id


async def test_wrong_code_is_rejected(market, partner):
    code = await receive_code(market, partner.email)

    response = await submit_code(market, partner.email, build_wrong_code(code))

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_accepted_once_when_submitted_concurrently(market, partner):
    code = await receive_code(market, partner.email)

    responses = await asyncio.gather(*(submit_code(market, partner.email, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(market, partner, age_seconds, expected_status):
    code = await receive_code(market, partner.email)
    market.advance_clock(seconds=age_seconds)

    response = await submit_code(market, partner.email, code)

    assert response.status_code == expected_status


async def test_new_code_invalidates_the_previous_one(market, partner, set_random_numbers):
    set_random_numbers(111_111, 222_222)
    previous_code = await receive_code(market, partner.email)
    market.advance_clock(seconds=30)
    await receive_code(market, partner.email)

    response = await submit_code(market, partner.email, previous_code)

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_valid_only_for_its_address(market, partner, operator, set_random_numbers):
    set_random_numbers(111_111, 222_222)
    partner_code = await receive_code(market, partner.email)
    await receive_code(market, operator.email)

    response = await submit_code(market, operator.email, partner_code)

    assert get_error(response) == (401, "invalid_code")


async def test_code_keeps_leading_zeros(market, partner, set_random_numbers):
    set_random_numbers(42)

    code = await receive_code(market, partner.email)

    assert code == "000042"
    assert (await submit_code(market, partner.email, code)).status_code == 200


@pytest.mark.parametrize("typed_code", ["123 456", " 123456\n", "123-456", "१२३४५६"])
async def test_typed_code_is_normalized(market, partner, set_random_numbers, typed_code):
    set_random_numbers(123_456)
    await receive_code(market, partner.email)

    response = await submit_code(market, partner.email, typed_code)

    assert response.status_code == 200


@pytest.mark.parametrize("typed_code", ["", "12345", "1234567", "12345a", 123456])
async def test_malformed_code_is_a_field_error(market, typed_code):
    response = await submit_code(market, UNKNOWN_EMAIL, typed_code)

    assert response.json()["details"]["fields"] == {"code": "Enter the 6-digit code"}


async def test_address_is_accepted_in_any_case_and_with_spaces(market, partner):
    await request_code(market, f" {partner.email.upper()} ")
    code = market.mail_sender.get_last_code(partner.email)

    response = await submit_code(market, f"{partner.email.title()} ", code)

    assert response.status_code == 200


async def test_database_holds_neither_code_nor_address(market, partner, set_random_numbers):
    set_random_numbers(123_456)

    await receive_code(market, partner.email)

    (row,) = await market.execute_sql("SELECT * FROM sign_in_codes")
    assert "123456" not in str(row)
    assert partner.email not in str(row)


async def test_unknown_address_gets_success_and_no_mail(market):
    response = await request_code(market, UNKNOWN_EMAIL)

    assert response.status_code == 204
    assert market.mail_sender.deliveries == []


async def test_wrong_code_error_is_the_same_for_an_unknown_address(
    market, partner, set_random_numbers
):
    set_random_numbers(111_111, 222_222)
    await request_code(market, partner.email)
    await request_code(market, UNKNOWN_EMAIL)

    registered_response = await submit_code(market, partner.email, "000000")
    unknown_response = await submit_code(market, UNKNOWN_EMAIL, "000000")

    assert unknown_response.json() == registered_response.json()


async def test_guessed_code_of_an_unknown_address_is_rejected(market, set_random_numbers):
    set_random_numbers(123_456)
    await request_code(market, UNKNOWN_EMAIL)

    response = await submit_code(market, UNKNOWN_EMAIL, "123456")

    assert get_error(response) == (401, "invalid_code")


async def test_delivery_failure_is_logged_and_not_revealed(market, partner, monkeypatch, caplog):
    async def fail_delivery(_recipient, _mail):
        raise MailDeliveryError("SMTPConnectError")

    monkeypatch.setattr(market.mail_sender, "send_mail", fail_delivery)

    response = await request_code(market, partner.email)

    assert response.status_code == 204
    assert "Sign-in code delivery failed: SMTPConnectError" in caplog.messages
