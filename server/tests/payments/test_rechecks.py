from unittest.mock import AsyncMock
from uuid import UUID

from motoboli.payments.gateway import PaymentResult
from tests.support.row_locks import race_for_wallet
from tests.support.top_ups import get_top_up, start_top_up
from tests.support.wallets import get_wallet_total


def set_gateway_result(market, top_up, *, is_paid=True):
    top_up_id = UUID(top_up["id"])
    market.gateway.results[top_up_id] = PaymentResult(top_up_id, top_up["amount"], is_paid)


async def test_recheck_credits_a_payment_whose_callback_never_arrived(market, partner, top_up):
    set_gateway_result(market, top_up)

    await market.run_jobs_after(minutes=31)

    assert await get_wallet_total(market, partner) == 10_000


async def test_recent_top_up_is_not_rechecked(market, partner, top_up):
    set_gateway_result(market, top_up)

    await market.run_jobs_after(minutes=29)

    assert await get_wallet_total(market, partner) == 0


async def test_recheck_repeats_until_the_gateway_has_a_result(market, partner, top_up):
    await market.run_jobs_after(minutes=31)
    set_gateway_result(market, top_up)

    await market.run_jobs_after(minutes=31)

    assert await get_wallet_total(market, partner) == 10_000


async def test_recheck_racing_the_callback_credits_once(market, partner, top_up):
    set_gateway_result(market, top_up)
    market.advance_clock(minutes=31)

    await race_for_wallet(market, partner, market.send_payment_callback(top_up), market.run_jobs())

    assert await get_wallet_total(market, partner) == 10_000


async def test_recheck_records_a_failed_payment(market, partner, top_up):
    set_gateway_result(market, top_up, is_paid=False)

    await market.run_jobs_after(minutes=31)

    assert (await get_top_up(partner, top_up))["status"] == "failed"


async def test_wrong_amount_does_not_block_other_rechecks(market, partner, top_up):
    set_gateway_result(market, top_up | {"amount": 1})
    market.advance_clock(seconds=1)
    set_gateway_result(market, await start_top_up(partner, 2_000))

    await market.run_jobs_after(minutes=31)

    assert await get_wallet_total(market, partner) == 2_000


async def test_unpaid_top_up_stays_pending_for_a_day(market, partner, top_up):
    await market.run_jobs_after(hours=23, minutes=59)

    assert (await get_top_up(partner, top_up))["status"] == "pending"


async def test_unpaid_top_up_fails_after_a_day(market, partner, top_up):
    await market.run_jobs_after(hours=24)

    expired_top_up = await get_top_up(partner, top_up)
    assert expired_top_up["status"] == "failed"
    assert expired_top_up["failureReason"] == "No payment arrived within 24 hours."


async def test_expiry_racing_the_callback_keeps_the_credit(market, partner, top_up):
    market.advance_clock(hours=24)

    await race_for_wallet(market, partner, market.send_payment_callback(top_up), market.run_jobs())

    assert (await get_top_up(partner, top_up))["status"] == "success"


async def test_top_up_does_not_expire_while_the_gateway_is_unreachable(
    market, partner, top_up, monkeypatch
):
    monkeypatch.setattr(market.gateway, "get_payment_result", AsyncMock(side_effect=TimeoutError))

    await market.run_jobs_after(hours=24)

    assert (await get_top_up(partner, top_up))["status"] == "pending"
