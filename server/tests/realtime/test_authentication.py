import pytest
from sqlalchemy import text

from dev.processes import wait_until
from motoboli.realtime import router
from tests.support.row_locks import list_blocked_process_ids
from tests.support.sockets import UNAUTHENTICATED_CLOSE_CODE


@pytest.mark.parametrize("first_frame", ["", "not a token", "टोकन", b"binary"])
async def test_invalid_token_closes_the_socket(open_socket, first_frame):
    socket = await open_socket()

    await socket.send(first_frame)

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE


async def test_socket_without_a_token_is_closed_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE


async def test_pending_partner_cannot_subscribe(market, open_socket):
    pending_partner = await market.register_partner()
    socket = await open_socket()

    await socket.send(pending_partner.token)

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE


async def test_suspension_closes_the_socket(market, subscribe_client, partner):
    socket = await subscribe_client(partner)

    await market.suspend_partner(partner)

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE


async def test_sign_out_closes_only_the_socket_of_that_session(market, subscribe_client, partner):
    socket = await subscribe_client(partner)
    other_socket = await subscribe_client(await market.sign_in(partner.email))

    await partner.post_json("/auth/sign-out")
    await market.create_auction()

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE
    assert (await other_socket.receive_event())["change"] == "opened"


async def test_expired_session_is_closed_at_its_next_event(market, subscribe_client, partner):
    socket = await subscribe_client(partner)
    market.advance_clock(days=30)
    market.operator = await market.create_operator()

    await market.create_auction()

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE


async def test_disconnect_during_authentication_keeps_the_pooled_connection(
    market, open_socket, subscribe_client, partner
):
    async with market.context.database.begin_transaction() as session:
        await session.execute(text("LOCK TABLE auth_sessions"))
        socket = await open_socket()
        await socket.send(partner.token)
        [process_id] = await wait_until(lambda: list_blocked_process_ids(market))

        await socket.close()
    await subscribe_client(partner)

    assert (process_id,) in await market.execute_sql("SELECT pid FROM pg_stat_activity")
