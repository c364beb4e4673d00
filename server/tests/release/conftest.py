import pytest

from dev.database import create_temporary_database
from dev.smtp_server import run_smtp_server
from tests.support.release_server import run_release_server


@pytest.fixture(scope="module")
async def smtp_server():
    async with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
async def release_server(smtp_server, tmp_path_factory):
    async with (
        create_temporary_database() as database_url,
        run_release_server(database_url, tmp_path_factory.mktemp("release"), smtp_server) as server,
    ):
        yield server
