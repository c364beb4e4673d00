import asyncio
from contextlib import suppress
from datetime import datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from motoboli.auth.dependencies import load_auth_session, require_verified_account
from motoboli.auth.models import AuthSession
from motoboli.context import AppContext
from motoboli.core.errors import (
    ApiError,
    DatabaseUnavailableError,
    MethodNotAllowedError,
    UnauthenticatedError,
)
from motoboli.dependencies import Context
from motoboli.realtime.hub import Command, EventQueue
from motoboli.realtime.schemas import ConnectionEvent, RealtimeEvent

AUTHENTICATION_TIMEOUT_SECONDS = 5
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter(tags=["realtime"])


@router.get("/realtime")
async def describe_realtime_events() -> RealtimeEvent:
    """A WebSocket, which OpenAPI cannot declare: a plain GET is refused.

    Send the token as the first text frame. Each frame from the server has the schema of the
    200 response. Close code 4401 means that the token is missing, invalid or revoked.
    """
    raise MethodNotAllowedError("Connect to this address with a WebSocket.")


@router.websocket("/realtime")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            token = await _receive_text(websocket)
        await _run_subscription(websocket, context, token)
    except* WebSocketDisconnect:
        pass
    except* DatabaseUnavailableError:
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except* (ApiError, TimeoutError):
        await _close_socket(websocket, UNAUTHENTICATED_CLOSE_CODE)


async def _run_subscription(websocket: WebSocket, context: AppContext, token: str) -> None:
    """Authenticate before the task group starts: cancelling a query discards its connection."""
    auth_session = await _authenticate_socket(context, token)
    with context.event_hub.subscribe_partner(auth_session.partner_id) as queue:
        # A revocation between the check above and the subscription reached no queue.
        await _authenticate_socket(context, token)
        await websocket.send_text(ConnectionEvent(type="ready").model_dump_json())
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_wait_for_disconnect(websocket))
            tasks.create_task(
                _forward_events(websocket, context, queue, token, auth_session.expires_at)
            )


async def _forward_events(
    websocket: WebSocket, context: AppContext, queue: EventQueue, token: str, expires_at: datetime
) -> None:
    while True:
        item = await queue.get()
        if context.clock.now() >= expires_at:
            raise UnauthenticatedError
        if isinstance(item, str):
            await websocket.send_text(item)
            continue
        # RESYNC authenticates too, because the lost events may include an access change.
        await _authenticate_socket(context, token)
        if item == Command.RESYNC:
            await websocket.send_text(ConnectionEvent(type="resync").model_dump_json())


async def _authenticate_socket(context: AppContext, token: str) -> AuthSession:
    auth_session = await load_auth_session(context, token)
    await require_verified_account(auth_session)
    return auth_session


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)
