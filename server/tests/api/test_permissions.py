import asyncio
import re
from uuid import UUID

import pytest
from fastapi.routing import iter_route_contexts

from tests.api.permission_table import (
    AUDIENCES_BY_ROUTE,
    ERRORS_BY_AUDIENCE,
    ROUTES_BY_AUDIENCE,
    SOCKET_CALLERS,
    SOCKET_ROUTE,
)
from tests.support.client import get_error


@pytest.fixture
async def clients_by_caller(market, anonymous_client, partner, operator):
    suspended_partner = await market.create_partner()
    await market.suspend_partner(suspended_partner)
    return {
        "anonymous": anonymous_client,
        "pending": await market.register_partner(),
        "rejected": await market.create_rejected_partner(),
        "suspended": suspended_partner,
        "verified": partner,
        "operator": operator,
    }


async def collect_access_errors(clients_by_caller, route):
    """Call route as each caller, with no body and unknown ids; keep the 401 and 403 errors."""
    method, path_template = route.split()
    path = re.sub(r"\{\w+\}", str(UUID(int=1)), path_template)
    errors = {}
    for caller, client in clients_by_caller.items():
        response = await client.request(method, path)
        if response.status_code in (401, 403):
            errors[caller] = get_error(response)
    return errors


async def is_socket_admitted(app, token):
    """Drive the ASGI application directly: an admitted socket gets a frame instead of a close."""
    incoming, outgoing = asyncio.Queue(), asyncio.Queue()
    incoming.put_nowait({"type": "websocket.connect"})
    incoming.put_nowait({"type": "websocket.receive", "text": token or ""})
    scope = {"type": "websocket", "path": "/realtime", "headers": [], "query_string": b""}
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(app(scope, incoming.get, outgoing.put))
        _accept_message, first_message = await outgoing.get(), await outgoing.get()
        incoming.put_nowait({"type": "websocket.disconnect", "code": 1000})
    return first_message["type"] == "websocket.send"


def test_table_lists_exactly_the_routes_of_the_application(shared_market):
    routes = {
        f"{method} {route.original_route.path}"
        for route in iter_route_contexts(shared_market.app.routes)
        for method in route.methods or ["WEBSOCKET"]
        if method != "HEAD"
    }

    assert routes == {*AUDIENCES_BY_ROUTE, SOCKET_ROUTE}


@pytest.mark.parametrize("audience", ROUTES_BY_AUDIENCE)
async def test_routes_admit_only_their_audience(clients_by_caller, audience):
    routes = ROUTES_BY_AUDIENCE[audience]

    errors = {route: await collect_access_errors(clients_by_caller, route) for route in routes}

    assert errors == dict.fromkeys(routes, ERRORS_BY_AUDIENCE[audience])


async def test_socket_admits_only_verified_accounts(market, clients_by_caller):
    admitted_callers = {
        caller
        for caller, client in clients_by_caller.items()
        if await is_socket_admitted(market.app, client.token)
    }

    assert admitted_callers == SOCKET_CALLERS
