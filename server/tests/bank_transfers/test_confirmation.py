import asyncio

from tests.support.audit import list_audit_actions
from tests.support.client import get_error
from tests.support.notifications import list_notifications
from tests.support.payloads import OTHER_UTR, UTR
from tests.support.row_locks import race_for_wallet
from tests.support.sales import send_sale_status, win_auction
from tests.support.top_ups import send_transfer_confirmation, send_transfer_decline, start_top_up
from tests.support.wallets import get_wallet_total
from tests.support.withdrawals import request_withdrawal, send_withdrawal_completion


async def test_confirmation_credits_the_wallet_with_the_utr(operator, partner, reported_top_up):
    await send_transfer_confirmation(operator, reported_top_up)

    wallet = await partner.get_wallet()
    assert wallet["available"] == 10_000
    assert wallet["transactions"][0]["bankReference"] == UTR


async def test_expired_top_up_can_be_confirmed(market, operator, partner, top_up):
    await market.run_jobs_after(hours=24)

    await send_transfer_confirmation(operator, top_up)

    assert await get_wallet_total(market, partner) == 10_000


async def test_wrong_amount_credits_nothing(market, operator, partner, top_up):
    response = await send_transfer_confirmation(operator, top_up, amount=9_000)

    assert get_error(response) == (409, "amount_mismatch")
    assert await get_wallet_total(market, partner) == 0


async def test_wrong_amount_leaves_the_utr_unclaimed_for_a_matching_top_up(
    market, operator, partner, reported_top_up
):
    await send_transfer_confirmation(operator, reported_top_up, amount=9_000)

    await send_transfer_confirmation(operator, await start_top_up(partner, 9_000))

    assert await get_wallet_total(market, partner) == 9_000


async def test_utr_in_another_format_is_not_credited_again(market, operator, partner, top_up):
    await send_transfer_confirmation(operator, top_up, utr="DEMO12345678")

    response = await send_transfer_confirmation(
        operator, await start_top_up(partner), utr="demo 1234-5678"
    )

    assert get_error(response) == (409, "utr_used")
    assert await get_wallet_total(market, partner) == 10_000


async def test_utr_confirmed_for_two_partners_at_once_credits_one(market, operator, top_up):
    top_ups = [top_up, await start_top_up(await market.create_partner())]

    responses = await asyncio.gather(
        *(send_transfer_confirmation(operator, item) for item in top_ups)
    )

    assert sorted(map(get_error, responses)) == [(204, None), (409, "utr_used")]


async def test_utr_of_a_sale_payment_cannot_fund_a_wallet(market, operator, first_bidder, top_up):
    await send_sale_status(operator, await win_auction(market, first_bidder), "paid", utr=UTR)

    response = await send_transfer_confirmation(operator, top_up, utr=UTR)

    assert get_error(response) == (409, "utr_used")


async def test_utr_of_a_top_up_cannot_pay_for_a_sale(market, operator, first_bidder, top_up):
    await send_transfer_confirmation(operator, top_up, utr=UTR)
    auction = await win_auction(market, first_bidder)

    response = await send_sale_status(operator, auction, "paid", utr=UTR)

    assert get_error(response) == (409, "utr_used")


async def test_utr_of_a_withdrawal_cannot_fund_a_wallet(operator, first_bidder, top_up):
    await send_withdrawal_completion(operator, await request_withdrawal(first_bidder), utr=UTR)

    response = await send_transfer_confirmation(operator, top_up, utr=UTR)

    assert get_error(response) == (409, "utr_used")


async def test_decline_tells_the_partner_the_reason(operator, partner, reported_top_up):
    await send_transfer_decline(operator, reported_top_up, "Not on our statement")

    notifications = await list_notifications(partner, kind="top_up_failed")
    assert [item["message"] for item in notifications] == ["Not on our statement"]


async def test_second_of_two_confirmations_is_a_conflict(market, operator, partner, top_up):
    other_operator = await market.create_operator()

    _, response = await race_for_wallet(
        market,
        partner,
        send_transfer_confirmation(operator, top_up),
        send_transfer_confirmation(other_operator, top_up, utr=OTHER_UTR),
    )

    assert get_error(response) == (409, "conflict")
    assert await get_wallet_total(market, partner) == 10_000


async def test_decline_racing_a_confirmation_keeps_the_credit(market, operator, partner, top_up):
    other_operator = await market.create_operator()

    _, response = await race_for_wallet(
        market,
        partner,
        send_transfer_confirmation(operator, top_up),
        send_transfer_decline(other_operator, top_up),
    )

    assert get_error(response) == (409, "conflict")
    assert await get_wallet_total(market, partner) == 10_000


async def test_declined_transfer_is_credited_when_the_money_arrives(
    market, operator, partner, top_up
):
    await send_transfer_decline(operator, top_up)

    await send_transfer_confirmation(operator, top_up)

    assert await get_wallet_total(market, partner) == 10_000


async def test_each_decision_is_audited(market, operator, top_up):
    await send_transfer_decline(operator, top_up)
    await send_transfer_confirmation(operator, top_up)

    actions = await list_audit_actions(market, top_up["id"])
    assert actions == ["confirm_bank_transfer", "decline_bank_transfer"]
