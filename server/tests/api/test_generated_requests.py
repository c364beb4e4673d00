"""Requests generated from openapi.json. Set GENERATED_REQUEST_COUNT for a longer run."""

import asyncio
import os
from datetime import timedelta

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from tests.api.permission_table import AUDIENCES_BY_ROUTE, ERRORS_BY_AUDIENCE
from tests.support.auctions import create_scheduled_auction
from tests.support.market import BASE_URL
from tests.support.media_files import build_photo
from tests.support.payloads import build_auction_terms, build_vehicle
from tests.support.sales import win_auction
from tests.support.top_ups import start_top_up
from tests.support.uploads import upload_file
from tests.support.withdrawals import request_withdrawal

# Per operation, caller and generation mode.
REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def operations():
    """Every operation, with sign-out last, because it revokes the caller's token."""
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    all_operations = [result.ok() for result in schema.get_all_operations()]
    return sorted(all_operations, key=lambda operation: operation.path == "/auth/sign-out")


@pytest.fixture
async def ids_by_parameter(market, operator, first_bidder, second_bidder):
    """The ids of stored rows in several states, so that requests get past the 404."""
    sold_auction = await win_auction(market, first_bidder)
    live_auction = await market.create_auction(basePrice=1_000)
    await second_bidder.set_proxy_bid(live_auction, 5_000)
    scheduled_auction = await create_scheduled_auction(market)
    vehicle = await market.create_vehicle()
    suspended_partner = await market.create_partner(balance=5_000)
    await market.suspend_partner(suspended_partner)
    partners = [await market.register_partner(), suspended_partner, second_bidder]
    resources_by_parameter = {
        "auction_id": [live_auction, sold_auction, scheduled_auction],
        "vehicle_id": [vehicle, live_auction["vehicle"]],
        "media_id": [await upload_file(operator, vehicle, build_photo())],
        "partner_id": [partner.profile for partner in partners],
        "top_up_id": [await start_top_up(first_bidder, 5_000)],
        "withdrawal_id": [await request_withdrawal(first_bidder)],
        "notification_id": await first_bidder.list_items("/notifications"),
    }
    return {
        parameter: [resource["id"] for resource in resources]
        for parameter, resources in resources_by_parameter.items()
    }


@pytest.fixture
def valid_fields(market, ids_by_parameter):
    """Values for the body fields whose rules the schema cannot express."""
    terms = build_auction_terms(market.clock.now() + timedelta(hours=2))
    year = build_vehicle()["year"]
    return terms | {"vehicleId": ids_by_parameter["vehicle_id"][0], "year": year}


@st.composite
def generate_case(draw, operation, mode, ids_by_parameter, valid_fields):
    path_parameters = {
        parameter.name: draw(st.sampled_from(ids_by_parameter[parameter.name]))
        for parameter in operation.path_parameters
    }
    case = draw(operation.as_strategy(mode, path_parameters=path_parameters))
    if isinstance(case.body, dict) and draw(st.booleans()):
        case.body = {name: valid_fields.get(name, value) for name, value in case.body.items()}
    return case


def check_cases(case_strategy, client, event_loop):
    """Hypothesis is synchronous: run this in a thread, and send the requests on event_loop."""

    @given(case_strategy)
    @settings(
        max_examples=REQUEST_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        arguments = case.as_transport_kwargs(BASE_URL, {"Authorization": f"Bearer {client.token}"})
        request = requests.Request(**arguments).prepare()
        coroutine = client.request(
            request.method, request.url, content=request.body, headers=request.headers
        )
        response = asyncio.run_coroutine_threadsafe(coroutine, event_loop).result()
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
@pytest.mark.parametrize("caller", ["verified", "operator"])
async def test_generated_requests_get_declared_responses(
    operations, ids_by_parameter, valid_fields, first_bidder, operator, caller, mode
):
    client = operator if caller == "operator" else first_bidder

    for operation in operations:
        is_admitted = caller not in ERRORS_BY_AUDIENCE[AUDIENCES_BY_ROUTE[operation.label]]
        has_input = operation.body or operation.query
        if is_admitted and (mode.is_positive or has_input):
            case_strategy = generate_case(operation, mode, ids_by_parameter, valid_fields)
            await asyncio.to_thread(check_cases, case_strategy, client, asyncio.get_running_loop())
