import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import ClientConnection

RECEIVE_TIMEOUT_SECONDS = 30
UNAUTHENTICATED_CLOSE_CODE = 4401


class EventSocket(ClientConnection):
    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_events_until(self, **expected_fields):
        """Return the events up to and including the first one that has expected_fields."""
        events = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not events or not expected_fields.items() <= events[-1].items():
                events.append(await self.receive_event())
        return events

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.close_code


@asynccontextmanager
async def serve_app(app):
    """Serve app, with its lifespan, on the running event loop. Yield its loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws_per_message_deflate=False))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await task
