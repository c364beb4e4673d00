from motoboli.verification.service import suspend_operator
from tests.support.client import get_error
from tests.support.deletion import is_erased
from tests.support.row_locks import hold_row_lock


async def test_only_operator_cannot_request_deletion(operator):
    response = await operator.post("/deletion-requests")

    assert get_error(response) == (409, "conflict")
    assert response.json()["message"].startswith("You are the only operator.")


async def test_operator_is_erased_when_another_remains(market, operator):
    await market.create_operator()
    await operator.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert await is_erased(market, operator)


async def test_removed_operator_does_not_count_as_remaining(market, operator):
    other_operator = await market.create_operator()
    async with market.context.database.begin_transaction() as session:
        await suspend_operator(session, other_operator.email)

    response = await operator.post("/deletion-requests")

    assert get_error(response) == (409, "conflict")


async def test_concurrent_requests_leave_one_operator(market, operator):
    operators = [operator, await market.create_operator()]

    async with hold_row_lock(market, "partners", operator.profile) as queue_request:
        requests = [await queue_request(client.post("/deletion-requests")) for client in operators]

    assert [get_error(await request) for request in requests] == [(201, None), (409, "conflict")]
