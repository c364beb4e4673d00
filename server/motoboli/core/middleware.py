import logging
import time
from http import HTTPStatus
from secrets import token_hex
from urllib.parse import quote

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from motoboli.core.error_handlers import create_error_response
from motoboli.core.errors import ForbiddenError
from motoboli.core.logs import current_request_id

logger = logging.getLogger("motoboli.access")

BODY_LIMIT_SCOPE_KEY = "motoboli.body_limit"
DEFAULT_BODY_LIMIT = (64 * 1024, "This request is larger than 64 KB.")
HEALTH_PATHS = ("/health", "/health/ready")


def set_body_limit(request: Request, maximum_bytes: int, error_message: str) -> None:
    """Replace the default limit for a request whose body has not been read yet."""
    request.scope[BODY_LIMIT_SCOPE_KEY] = (maximum_bytes, error_message)


class BodyLimitMiddleware:
    """Limits request bodies. Starlette's own limiter cannot answer with our error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            maximum_bytes, error_message = scope.get(BODY_LIMIT_SCOPE_KEY, DEFAULT_BODY_LIMIT)
            if byte_count > maximum_bytes:
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, error_message)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, which is on disk and outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control)


class HttpsOnlyMiddleware:
    """Rejects unencrypted requests, except health checks, and sends HSTS."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_hsts(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Strict-Transport-Security"] = "max-age=31536000"
            await send(message)

        if scope.get("scheme") == "ws":
            await WebSocketClose()(scope, receive, send)
        elif scope.get("scheme") == "http" and scope["path"] not in HEALTH_PATHS:
            response = create_error_response(ForbiddenError("MotoBoli needs an HTTPS connection."))
            await response(scope, receive, send)
        else:
            await self.app(scope, receive, send_with_hsts)


class AccessLogMiddleware:
    """Assigns a request id and logs the response. Query strings hold signatures: never log them."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = token_hex(8)
        current_request_id.set(request_id)
        start_seconds = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
                elapsed_ms = (time.perf_counter() - start_seconds) * 1000
                path = quote(scope["path"])
                logger.info("%s %s %d %.0fms", scope["method"], path, message["status"], elapsed_ms)
            await send(message)

        await self.app(scope, receive, send_and_log)
