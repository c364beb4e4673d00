import json
from base64 import urlsafe_b64encode
from uuid import UUID

import pytest

from tests.support.client import get_error
from tests.support.payloads import build_registration, build_vehicle

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_LIMIT_BYTES = 64 * 1024
CODE_REQUEST = b'{"email": "asha@example.com"}'
UNSTORABLE_TEXTS = [pytest.param("ab\x00cd", id="nul"), pytest.param("ab\ud800cd", id="surrogate")]


def encode_cursor(values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


async def stream_chunks(chunks):
    for chunk in chunks:
        yield chunk


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(BODY_LIMIT_BYTES, 204), (BODY_LIMIT_BYTES + 1, 413)]
)
async def test_body_is_limited_to_64_kb(anonymous_client, is_chunked, byte_count, expected_status):
    body = CODE_REQUEST.ljust(byte_count)
    content = stream_chunks([body[:10], body[10:]]) if is_chunked else body

    response = await anonymous_client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/code", "/payments/callback"])
async def test_chunked_body_is_not_read_beyond_the_limit(anonymous_client, path):
    chunks = iter([b" " * 1024] * 100)

    response = await anonymous_client.post(path, content=stream_chunks(chunks))

    assert get_error(response) == (413, "payload_too_large")
    assert len(list(chunks)) == 35


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"null",
        b"[]",
        b'"text"',
        b'{"email": ',
        b'{"email": "\xff"}',
        pytest.param(b"[" * 30_000, id="deep-nesting"),
        pytest.param(b'{"email": ' + b"9" * 10_000 + b"}", id="huge-integer"),
    ],
)
async def test_unreadable_body_is_a_validation_error(anonymous_client, body):
    response = await anonymous_client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["details"]["fields"] == {"body": "We could not read this request."}


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS)
@pytest.mark.parametrize("field", ["fullName", "email", "phone", "licenceNo"])
async def test_unstorable_registration_text_is_a_field_error(anonymous_client, field, text):
    body = json.dumps(build_registration(**{field: text}))

    response = await anonymous_client.post("/partners", content=body, headers=JSON_HEADERS)

    assert response.json()["details"]["fields"].keys() == {field}


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS)
@pytest.mark.parametrize("field", ["make", "variant", "fuelType", "idempotencyKey"])
async def test_unstorable_vehicle_text_is_a_field_error(operator, field, text):
    body = json.dumps(build_vehicle(**{field: text}))

    response = await operator.post("/vehicles", content=body, headers=JSON_HEADERS)

    assert response.json()["details"]["fields"].keys() == {field}


@pytest.mark.parametrize("path", ["/auctions", "/listings", "/partners", "/bank-transfers"])
async def test_nul_in_a_search_is_a_field_error(operator, path):
    response = await operator.get(path, params={"search": "ab\x00cd"})

    assert response.json()["details"]["fields"].keys() == {"search"}


@pytest.mark.parametrize("field", ["year", "registrationYear", "kilometres", "owners"])
async def test_huge_integer_in_a_body_is_a_field_error(operator, field):
    response = await operator.post("/vehicles", json=build_vehicle(**{field: 2**64}))

    assert response.json()["details"]["fields"].keys() == {field}


@pytest.mark.parametrize(
    "parameter", ["limit", "minYear", "maxYear", "maxKilometres", "minPrice", "maxPrice"]
)
async def test_huge_integer_in_a_query_is_a_field_error(operator, parameter):
    response = await operator.get("/auctions", params={parameter: 2**64})

    assert response.json()["details"]["fields"].keys() == {parameter}


@pytest.mark.parametrize(
    "cursor",
    [
        "not a cursor",
        "कर्सर",
        "\x00",
        encode_cursor({}),
        encode_cursor(["2027-03-10T06:30:00Z"]),
        encode_cursor(["2027-03-10T06:30:00Z", "not an id"]),
        encode_cursor(["2027-03-10T06:30:00", str(UUID(int=1))]),
        encode_cursor(["0001-01-01T00:00:00+05:30", str(UUID(int=1))]),
        encode_cursor([10**30, 10**30]),
    ],
)
async def test_invalid_cursor_is_a_field_error(operator, cursor):
    response = await operator.get("/partners", params={"cursor": cursor})

    assert response.json()["details"]["fields"].keys() == {"cursor"}


@pytest.mark.parametrize("path", ["/auctions/1042", "/sales/unknown", "/top-ups/%00"])
async def test_malformed_id_in_a_path_is_not_found(partner, path):
    response = await partner.get(path)

    assert get_error(response) == (404, "not_found")
