from datetime import datetime, timedelta

import pytest

from dev.clock import AdjustableClock
from tests.support.client import get_error
from tests.support.payloads import build_auction_terms, build_registration, build_vehicle
from tests.support.top_ups import start_top_up


@pytest.fixture
def anonymous_client(dev_server):
    return dev_server.create_client()


@pytest.fixture
async def operator(dev_server):
    await dev_server.run_seed(include_demo_data=False)
    return await dev_server.sign_in("operator@example.com")


@pytest.fixture
async def partner(dev_server, operator):
    client = dev_server.create_client()
    client.use_session(await client.post_json("/partners", build_registration()))
    await operator.post_json(f"/partners/{client.id}/verify")
    return client


async def test_accounts_route_lists_the_test_logins(anonymous_client):
    logins = await anonymous_client.get_json("/dev/accounts")

    assert {"email": "operator@example.com", "description": "Operator"} in logins


async def test_latest_code_is_null_before_any_is_sent(anonymous_client):
    assert await anonymous_client.get_json("/dev/codes") is None


async def test_latest_code_is_the_one_printed_last(operator, partner, capsys):
    await partner.post_json("/auth/code", {"email": operator.email})

    latest = await partner.get_json("/dev/codes")

    assert capsys.readouterr().out == f"Code for {latest['email']}: {latest['code']}\n"


async def test_code_of_an_address_that_got_none_is_not_found(anonymous_client):
    response = await anonymous_client.get("/dev/codes", params={"email": "unknown@example.com"})

    assert get_error(response) == (404, "not_found")


async def test_clock_advance_runs_the_due_jobs(operator):
    now = datetime.fromisoformat((await operator.get_json("/health"))["serverTime"])
    vehicle = await operator.post_json("/vehicles", build_vehicle())
    terms = build_auction_terms(now, timedelta(hours=1), vehicleId=vehicle["id"])
    auction = await operator.post_json("/auctions", terms)

    await operator.post_json("/dev/clock/advance", {"seconds": 3600})

    assert (await operator.get_auction(auction))["status"] == "closed"


def test_clock_offset_survives_a_restart(tmp_path):
    clock = AdjustableClock(tmp_path / "clock-offset")
    clock.advance_time(86_400)
    time_before_restart = clock.now()

    restarted_clock = AdjustableClock(tmp_path / "clock-offset")

    assert restarted_clock.now() >= time_before_restart


@pytest.mark.parametrize(
    ("action", "expected_status"), [("confirm", "success"), ("fail", "failed")]
)
async def test_payment_route_delivers_the_callback(partner, action, expected_status):
    top_up = await start_top_up(partner, 10_000)

    await partner.post_json(f"/dev/payments/{top_up['id']}/{action}")

    assert (await partner.get_json(f"/top-ups/{top_up['id']}"))["status"] == expected_status


async def test_fake_checkout_page_shows_the_amount(partner):
    top_up = await start_top_up(partner, 120_000)

    response = await partner.get(top_up["checkoutUrl"])

    assert "₹1,20,000" in response.text


async def test_paid_fake_checkout_credits_the_wallet_and_returns(partner):
    top_up = await start_top_up(partner, 10_000)

    response = await partner.post(top_up["checkoutUrl"], data={"is_paid": "true"})

    assert response.headers["Location"] == "/checkout/return"
    assert (await partner.get_wallet())["available"] == 10_000


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:5173", True), ("http://localhost.example.com", False)],
)
async def test_cors_admits_only_loopback_origins(anonymous_client, origin, is_allowed):
    response = await anonymous_client.get("/dev/codes", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
