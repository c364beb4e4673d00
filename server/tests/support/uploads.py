from tests.support.client import read_json


async def send_file(client, vehicle, content, idempotency_key=None):
    """Upload content. The name and the MIME type always say JPEG, which the server must ignore."""
    return await client.post(
        f"/vehicles/{vehicle['id']}/media",
        files={"file": ("upload.jpg", content, "image/jpeg")},
        data={"idempotencyKey": idempotency_key} if idempotency_key else None,
    )


async def upload_file(client, vehicle, content, idempotency_key=None):
    return read_json(await send_file(client, vehicle, content, idempotency_key))


async def get_vehicle(operator, vehicle):
    return await operator.get_json(f"/vehicles/{vehicle['id']}")


def list_stored_files(market):
    """List the media files on disk. Each media item has two: itself and its thumbnail."""
    return [path for path in market.media_directory.rglob("*") if path.is_file()]
