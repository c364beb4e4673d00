import asyncio

import pytest

from tests.support.client import get_error
from tests.support.top_ups import start_top_up

KEYED_REQUEST = {"amount": 10_000, "idempotencyKey": "first-attempt"}


async def count_top_ups(market):
    return len(await market.execute_sql("SELECT id FROM top_ups"))


async def test_new_top_up_is_pending_and_adds_nothing(partner):
    await start_top_up(partner)

    wallet = await partner.get_wallet()
    assert wallet["total"] == 0
    assert [(row["type"], row["status"]) for row in wallet["transactions"]] == [
        ("topup", "pending")
    ]


@pytest.mark.parametrize("amount", [1_000, 500_000])
async def test_amount_at_a_limit_is_accepted(partner, amount):
    top_up = await start_top_up(partner, amount)

    assert top_up["amount"] == amount


@pytest.mark.parametrize("amount", [999, 500_001, -1_000, 1200.5, "10000", True, None, 10**30])
async def test_invalid_amount_error_states_the_limits(partner, amount):
    response = await partner.post("/top-ups", json={"amount": amount})

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["message"] == "Enter whole rupees from ₹1,000 to ₹5,00,000"


async def test_pending_partner_gets_no_checkout(market):
    partner = await market.register_partner()

    response = await partner.post("/top-ups", json={"amount": 10_000})

    assert get_error(response) == (403, "not_verified")
    assert await count_top_ups(market) == 0


async def test_rejected_partner_gets_no_checkout(market):
    partner = await market.create_rejected_partner()

    response = await partner.post("/top-ups", json={"amount": 10_000})

    assert get_error(response) == (403, "not_verified")
    assert await count_top_ups(market) == 0


async def test_suspended_partner_gets_no_checkout(market, partner):
    await market.suspend_partner(partner)

    response = await partner.post("/top-ups", json={"amount": 10_000})

    assert get_error(response) == (401, "account_suspended")
    assert await count_top_ups(market) == 0


async def test_concurrent_requests_with_one_key_create_one_top_up(market, partner):
    top_ups = await asyncio.gather(
        *(partner.post_json("/top-ups", KEYED_REQUEST) for _ in range(5))
    )

    assert top_ups == [top_ups[0]] * 5
    assert await count_top_ups(market) == 1


async def test_repeated_key_with_another_amount_is_a_conflict(partner):
    await partner.post_json("/top-ups", KEYED_REQUEST)

    response = await partner.post("/top-ups", json=KEYED_REQUEST | {"amount": 20_000})

    assert get_error(response) == (409, "idempotency_conflict")


async def test_key_is_scoped_to_its_partner(market, partner):
    other_partner = await market.create_partner()
    top_up = await partner.post_json("/top-ups", KEYED_REQUEST)

    other_top_up = await other_partner.post_json("/top-ups", KEYED_REQUEST)

    assert other_top_up["id"] != top_up["id"]


async def test_partner_cannot_read_another_partners_top_up(market, partner):
    top_up = await start_top_up(await market.create_partner())

    response = await partner.get(f"/top-ups/{top_up['id']}")

    assert get_error(response) == (404, "not_found")


async def test_return_url_credits_nothing(partner):
    top_up = await start_top_up(partner)

    page = await partner.get("/checkout/return", params={"id": top_up["id"], "status": "success"})

    assert page.status_code == 200
    assert (await partner.get_wallet())["total"] == 0
