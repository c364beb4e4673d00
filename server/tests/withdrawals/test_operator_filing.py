from tests.support.audit import list_audit_actions
from tests.support.client import get_error, read_json
from tests.support.row_locks import race_for_wallet
from tests.support.wallets import get_wallet_total
from tests.support.withdrawals import send_full_withdrawal


async def test_operator_withdraws_a_suspended_partners_available_balance(
    market, operator, partner, live_auction
):
    await partner.place_bid(live_auction, 50_000)
    await market.suspend_partner(partner)

    withdrawal = read_json(await send_full_withdrawal(operator, partner))

    assert withdrawal["amount"] == 25_000
    assert await get_wallet_total(market, partner) == 5_000


async def test_operator_cannot_withdraw_for_a_verified_partner(operator, partner):
    response = await send_full_withdrawal(operator, partner)

    assert get_error(response) == (409, "conflict")


async def test_two_operators_cannot_withdraw_one_balance(market, operator, partner):
    await market.suspend_partner(partner)
    other_operator = await market.create_operator()

    _, response = await race_for_wallet(
        market,
        partner,
        send_full_withdrawal(operator, partner),
        send_full_withdrawal(other_operator, partner),
    )

    assert get_error(response) == (409, "insufficient_balance")


async def test_repeated_key_returns_the_filed_withdrawal(market, operator, partner):
    await market.suspend_partner(partner)
    first_response = await send_full_withdrawal(operator, partner, idempotencyKey="first-attempt")

    response = await send_full_withdrawal(operator, partner, idempotencyKey="first-attempt")

    assert read_json(response) == read_json(first_response)


async def test_filing_is_audited(market, operator, partner):
    await market.suspend_partner(partner)

    withdrawal = read_json(await send_full_withdrawal(operator, partner))

    assert await list_audit_actions(market, withdrawal["id"]) == ["file_withdrawal"]
