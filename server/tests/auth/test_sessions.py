from datetime import timedelta

import jwt
import pytest

from tests.support.client import get_error
from tests.support.sign_in import request_code


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 401)]
)
async def test_token_lasts_thirty_days(market, partner, age, expected_status):
    market.advance_clock(seconds=age.total_seconds())

    response = await partner.get("/me")

    assert response.status_code == expected_status


async def test_sign_out_revokes_the_token(partner):
    await partner.post_json("/auth/sign-out")

    assert get_error(await partner.get("/me")) == (401, "unauthenticated")


async def test_sign_out_keeps_the_session_of_another_device(market, partner):
    second_device = await market.sign_in(partner.email)

    await second_device.post_json("/auth/sign-out")

    assert (await partner.get("/me")).status_code == 200


@pytest.mark.parametrize(
    "header", [b"", b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff\xfe.\xe9.\xe9"]
)
async def test_malformed_authorization_header_is_rejected(anonymous_client, header):
    response = await anonymous_client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_token_without_the_server_signature_is_rejected(partner, key, algorithm):
    claims = jwt.decode(partner.token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    response = await partner.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("table", ["auth_sessions", "sign_in_codes", "rate_limit_events"])
async def test_job_deletes_expired_rows(market, partner, table):
    await request_code(market, partner.email)
    market.advance_clock(days=31)

    await market.run_jobs()

    assert await market.execute_sql(f"SELECT * FROM {table}") == []
