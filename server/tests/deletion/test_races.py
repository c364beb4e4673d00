from tests.support.client import get_error
from tests.support.row_locks import race_for_wallet
from tests.support.top_ups import start_top_up
from tests.support.withdrawals import send_withdrawal


async def test_top_up_racing_an_earlier_request_is_not_created(market, partner):
    _, response = await race_for_wallet(
        market,
        partner,
        partner.post_json("/deletion-requests"),
        partner.post("/top-ups", json={"amount": 10_000}),
    )

    assert get_error(response) == (409, "deletion_pending")


async def test_top_up_racing_a_later_request_stays_withdrawable(market, partner):
    top_up, _ = await race_for_wallet(
        market, partner, start_top_up(partner, 10_000), partner.post_json("/deletion-requests")
    )
    await market.send_payment_callback(top_up)
    await market.run_jobs_after(days=7)

    response = await send_withdrawal(partner, amount=10_000)

    assert response.status_code == 201


async def test_request_racing_an_earlier_credit_sees_the_balance(market, partner):
    top_up = await start_top_up(partner)

    _, response = await race_for_wallet(
        market, partner, market.send_payment_callback(top_up), partner.post("/deletion-requests")
    )

    assert get_error(response) == (409, "wallet_not_empty")


async def test_erasure_racing_an_earlier_credit_is_postponed(market, partner, expired_top_up):
    await race_for_wallet(
        market, partner, market.send_payment_callback(expired_top_up), market.run_jobs()
    )

    assert (await partner.get_wallet())["available"] == 10_000


async def test_credit_racing_an_earlier_erasure_does_not_deadlock(
    market, operator, partner, expired_top_up
):
    await race_for_wallet(
        market, partner, market.run_jobs(), market.send_payment_callback(expired_top_up)
    )

    [item] = await operator.list_items("/deletion-requests")
    assert (item["partner"]["isErased"], item["blockers"]) == (True, ["balance"])


async def test_erasure_racing_an_earlier_cancellation_erases_nothing(market, partner):
    await partner.post_json("/deletion-requests")
    market.advance_clock(days=7)

    await race_for_wallet(
        market, partner, partner.delete("/deletion-requests/mine"), market.run_jobs()
    )

    assert await partner.get_json("/me") == partner.profile


async def test_cancellation_racing_an_earlier_erasure_does_not_report_success(market, partner):
    await partner.post_json("/deletion-requests")
    market.advance_clock(days=7)

    _, response = await race_for_wallet(
        market, partner, market.run_jobs(), partner.delete("/deletion-requests/mine")
    )

    assert get_error(response) == (401, "unauthenticated")
