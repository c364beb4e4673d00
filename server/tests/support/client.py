"""An HTTP client for one caller. Response bodies are plain JSON, in the API's camelCase."""

import httpx


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.request.url}: {response.status_code} {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return the status code and the error code of a response."""
    return response.status_code, response.json().get("code") if response.content else None


class ApiClient(httpx.AsyncClient):
    """get, post, put, delete and send_* return the response; other methods require success."""

    profile = None
    token = None

    @property
    def id(self):
        return self.profile["id"]

    @property
    def email(self):
        return self.profile["email"]

    def use_session(self, sign_in_result):
        self.profile = sign_in_result["partner"]
        self.token = sign_in_result["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def get_json(self, path, **parameters):
        return read_json(await self.get(path, params=parameters or None))

    async def post_json(self, path, body=None):
        return read_json(await self.post(path, json=body))

    async def put_json(self, path, body=None):
        return read_json(await self.put(path, json=body))

    async def list_items(self, path, **parameters):
        return (await self.get_json(path, **parameters))["items"]

    async def get_wallet(self):
        return await self.get_json("/wallet")

    async def get_auction(self, auction):
        return await self.get_json(f"/auctions/{auction['id']}")

    async def send_bid(self, auction, amount, idempotency_key=None):
        body = {"amount": amount, "idempotencyKey": idempotency_key}
        return await self.post(f"/auctions/{auction['id']}/bids", json=body)

    async def place_bid(self, auction, amount, idempotency_key=None):
        return read_json(await self.send_bid(auction, amount, idempotency_key))

    async def send_proxy_bid(self, auction, maximum_amount):
        body = {"maximumAmount": maximum_amount}
        return await self.put(f"/auctions/{auction['id']}/proxy-bid", json=body)

    async def set_proxy_bid(self, auction, maximum_amount):
        return read_json(await self.send_proxy_bid(auction, maximum_amount))
