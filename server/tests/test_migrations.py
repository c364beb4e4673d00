import asyncio

import pytest
from alembic import command

from dev.database import build_alembic_config, create_temporary_database
from dev.processes import run_module
from tests.support.client import get_error
from tests.support.market import Market

SELECT_TABLE_NAMES = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"


@pytest.fixture
async def downgraded_market(tmp_path):
    async with create_temporary_database() as url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(url), "base")
        market = Market(url, tmp_path)
        yield market
        await market.close()


async def test_downgrade_drops_every_table(downgraded_market):
    assert await downgraded_market.execute_sql(SELECT_TABLE_NAMES) == [("alembic_version",)]


async def test_upgrade_after_a_downgrade_matches_the_models(downgraded_market):
    url = downgraded_market.settings.database_url
    await asyncio.to_thread(command.upgrade, build_alembic_config(url), "head")

    result = await run_module(["alembic", "check"], {"DATABASE_URL": url})

    assert result.stdout == "No new upgrade operations detected.\n"


async def test_server_is_not_ready_without_its_schema(downgraded_market):
    response = await downgraded_market.create_client().get("/health/ready")

    assert get_error(response) == (503, "service_unavailable")


async def test_command_without_the_schema_suggests_migrating(downgraded_market):
    environment = {"DATABASE_URL": downgraded_market.settings.database_url}

    result = await run_module(["motoboli", "audit-wallets"], environment)

    assert result.returncode == 1
    assert result.stderr.endswith("Has `alembic upgrade head` been run?\n")
