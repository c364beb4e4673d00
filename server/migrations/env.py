"""Runs migrations against DATABASE_URL, or the database_url attribute that a caller sets."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import motoboli.app  # noqa: F401 - importing the application registers every model
from motoboli.core.database import create_engine
from motoboli.core.models import Base
from motoboli.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url, command_timeout=None)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
