import httpx
import pytest

from dev.database import create_temporary_database
from dev.main import create_dev_adapters, create_dev_app
from dev.seed.market import seed_database
from dev.settings import DevSettings
from motoboli.context import AppContext
from tests.support.client import ApiClient
from tests.support.invariants import assert_invariants


class DevServer:
    """The application of `python -m dev`, driven only through its routes."""

    def __init__(self, settings):
        self.settings = settings
        self.app = create_dev_app(settings)

    async def run_seed(self, *, include_demo_data):
        context = AppContext(self.settings, create_dev_adapters(self.settings))
        await seed_database(context, include_demo_data=include_demo_data)

    def create_client(self):
        return ApiClient(transport=httpx.ASGITransport(self.app), base_url=self.settings.public_url)

    async def sign_in(self, email):
        client = self.create_client()
        await client.post_json("/auth/code", {"email": email})
        mailed_code = await client.get_json("/dev/codes", email=email)
        client.use_session(await client.post_json("/auth/verify", mailed_code))
        return client


@pytest.fixture
async def dev_server(tmp_path):
    async with create_temporary_database() as url:
        settings = DevSettings(database_url=url, payment_gateway="fake", xdg_data_home=tmp_path)
        server = DevServer(settings)
        yield server
        await assert_invariants(server.app.state.context.database)
        await server.app.state.context.database.close()
