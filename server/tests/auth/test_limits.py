import asyncio
from collections import Counter

import pytest

from tests.support.client import get_error
from tests.support.payloads import build_registration
from tests.support.sign_in import (
    build_wrong_code,
    receive_code,
    request_code,
    submit_code,
    submit_wrong_codes,
)

REPEAT_LATEST_CLIENT_REQUEST = """
    INSERT INTO rate_limit_events (id, subject, action, created_at)
    SELECT gen_random_uuid(), subject, action, created_at
    FROM rate_limit_events, generate_series(1, 199)
    WHERE action = 'client_request' AND created_at = :now
"""


@pytest.fixture(params=["registered", "unknown"])
def email(request, partner):
    return partner.email if request.param == "registered" else "unknown@example.com"


async def request_codes(market, email, count):
    for _ in range(count):
        market.advance_clock(seconds=30)
        assert (await request_code(market, email)).status_code == 204


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(market, partner, wrong_count, expected_status):
    await submit_wrong_codes(market, partner.email, wrong_count)
    code = market.mail_sender.get_last_code(partner.email)

    response = await submit_code(market, partner.email, code)

    assert response.status_code == expected_status


async def test_concurrent_attempts_cannot_exceed_the_limit(market, partner):
    wrong_code = build_wrong_code(await receive_code(market, partner.email))

    responses = await asyncio.gather(
        *(submit_code(market, partner.email, wrong_code) for _ in range(12))
    )

    compared_count = sum("not right" in response.json()["message"] for response in responses)
    assert compared_count == 5


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(19, 200), (20, 429)])
async def test_address_allows_twenty_wrong_codes(market, partner, wrong_count, expected_status):
    await submit_wrong_codes(market, partner.email, wrong_count)
    code = await receive_code(market, partner.email)

    response = await submit_code(market, partner.email, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 200)])
async def test_wrong_code_limit_lasts_a_day(market, partner, elapsed_hours, expected_status):
    await submit_wrong_codes(market, partner.email, 20)
    await market.run_jobs_after(hours=elapsed_hours)
    code = await receive_code(market, partner.email)

    response = await submit_code(market, partner.email, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(29, 429), (30, 204)])
async def test_code_requests_are_thirty_seconds_apart(
    market, email, elapsed_seconds, expected_status
):
    await request_code(market, email)
    market.advance_clock(seconds=elapsed_seconds)

    response = await request_code(market, email)

    assert response.status_code == expected_status


async def test_rate_limit_error_states_the_remaining_time(market, partner):
    await request_code(market, partner.email)
    market.advance_clock(seconds=12)

    response = await request_code(market, partner.email)

    assert response.headers["Retry-After"] == "18"
    assert response.json() == {
        "code": "rate_limited",
        "message": "A code was just sent. Try again in 18 seconds.",
        "details": {"retryAfterSeconds": 18},
    }


async def test_concurrent_code_requests_send_one_code(market, partner):
    responses = await asyncio.gather(*(request_code(market, partner.email) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 7}


async def test_address_allows_ten_code_requests_an_hour(market, email):
    await request_codes(market, email, 10)
    market.advance_clock(seconds=30)

    response = await request_code(market, email)

    assert response.json()["message"] == "Too many codes were requested. Try again in 55 minutes."


async def test_sign_in_resets_both_code_request_limits(market, partner):
    await request_codes(market, partner.email, 10)
    await submit_code(market, partner.email, market.mail_sender.get_last_code(partner.email))

    response = await request_code(market, partner.email)

    assert response.status_code == 204


async def test_each_ip_address_allows_200_codes_and_registrations_an_hour(market):
    client = market.create_client(client=("192.0.2.1", 50_000))
    await client.post_json("/partners", build_registration())
    for index in range(199):
        await client.post_json("/auth/code", {"email": f"unknown{index}@example.com"})

    code_response = await client.post("/auth/code", json={"email": "unknown@example.com"})
    registration_response = await client.post("/partners", json=build_registration())
    other_address_response = await request_code(market, "unknown@example.com")

    assert get_error(code_response) == (429, "rate_limited")
    assert get_error(registration_response) == (429, "rate_limited")
    assert other_address_response.status_code == 204


@pytest.mark.parametrize(
    ("limited_host", "other_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:0::1", 204),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("unknown", "192.0.2.1", 204),
    ],
)
async def test_client_is_an_ipv4_address_or_an_ipv6_64_bit_prefix(
    market, limited_host, other_host, expected_status
):
    limited_client = market.create_client(client=(limited_host, 50_000))
    other_client = market.create_client(client=(other_host, 50_000))
    market.advance_clock(seconds=1)
    await limited_client.post_json("/auth/code", {"email": "first@example.com"})
    await market.execute_sql(REPEAT_LATEST_CLIENT_REQUEST, now=market.clock.now())

    response = await other_client.post("/auth/code", json={"email": "second@example.com"})

    assert response.status_code == expected_status
