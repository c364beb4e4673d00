from unittest.mock import AsyncMock
from uuid import UUID

import pytest

from tests.support.client import get_error


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_error"),
    [
        (
            "POST",
            "/auth/verify",
            {"email": "a@example.com", "code": "123456"},
            (401, "invalid_code"),
        ),
        ("GET", "/partners", None, (403, "forbidden")),
        ("GET", "/unknown", None, (404, "not_found")),
        ("GET", f"/auctions/{UUID(int=1)}", None, (404, "not_found")),
        ("PATCH", "/me", None, (405, "method_not_allowed")),
        ("PUT", "/me/email", {"email": "a@example.com"}, (409, "conflict")),
        ("POST", "/top-ups", {"amount": "1" * 70_000}, (413, "payload_too_large")),
        ("POST", "/top-ups", {"amount": 1}, (422, "validation_failed")),
    ],
)
async def test_error_has_code_message_and_details(partner, method, path, body, expected_error):
    response = await partner.request(method, path, json=body)

    assert get_error(response) == expected_error
    assert response.json().keys() == {"code", "message", "details"}


async def test_unexpected_exception_is_a_500_that_hides_its_cause(market, monkeypatch):
    failing_function = AsyncMock(side_effect=RuntimeError("internal detail"))
    monkeypatch.setattr("motoboli.auth.codes.request_code", failing_function)
    client = market.create_client(raise_app_exceptions=False)

    response = await client.post("/auth/code", json={"email": "asha@example.com"})

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Please try again.",
        "details": {},
    }
