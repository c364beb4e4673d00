import pytest

from tests.support.withdrawals import (
    request_withdrawal,
    send_withdrawal_completion,
    send_withdrawal_decline,
)


@pytest.fixture
async def completed_withdrawal(operator, withdrawal):
    await send_withdrawal_completion(operator, withdrawal)
    return withdrawal


async def test_first_payment_to_an_account_is_marked(withdrawal):
    assert withdrawal["isFirstPayment"]


async def test_second_payment_to_an_account_is_not_marked(partner, completed_withdrawal):
    withdrawal = await request_withdrawal(partner)

    assert not withdrawal["isFirstPayment"]


async def test_declined_withdrawal_does_not_count_as_a_payment(operator, partner, withdrawal):
    await send_withdrawal_decline(operator, withdrawal)

    next_withdrawal = await request_withdrawal(partner)

    assert next_withdrawal["isFirstPayment"]


@pytest.mark.parametrize("change", [{"accountNumber": "999999999999"}, {"ifsc": "DEMO0009999"}])
async def test_payment_to_another_account_is_marked(partner, completed_withdrawal, change):
    withdrawal = await request_withdrawal(partner, **change)

    assert withdrawal["isFirstPayment"]


async def test_payment_to_another_partners_account_is_marked(first_bidder, completed_withdrawal):
    withdrawal = await request_withdrawal(first_bidder)

    assert withdrawal["isFirstPayment"]


async def test_saved_account_is_the_last_one_paid(partner, completed_withdrawal):
    await request_withdrawal(partner, accountNumber="999999999999")

    result = await partner.get_json("/withdrawals/saved-account")

    assert result["account"]["accountNumber"] == completed_withdrawal["accountNumber"]


async def test_saved_account_is_private(first_bidder, completed_withdrawal):
    assert await first_bidder.get_json("/withdrawals/saved-account") == {"account": None}
