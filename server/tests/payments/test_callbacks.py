import asyncio
from uuid import UUID, uuid4

import pytest

from dev.gateway import SIGNATURE_HEADER
from motoboli.payments.gateway import PaymentResult
from tests.support.client import get_error
from tests.support.notifications import list_notifications
from tests.support.top_ups import get_top_up, start_top_up
from tests.support.wallets import get_wallet_total


def build_callback(market, top_up, *, is_paid):
    return market.gateway.build_callback(
        PaymentResult(UUID(top_up["id"]), top_up["amount"], is_paid)
    )


async def test_confirmed_payment_credits_wallet(market, partner, top_up):
    await market.send_payment_callback(top_up)

    wallet = await partner.get_wallet()
    assert wallet["available"] == 10_000
    assert [(row["type"], row["status"]) for row in wallet["transactions"]] == [
        ("topup", "success")
    ]


async def test_failed_payment_credits_nothing(market, partner, top_up):
    await market.send_payment_callback(top_up, is_paid=False)

    assert (await get_top_up(partner, top_up))["status"] == "failed"
    assert await get_wallet_total(market, partner) == 0


async def test_duplicate_callback_credits_wallet_once(market, partner, top_up):
    responses = await asyncio.gather(*(market.send_payment_callback(top_up) for _ in range(5)))

    assert [response.status_code for response in responses] == [204] * 5
    assert await get_wallet_total(market, partner) == 10_000


async def test_concurrent_callbacks_of_different_top_ups_all_credit(market, partner):
    top_ups = [await start_top_up(partner, 1_000) for _ in range(5)]

    await asyncio.gather(*map(market.send_payment_callback, top_ups))

    assert await get_wallet_total(market, partner) == 5_000


async def test_success_after_failure_is_credited(market, partner, top_up):
    await market.send_payment_callback(top_up, is_paid=False)

    await market.send_payment_callback(top_up)

    assert await get_wallet_total(market, partner) == 10_000
    assert (await get_top_up(partner, top_up))["failureReason"] is None


async def test_failure_after_success_changes_nothing(market, partner, top_up):
    await market.send_payment_callback(top_up)
    expected_wallet = await partner.get_wallet()

    await market.send_payment_callback(top_up, is_paid=False)

    assert await partner.get_wallet() == expected_wallet


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}, {SIGNATURE_HEADER: b"\xff"}])
async def test_forged_callback_credits_nothing(market, partner, top_up, headers):
    body, _ = build_callback(market, top_up, is_paid=True)

    response = await partner.post("/payments/callback", content=body, headers=headers)

    assert get_error(response) == (401, "unauthenticated")
    assert await get_wallet_total(market, partner) == 0


async def test_signature_of_a_failure_does_not_confirm_a_payment(market, partner, top_up):
    _, failure_headers = build_callback(market, top_up, is_paid=False)
    success_body, _ = build_callback(market, top_up, is_paid=True)

    response = await partner.post(
        "/payments/callback", content=success_body, headers=failure_headers
    )

    assert get_error(response) == (401, "unauthenticated")
    assert await get_wallet_total(market, partner) == 0


@pytest.mark.parametrize("amount", [9_999, 10_001, -10_000])
async def test_wrong_amount_credits_nothing(market, partner, top_up, amount):
    response = await market.send_payment_callback(top_up | {"amount": amount})

    assert get_error(response) == (409, "amount_mismatch")
    assert await get_wallet_total(market, partner) == 0


async def test_callback_of_unknown_top_up_is_not_found(market):
    response = await market.send_payment_callback({"id": str(uuid4()), "amount": 10_000})

    assert get_error(response) == (404, "not_found")


async def test_payment_is_credited_after_suspension(market, partner, top_up):
    await market.suspend_partner(partner)

    await market.send_payment_callback(top_up)

    assert await get_wallet_total(market, partner) == 10_000


@pytest.mark.parametrize(
    ("is_paid", "kind", "expected_title"),
    [
        (True, "top_up_succeeded", "₹10,000 added to your wallet"),
        (False, "top_up_failed", "Your top-up of ₹10,000 failed"),
    ],
)
async def test_repeated_result_notifies_once(
    market, partner, top_up, is_paid, kind, expected_title
):
    await market.send_payment_callback(top_up, is_paid=is_paid)

    await market.send_payment_callback(top_up, is_paid=is_paid)
    await market.run_jobs()

    assert [item["title"] for item in await list_notifications(partner, kind=kind)] == [
        expected_title
    ]
    assert market.mail_sender.list_subjects(partner.email).count(expected_title) == 1
