import errno
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.client import get_error
from tests.support.constraints import add_temporary_constraint
from tests.support.media_files import build_photo, build_video
from tests.support.row_locks import hold_row_lock, list_blocked_process_ids
from tests.support.uploads import list_stored_files, send_file

MEGABYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
FILE_PART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class UnboundedUpload:
    """A chunked multipart body that never ends, and counts the megabytes that are read."""

    megabytes_read = 0

    async def __aiter__(self):
        yield FILE_PART_START
        while True:
            self.megabytes_read += 1
            yield bytes(MEGABYTE)


@pytest.fixture(autouse=True)
async def assert_nothing_is_stored(market):
    yield
    assert list_stored_files(market) == []
    assert await market.execute_sql("SELECT id FROM media") == []


async def send_body(client, vehicle, body, **headers):
    path = f"/vehicles/{vehicle['id']}/media"
    return await client.post(path, content=body, headers=MULTIPART_HEADERS | headers)


@pytest.mark.parametrize(
    ("build_content", "expected_text"),
    [
        (lambda: b"", "not supported"),
        (lambda: b"%PDF-1.7 registration certificate", "not supported"),
        (lambda: build_photo()[:-100], "photo is damaged"),
        (lambda: build_video()[:-500], "video is damaged"),
        (lambda: build_video(duration_seconds=61), "61 seconds long"),
    ],
)
async def test_error_names_the_fault_of_the_file(operator, vehicle, build_content, expected_text):
    response = await send_file(operator, vehicle, build_content())

    assert get_error(response) == (422, "validation_failed")
    assert expected_text in response.json()["details"]["fields"]["file"]


@pytest.mark.parametrize(
    "body",
    [b"", b"not multipart", b"--part--\r\n", FILE_PART_START + build_photo()],
    ids=["empty", "malformed", "no file", "no final boundary"],
)
async def test_invalid_form_is_rejected(operator, vehicle, body):
    response = await send_body(operator, vehicle, body)

    assert get_error(response) == (422, "validation_failed")


async def test_invalid_idempotency_key_is_named(operator, vehicle):
    response = await send_file(operator, vehicle, build_photo(), "k" * 129)

    assert list(response.json()["details"]["fields"]) == ["idempotencyKey"]


async def test_photo_above_25_megabytes_is_too_large(operator, vehicle):
    response = await send_file(operator, vehicle, build_photo() + bytes(25 * MEGABYTE))

    assert get_error(response) == (413, "payload_too_large")


async def test_oversized_content_length_is_rejected_before_the_body_is_read(operator, vehicle):
    body = UnboundedUpload()

    response = await send_body(operator, vehicle, body, **{"Content-Length": str(201 * MEGABYTE)})

    assert (get_error(response), body.megabytes_read) == ((413, "payload_too_large"), 0)


async def test_chunked_body_is_read_only_up_to_the_limit(operator, vehicle):
    body = UnboundedUpload()

    response = await send_body(operator, vehicle, body)

    assert (get_error(response), body.megabytes_read) == ((413, "payload_too_large"), 201)


async def test_caller_is_checked_before_the_body_is_read(anonymous_client, partner, vehicle):
    body = UnboundedUpload()

    responses = [await send_body(client, vehicle, body) for client in (anonymous_client, partner)]

    assert [response.status_code for response in responses] == [401, 403]
    assert body.megabytes_read == 0


async def test_unknown_vehicle_is_not_found_before_the_body_is_read(operator):
    body = UnboundedUpload()

    response = await send_body(operator, {"id": uuid4()}, body)

    assert (get_error(response), body.megabytes_read) == ((404, "not_found"), 0)


async def test_live_vehicle_accepts_no_upload(live_auction, operator):
    response = await send_file(operator, live_auction["vehicle"], build_photo())

    assert get_error(response) == (409, "conflict")


async def test_lost_database_connection_fails_the_upload(market, operator, vehicle):
    async with hold_row_lock(market, "vehicles", vehicle) as queue_request:
        upload = await queue_request(send_file(operator, vehicle, build_photo()))
        [process_id] = await list_blocked_process_ids(market)
        await market.execute_sql("SELECT pg_terminate_backend(:id)", id=process_id)
        response = await upload

    assert get_error(response) == (503, "service_unavailable")


async def test_failed_insert_fails_the_upload(market, operator, vehicle):
    async with add_temporary_constraint(market, "media", "CHECK (false)"):
        with pytest.raises(IntegrityError):
            await send_file(operator, vehicle, build_photo())


async def test_disk_that_fills_after_one_file_fails_the_upload(
    market, operator, vehicle, monkeypatch
):
    storage = market.context.media_storage
    save_file = storage.save_file

    def save_first_file_only(source_path):
        if list_stored_files(market):
            raise OSError(errno.ENOSPC, "No space left on device")
        save_file(source_path)

    monkeypatch.setattr(storage, "save_file", save_first_file_only)

    with pytest.raises(OSError, match="No space left"):
        await send_file(operator, vehicle, build_photo())
