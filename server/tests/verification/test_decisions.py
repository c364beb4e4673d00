import asyncio
from uuid import UUID, uuid4

import pytest

from tests.support.client import get_error, read_json
from tests.support.sign_in import receive_code, submit_code

REASON = "The licence has expired"
ACTIONS = ("verify", "reject", "suspend", "reinstate")
ACTIONS_BY_RESULTING_STATUS = {
    "pending": [],
    "verified": ["verify"],
    "rejected": ["reject"],
    "suspended": ["verify", "suspend"],
}
TRANSITIONS = {
    ("pending", "verify"): "verified",
    ("pending", "reject"): "rejected",
    ("verified", "suspend"): "suspended",
    ("suspended", "reinstate"): "verified",
}
INVALID_TRANSITIONS = [
    (status, action)
    for status in ACTIONS_BY_RESULTING_STATUS
    for action in ACTIONS
    if (status, action) not in TRANSITIONS
]


async def send_decision(operator, partner_id, action, reason=REASON):
    return await operator.post(f"/partners/{partner_id}/{action}", json={"reason": reason})


async def create_partner_with_status(market, status):
    partner = await market.register_partner()
    for action in ACTIONS_BY_RESULTING_STATUS[status]:
        read_json(await send_decision(market.operator, partner.id, action))
    return partner


@pytest.mark.parametrize(("status", "action"), list(TRANSITIONS))
async def test_decision_changes_the_status(market, operator, status, action):
    partner = await create_partner_with_status(market, status)

    response = await send_decision(operator, partner.id, action)

    assert response.json()["status"] == TRANSITIONS[status, action]


@pytest.mark.parametrize(("status", "action"), list(TRANSITIONS))
async def test_decision_writes_an_audit_row(market, operator, status, action):
    partner = await create_partner_with_status(market, status)
    market.advance_clock(minutes=1)

    await send_decision(operator, partner.id, action)

    rows = await market.execute_sql(
        "SELECT operator_id, action, subject_id FROM audit_events WHERE created_at = :now",
        now=market.clock.now(),
    )
    assert rows == [(UUID(operator.id), f"{action}_partner", UUID(partner.id))]


@pytest.mark.parametrize(("status", "action"), INVALID_TRANSITIONS)
async def test_decision_from_another_status_is_a_conflict(market, operator, status, action):
    partner = await create_partner_with_status(market, status)

    response = await send_decision(operator, partner.id, action)

    assert get_error(response) == (409, "conflict")


async def test_only_one_of_two_concurrent_decisions_takes_effect(market, operator):
    second_operator = await market.create_operator()
    partner = await market.register_partner()

    responses = await asyncio.gather(
        send_decision(operator, partner.id, "verify"),
        send_decision(second_operator, partner.id, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await market.execute_sql("SELECT id FROM audit_events")) == 1
    assert len(await market.execute_sql("SELECT id FROM outbox_entries")) == 1


@pytest.mark.parametrize("action", ACTIONS)
async def test_unknown_partner_is_not_found(operator, action):
    response = await send_decision(operator, uuid4(), action)

    assert get_error(response) == (404, "not_found")


async def test_operator_cannot_suspend_another_operator(market, operator):
    second_operator = await market.create_operator()

    response = await send_decision(operator, second_operator.id, "suspend")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("status", "action"), [("pending", "reject"), ("verified", "suspend")])
async def test_blank_reason_is_a_field_error(market, operator, status, action):
    partner = await create_partner_with_status(market, status)

    response = await send_decision(operator, partner.id, action, reason="  ")

    assert response.json()["details"]["fields"] == {"reason": "Enter 1 to 300 characters"}


async def test_verified_partner_sees_auctions_with_the_registration_token(market):
    partner = await create_partner_with_status(market, "verified")

    assert (await partner.get("/auctions")).status_code == 200


async def test_rejected_partner_sees_the_reason(market):
    partner = await create_partner_with_status(market, "rejected")

    assert (await partner.get_json("/me"))["rejectionReason"] == REASON


async def test_suspended_partner_is_told_the_reason_on_the_next_call(market, partner):
    await market.suspend_partner(partner, REASON)

    response = await partner.get("/wallet")

    assert get_error(response) == (401, "account_suspended")
    assert response.json()["message"] == f"Your account is suspended. Reason: {REASON}"


async def test_suspended_partner_cannot_sign_in(market, partner):
    await market.suspend_partner(partner)
    code = await receive_code(market, partner.email)

    response = await submit_code(market, partner.email, code)

    assert get_error(response) == (401, "account_suspended")


async def test_reinstated_partner_signs_in_with_no_suspension_reason(market, operator, partner):
    await market.suspend_partner(partner)
    await send_decision(operator, partner.id, "reinstate")

    client = await market.sign_in(partner.email)

    assert client.profile["suspensionReason"] is None
