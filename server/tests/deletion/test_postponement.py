from unittest.mock import AsyncMock

from tests.support.deletion import is_erased
from tests.support.sales import win_auction
from tests.support.top_ups import start_top_up
from tests.support.wallets import get_wallet_total
from tests.support.withdrawals import (
    request_withdrawal,
    send_full_withdrawal,
    send_withdrawal_completion,
)


async def list_blockers(operator):
    return [item["blockers"] for item in await operator.list_items("/deletion-requests")]


async def test_balance_postpones_erasure(market, operator, partner, expired_top_up):
    await market.send_payment_callback(expired_top_up)

    await market.run_jobs()

    assert not await is_erased(market, partner)
    assert await list_blockers(operator) == [["balance"]]


async def test_pending_top_up_postpones_erasure(market, operator, partner, monkeypatch):
    monkeypatch.setattr(market.gateway, "get_payment_result", AsyncMock(side_effect=TimeoutError))
    await start_top_up(partner)
    await partner.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert not await is_erased(market, partner)
    assert await list_blockers(operator) == [["pending_top_up"]]


async def test_pending_withdrawal_postpones_erasure(market, operator, first_bidder):
    await request_withdrawal(first_bidder, amount=100_000)
    await first_bidder.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert not await is_erased(market, first_bidder)
    assert await list_blockers(operator) == [["pending_withdrawal"]]


async def test_unfinished_sale_postpones_erasure(market, operator):
    winner = await market.create_partner(balance=5_000)
    await win_auction(market, winner, price=50_000)
    await winner.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert not await is_erased(market, winner)
    assert await list_blockers(operator) == [["unfinished_sale"]]


async def test_queue_item_has_the_deadline_and_the_partners_phone(
    market, operator, partner, expired_top_up
):
    await market.send_payment_callback(expired_top_up)

    [item] = await operator.list_items("/deletion-requests")

    assert item["deadlineAt"] == "2027-04-09T06:30:00Z"
    assert item["partner"]["phone"] == partner.profile["phone"]


async def test_erasure_resumes_when_the_blocker_is_resolved(market, operator, first_bidder):
    withdrawal = await request_withdrawal(first_bidder, amount=100_000)
    await first_bidder.post_json("/deletion-requests")
    await market.run_jobs_after(days=7)

    await send_withdrawal_completion(operator, withdrawal)
    await market.run_jobs()

    assert await is_erased(market, first_bidder)
    assert await list_blockers(operator) == []


async def test_payment_after_erasure_is_queued_with_its_reference(market, operator, expired_top_up):
    await market.run_jobs()

    await market.send_payment_callback(expired_top_up)

    [item] = await operator.list_items("/deletion-requests")
    [transfer] = await operator.list_items("/bank-transfers", search=item["paymentReference"])
    assert (item["partner"]["isErased"], item["blockers"]) == (True, ["balance"])
    assert transfer["id"] == expired_top_up["id"]


async def test_bank_details_of_a_returned_late_payment_are_erased(
    market, operator, partner, expired_top_up
):
    await market.run_jobs()
    await market.send_payment_callback(expired_top_up)
    response = await send_full_withdrawal(operator, partner)

    await send_withdrawal_completion(operator, response.json())
    await market.run_jobs()

    assert await get_wallet_total(market, partner) == 0
    assert await market.execute_sql("SELECT account_number FROM withdrawals") == [("",)]
