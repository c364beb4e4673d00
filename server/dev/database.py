"""Creates, migrates and drops databases, for the dev server, the tests and the benchmarks."""

import asyncio
from contextlib import suppress
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from dev.settings import SERVER_DIRECTORY
from motoboli.core.database import open_connection


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    query = f"?{url.query}" if url.query else ""
    return f"{url.scheme}://{url.netloc}/{database_name}{query}"


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply every migration."""
    with suppress(asyncpg.DuplicateDatabaseError):
        statement = "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        asyncio.run(_execute_on_server(database_url, statement))
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


def drop_database(database_url: str) -> None:
    asyncio.run(_execute_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


async def _execute_on_server(database_url: str, statement_template: str) -> None:
    name = unquote(urlsplit(database_url).path.lstrip("/")).replace('"', '""')
    connection = await open_connection(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement_template.format(name=f'"{name}"'))
    finally:
        await connection.close()
