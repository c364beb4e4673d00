"""Sockets connect to a second application, so every event passes through PostgreSQL."""

import logging
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from motoboli.app import create_app
from tests.support.sockets import EventSocket, serve_app


@pytest.fixture
def socket_app(market):
    return create_app(market.settings, market.adapters)


@pytest.fixture
async def open_socket(socket_app, caplog):
    """A function that opens an unauthenticated socket. The server must log no error."""
    async with serve_app(socket_app) as port, AsyncExitStack() as stack:

        async def connect_to_server():
            url = f"ws://127.0.0.1:{port}/realtime"
            connection = connect(url, create_connection=EventSocket, proxy=None, max_queue=None)
            return await stack.enter_async_context(connection)

        yield connect_to_server
    assert [
        record for record in caplog.get_records("call") if record.levelno >= logging.ERROR
    ] == []


@pytest.fixture
def subscribe_client(open_socket):
    """A function that opens a socket with a client's token and waits for the ready event."""

    async def open_authenticated_socket(client):
        socket = await open_socket()
        await socket.send(client.token)
        assert await socket.receive_event() == {"type": "ready"}
        return socket

    return open_authenticated_socket
