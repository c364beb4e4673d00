"""Creates, migrates and drops databases, for the dev server, the tests and the benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from dev.settings import SERVER_DIRECTORY, DevSettings
from motoboli.core.database import open_connection
from motoboli.core.errors import DatabaseUnavailableError


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    query = f"?{url.query}" if url.query else ""
    return f"{url.scheme}://{url.netloc}/{database_name}{query}"


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply every migration."""
    asyncio.run(_create_missing_database(database_url))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    asyncio.run(_execute_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new migrated database, and drop it when the block ends."""
    url = replace_database_name(DevSettings().database_url, f"motoboli_test_{uuid4().hex}")
    await asyncio.to_thread(prepare_database, url)
    try:
        yield url
    finally:
        await asyncio.to_thread(drop_database, url)


async def _create_missing_database(database_url: str) -> None:
    """Connect first, so that an existing database needs no CREATEDB privilege."""
    try:
        connection = await open_connection(database_url)
    except DatabaseUnavailableError as error:
        if not isinstance(error.__cause__, asyncpg.InvalidCatalogNameError):
            raise
        statement = "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        await _execute_on_server(database_url, statement)
    else:
        await connection.close()


async def _execute_on_server(database_url: str, statement_template: str) -> None:
    name = unquote(urlsplit(database_url).path.lstrip("/")).replace('"', '""')
    connection = await open_connection(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement_template.format(name=f'"{name}"'))
    finally:
        await connection.close()
