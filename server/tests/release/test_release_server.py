import json
import re

import pytest
from websockets.exceptions import InvalidStatus

from tests.support.client import get_error
from tests.support.payloads import build_withdrawal
from tests.support.top_ups import start_top_up


@pytest.fixture(scope="module")
async def operator(release_server):
    return await release_server.create_operator()


@pytest.fixture
def https_client(release_server):
    return release_server.create_client()


@pytest.fixture
def plain_http_client(release_server):
    return release_server.create_client(headers={})


async def test_plain_http_is_rejected(plain_http_client):
    response = await plain_http_client.post("/auth/code", json={"email": "asha@example.com"})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("path", ["/health", "/health/ready"])
async def test_health_route_answers_over_plain_http(plain_http_client, path):
    response = await plain_http_client.get(path)

    assert response.status_code == 200


async def test_plain_websocket_is_rejected(release_server):
    with pytest.raises(InvalidStatus, match="403"):
        await release_server.connect_socket(headers={})

    assert "ERROR" not in release_server.read_log()


async def test_encrypted_websocket_is_accepted(release_server, operator):
    async with release_server.connect_socket() as socket:
        await socket.send(operator.token)

        assert json.loads(await socket.recv()) == {"type": "ready"}


async def test_response_has_hsts_header(https_client):
    response = await https_client.get("/me")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize(
    "path",
    [
        "/dev/accounts",
        "/dev/codes",
        "/dev/clock/advance",
        "/dev/checkout/1",
        "/dev/payments/1/confirm",
        "/dev/payments/1/fail",
    ],
)
async def test_dev_route_is_absent(https_client, path):
    response = await https_client.get(path)

    assert get_error(response) == (404, "not_found")


async def test_scheduler_delivers_outbox_mail_over_smtp(release_server, smtp_server, operator):
    partner = await release_server.create_partner(operator)

    message = await smtp_server.wait_for_message(partner.email)

    assert message["Subject"] == "Your MotoBoli account is verified"


async def test_log_line_has_the_request_id_of_the_response(release_server, https_client):
    response = await https_client.get("/me")

    request_id = response.headers["X-Request-ID"]
    assert release_server.read_log().count(f"request_id={request_id} GET /me 401") == 1


async def test_log_has_no_code_token_address_or_bank_detail(release_server, smtp_server, operator):
    partner = await release_server.create_partner(operator, balance=20_000)
    withdrawal = build_withdrawal()

    await partner.post_json("/withdrawals", withdrawal)
    top_up = await start_top_up(partner, 5_000)
    checkout_path = top_up["checkoutUrl"].removeprefix("https://api.example.com")
    await partner.post(checkout_path, data={"utr": "412345678901"})
    await partner.post_json("/auth/code", {"email": partner.email})
    code = await smtp_server.wait_for_code(partner.email)
    await partner.post_json("/auth/verify", {"email": partner.email, "code": code})

    log = release_server.read_log()
    secrets = [
        code,
        partner.token,
        partner.email,
        withdrawal["accountNumber"],
        withdrawal["ifsc"],
        checkout_path.split("signature=")[1],
        "412345678901",
    ]
    assert "POST /withdrawals 201" in log
    assert [secret for secret in secrets if re.search(rf"\b{re.escape(secret)}\b", log)] == []
