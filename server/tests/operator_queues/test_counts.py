from tests.support.sales import set_sale_statuses, win_auction
from tests.support.top_ups import start_top_up
from tests.support.withdrawals import (
    request_withdrawal,
    send_withdrawal_completion,
    send_withdrawal_decline,
)

EMPTY_COUNTS = {"partners": 0, "bankTransfers": 0, "withdrawals": 0, "sales": 0, "deletions": 0}


async def test_only_pending_partners_are_counted(market, operator, partner):
    await market.register_partner()
    await market.register_partner()

    assert await operator.get_json("/queue-counts") == EMPTY_COUNTS | {"partners": 2}


async def test_only_pending_withdrawals_are_counted(operator, first_bidder):
    await request_withdrawal(first_bidder)
    await send_withdrawal_completion(operator, await request_withdrawal(first_bidder))
    await send_withdrawal_decline(operator, await request_withdrawal(first_bidder))

    assert await operator.get_json("/queue-counts") == EMPTY_COUNTS | {"withdrawals": 1}


async def test_only_unfinished_sales_are_counted(market, operator, first_bidder):
    for statuses in [], ["paid"], ["paid", "collected"], ["forfeited"], ["refunded"]:
        await set_sale_statuses(operator, await win_auction(market, first_bidder), *statuses)

    assert await operator.get_json("/queue-counts") == EMPTY_COUNTS | {"sales": 2}


async def test_only_postponed_deletions_are_counted(market, operator, partner):
    top_up = await start_top_up(partner)
    await partner.post_json("/deletion-requests")
    await market.send_payment_callback(top_up)
    other_partner = await market.create_partner()
    await other_partner.post_json("/deletion-requests")

    market.advance_clock(days=7)

    assert await operator.get_json("/queue-counts") == EMPTY_COUNTS | {"deletions": 1}
