import asyncio

import pytest

from tests.support.client import get_error
from tests.support.row_locks import race_for_wallet
from tests.support.wallets import get_wallet_total
from tests.support.withdrawals import request_withdrawal, send_withdrawal, send_withdrawal_decline


async def test_request_leaves_the_balance_at_once(partner):
    await request_withdrawal(partner, amount=10_000)

    wallet = await partner.get_wallet()
    transaction = wallet["transactions"][0]
    assert (wallet["total"], wallet["available"]) == (20_000, 20_000)
    assert (transaction["type"], transaction["status"]) == ("withdrawal", "pending")


async def test_whole_balance_can_be_withdrawn(market, partner):
    await request_withdrawal(partner, amount=30_000)

    assert await get_wallet_total(market, partner) == 0


async def test_held_deposit_cannot_be_withdrawn(partner, live_auction):
    await partner.place_bid(live_auction, 50_000)

    response = await send_withdrawal(partner, amount=25_001)

    assert get_error(response) == (409, "insufficient_balance")
    assert response.json()["details"]["fields"] == {"amount": "You can withdraw up to ₹25,000"}


async def test_withdrawal_needs_a_confirmed_address(market):
    partner = await market.create_unconfirmed_partner()
    await market.fund_wallet(partner, 10_000)

    response = await send_withdrawal(partner)

    assert get_error(response) == (409, "email_unconfirmed")


async def test_typed_bank_details_are_normalized(partner):
    withdrawal = await request_withdrawal(
        partner, accountNumber="0012 3456 7890", ifsc=" demo0001234"
    )

    assert (withdrawal["accountNumber"], withdrawal["ifsc"]) == ("001234567890", "DEMO0001234")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("amount", 0),
        ("amount", -1),
        ("amount", 100.5),
        ("accountHolder", " "),
        ("accountNumber", "12345678"),
        ("ifsc", "DEMOO001234"),
    ],
)
async def test_error_names_the_invalid_field(partner, field_name, value):
    response = await send_withdrawal(partner, **{field_name: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["details"]["fields"]) == [field_name]


async def test_concurrent_requests_with_one_key_debit_once(market, partner):
    requests = (request_withdrawal(partner, idempotencyKey="first-attempt") for _ in range(5))

    withdrawals = await asyncio.gather(*requests)

    assert withdrawals == [withdrawals[0]] * 5
    assert await get_wallet_total(market, partner) == 20_000


async def test_repeated_key_does_not_refile_a_declined_withdrawal(market, operator, partner):
    withdrawal = await request_withdrawal(partner, idempotencyKey="first-attempt")
    await send_withdrawal_decline(operator, withdrawal)

    repeated_withdrawal = await request_withdrawal(partner, idempotencyKey="first-attempt")

    assert repeated_withdrawal == withdrawal | {"status": "failed"}
    assert await get_wallet_total(market, partner) == 30_000


@pytest.mark.parametrize("change", [{"amount": 5_000}, {"accountNumber": "999999999999"}])
async def test_repeated_key_with_other_details_is_a_conflict(partner, change):
    await request_withdrawal(partner, idempotencyKey="first-attempt")

    response = await send_withdrawal(partner, idempotencyKey="first-attempt", **change)

    assert get_error(response) == (409, "idempotency_conflict")


async def test_two_withdrawals_cannot_share_one_balance(market, partner):
    _, response = await race_for_wallet(
        market,
        partner,
        send_withdrawal(partner, amount=20_000),
        send_withdrawal(partner, amount=20_000),
    )

    assert get_error(response) == (409, "insufficient_balance")
    assert await get_wallet_total(market, partner) == 10_000


async def test_bid_racing_an_earlier_withdrawal_holds_nothing(market, partner, live_auction):
    _, response = await race_for_wallet(
        market,
        partner,
        request_withdrawal(partner, amount=30_000),
        partner.send_bid(live_auction, 50_000),
    )

    assert get_error(response) == (409, "insufficient_balance")


async def test_withdrawal_racing_an_earlier_bid_leaves_the_deposit(market, partner, live_auction):
    _, response = await race_for_wallet(
        market,
        partner,
        partner.place_bid(live_auction, 50_000),
        send_withdrawal(partner, amount=30_000),
    )

    assert get_error(response) == (409, "insufficient_balance")
