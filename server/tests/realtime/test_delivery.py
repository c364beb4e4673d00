import json
from uuid import uuid4

import pytest

from motoboli.realtime import listener
from motoboli.realtime.hub import MAXIMUM_QUEUE_LENGTH, Command, EventHub
from tests.support.sockets import UNAUTHENTICATED_CLOSE_CODE

TERMINATE_LISTENER = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'
"""
# 30 MB in all: more than a socket's queue and the operating system's buffers hold together.
LARGE_EVENT = {"type": "heartbeat", "padding": "x" * 10_000}
LARGE_EVENT_COUNT = 3 * MAXIMUM_QUEUE_LENGTH


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(listener, "HEARTBEAT_INTERVAL_SECONDS", 0.01)


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_idle_socket_receives_heartbeats(subscribe_client, partner):
    socket = await subscribe_client(partner)

    assert await socket.receive_event() == {"type": "heartbeat"}


async def test_listener_reconnects_and_requests_a_resync(market, subscribe_client, partner):
    socket = await subscribe_client(partner)

    await market.execute_sql(TERMINATE_LISTENER)
    first_event = await socket.receive_event()
    await market.create_auction()

    assert first_event == {"type": "resync"}
    assert (await socket.receive_event())["change"] == "opened"


async def test_suspension_missed_by_the_listener_closes_the_socket(
    market, subscribe_client, partner
):
    socket = await subscribe_client(partner)
    await market.execute_sql(TERMINATE_LISTENER)

    await market.suspend_partner(partner)

    assert await socket.wait_for_close_code() == UNAUTHENTICATED_CLOSE_CODE


async def test_dropped_connection_does_not_affect_other_sockets(market, subscribe_client, partner):
    dropped_socket = await subscribe_client(partner)
    socket = await subscribe_client(partner)

    dropped_socket.transport.abort()
    await market.create_auction()

    assert (await socket.receive_event())["change"] == "opened"


async def test_stalled_client_delays_nobody_and_then_gets_a_resync(
    socket_app, subscribe_client, partner, operator
):
    stalled_socket = await subscribe_client(partner)
    reading_socket = await subscribe_client(operator)
    stalled_socket.transport.pause_reading()

    for _ in range(LARGE_EVENT_COUNT):
        socket_app.state.context.event_hub.send_to_all(json.dumps(LARGE_EVENT))
        assert await reading_socket.receive_event() == LARGE_EVENT
    stalled_socket.transport.resume_reading()

    delayed_events = await stalled_socket.receive_events_until(type="resync")
    assert len(delayed_events) < LARGE_EVENT_COUNT - MAXIMUM_QUEUE_LENGTH


def test_full_queue_is_replaced_by_one_resync():
    hub = EventHub()

    with hub.subscribe_partner(uuid4()) as queue:
        for _ in range(MAXIMUM_QUEUE_LENGTH):
            hub.send_to_all("old event")
        hub.send_to_all("new event")

    assert [queue.get_nowait() for _ in range(queue.qsize())] == [Command.RESYNC, "new event"]


def test_ended_subscription_receives_nothing():
    hub = EventHub()
    with hub.subscribe_partner(uuid4()) as queue:
        pass

    hub.send_to_all("event")

    assert queue.empty()
