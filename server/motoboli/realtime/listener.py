"""Forwards PostgreSQL's notifications to the hub, over one connection per worker process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from motoboli.core.database import CONNECT_TIMEOUT_SECONDS, CONNECTION_ERRORS, open_connection
from motoboli.core.errors import DatabaseUnavailableError
from motoboli.core.tasks import cancel_tasks
from motoboli.realtime.hub import Command, EventHub
from motoboli.realtime.schemas import ConnectionEvent
from motoboli.realtime.service import Channel

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 25


class EventListener:
    def __init__(self, database_url: str, hub: EventHub) -> None:
        self._database_url = database_url
        self._hub = hub
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        await self._first_attempt_finished.wait()
        try:
            yield
        finally:
            await cancel_tasks([task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (DatabaseUnavailableError, *CONNECTION_ERRORS):
                logger.warning("The event listener cannot reach the database; retrying")
            except Exception:
                logger.exception("The event listener failed; retrying")
            self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        disconnected = asyncio.Event()
        connection = await open_connection(self._database_url)
        connection.add_termination_listener(lambda _connection: disconnected.set())
        try:
            for channel in Channel:
                await connection.add_listener(channel, self._dispatch_payload)
            self._first_attempt_finished.set()
            # Events committed while no connection was listening are lost.
            self._hub.send_to_all(Command.RESYNC)
            while not await _wait_for_event(disconnected, HEARTBEAT_INTERVAL_SECONDS):
                # Only a query detects a connection that was dropped without a FIN or RST.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
                self._hub.send_to_all(ConnectionEvent(type="heartbeat").model_dump_json())
        finally:
            connection.terminate()

    def _dispatch_payload(
        self, _connection: object, _process_id: int, channel: str, payload: object
    ) -> None:
        match channel:
            case Channel.PUBLIC_EVENTS:
                self._hub.send_to_all(str(payload))
            case Channel.PARTNER_EVENTS:
                partner_id, event = str(payload).split(" ", 1)
                self._hub.send_to_partner(UUID(partner_id), event)
            case Channel.ACCESS_CHANGES:
                self._hub.send_to_partner(UUID(str(payload)), Command.AUTHENTICATE)


async def _wait_for_event(event: asyncio.Event, timeout_seconds: float) -> bool:
    with suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await event.wait()
    return event.is_set()
