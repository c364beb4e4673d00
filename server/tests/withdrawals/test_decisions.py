from uuid import uuid4

import pytest

from tests.support.audit import list_audit_actions
from tests.support.client import get_error
from tests.support.notifications import list_notifications
from tests.support.payloads import UTR
from tests.support.row_locks import race_for_wallet
from tests.support.wallets import get_wallet_total
from tests.support.withdrawals import (
    request_withdrawal,
    send_withdrawal_completion,
    send_withdrawal_decline,
)

DECISIONS = [send_withdrawal_completion, send_withdrawal_decline]


async def test_queue_item_has_the_account_and_the_partners_phone(operator, partner, withdrawal):
    [item] = await operator.list_items("/withdrawals")

    assert item["accountNumber"] == withdrawal["accountNumber"]
    assert item["partner"]["phone"] == partner.profile["phone"]


async def test_completion_records_the_utr_without_a_second_debit(operator, partner, withdrawal):
    await send_withdrawal_completion(operator, withdrawal)

    wallet = await partner.get_wallet()
    transaction = wallet["transactions"][0]
    assert wallet["total"] == 20_000
    assert (transaction["status"], transaction["bankReference"]) == ("success", UTR)


async def test_completion_notifies_the_partner(operator, partner, withdrawal):
    await send_withdrawal_completion(operator, withdrawal)

    [notification] = await list_notifications(partner, kind="withdrawal_completed")
    assert notification["title"] == "₹10,000 sent to your bank"
    assert notification["message"] == f"Paid to the account ending in 9012, UTR {UTR}."


async def test_one_utr_cannot_complete_two_withdrawals(operator, partner, withdrawal):
    await send_withdrawal_completion(operator, withdrawal)

    response = await send_withdrawal_completion(operator, await request_withdrawal(partner))

    assert get_error(response) == (409, "utr_used")
    assert len(await operator.list_items("/withdrawals")) == 1


async def test_decline_returns_the_amount(operator, partner, withdrawal):
    await send_withdrawal_decline(operator, withdrawal)

    wallet = await partner.get_wallet()
    assert wallet["available"] == 30_000
    assert wallet["transactions"][0]["status"] == "failed"


async def test_decline_tells_the_partner_the_reason(operator, partner, withdrawal):
    await send_withdrawal_decline(operator, withdrawal, "Wrong IFSC")

    [notification] = await list_notifications(partner, kind="withdrawal_declined")
    assert notification["message"] == "The amount is back in your wallet. Reason: Wrong IFSC"


@pytest.mark.parametrize("send_second_decision", DECISIONS)
@pytest.mark.parametrize(
    ("send_first_decision", "expected_total"),
    [(send_withdrawal_completion, 20_000), (send_withdrawal_decline, 30_000)],
)
async def test_second_of_two_decisions_is_a_conflict(
    market, partner, withdrawal, send_first_decision, send_second_decision, expected_total
):
    other_operator = await market.create_operator()

    _, response = await race_for_wallet(
        market,
        partner,
        send_first_decision(market.operator, withdrawal),
        send_second_decision(other_operator, withdrawal),
    )

    assert get_error(response) == (409, "conflict")
    assert await get_wallet_total(market, partner) == expected_total


@pytest.mark.parametrize(
    ("send_decision", "expected_action"),
    [
        (send_withdrawal_completion, "complete_withdrawal"),
        (send_withdrawal_decline, "decline_withdrawal"),
    ],
)
async def test_decision_is_audited(market, operator, withdrawal, send_decision, expected_action):
    await send_decision(operator, withdrawal)

    assert await list_audit_actions(market, withdrawal["id"]) == [expected_action]


@pytest.mark.parametrize("send_decision", DECISIONS)
async def test_unknown_withdrawal_is_not_found(operator, send_decision):
    response = await send_decision(operator, {"id": uuid4()})

    assert get_error(response) == (404, "not_found")
