from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import asyncpg
from sqlalchemy import event, exc
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from motoboli.core.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
COMMAND_TIMEOUT_SECONDS = 60
POOL_TIMEOUT_SECONDS = 10
WRITE_POOL_SIZE = 10
READ_POOL_SIZE = 6
# JIT compilation takes longer than any of our queries.
SERVER_SETTINGS = {"jit": "off"}
CONNECTION_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)


async def open_connection(
    database_url: str, command_timeout: float | None = None
) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(
            database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=command_timeout,
            server_settings=SERVER_SETTINGS,
        )
    except CONNECTION_ERRORS as error:
        raise DatabaseUnavailableError from error


def create_engine(
    database_url: str,
    *,
    pool_size: int = 1,
    isolation_level: str = "READ COMMITTED",
    command_timeout: float | None = COMMAND_TIMEOUT_SECONDS,
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(database_url, command_timeout),
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _replace_closed_connection)
    return engine


class Database:
    """Two connection pools, so that writers waiting for row locks never block readers."""

    def __init__(self, database_url: str) -> None:
        self.write_engine = create_engine(database_url, pool_size=WRITE_POOL_SIZE)
        self.read_engine = create_engine(
            database_url, pool_size=READ_POOL_SIZE, isolation_level="AUTOCOMMIT"
        )
        self._write_sessions = async_sessionmaker(self.write_engine, expire_on_commit=False)
        self._read_sessions = async_sessionmaker(self.read_engine, autoflush=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back if it raises."""
        with _translate_connection_errors():
            async with self._write_sessions.begin() as session:
                yield session

    @asynccontextmanager
    async def open_read_session(self) -> AsyncIterator[AsyncSession]:
        with _translate_connection_errors():
            async with self._read_sessions() as session:
                yield session

    async def close(self) -> None:
        await self.write_engine.dispose()
        await self.read_engine.dispose()


def _replace_closed_connection(connection: AdaptedConnection, *_pool_records: object) -> None:
    """Make the pool reconnect after a database restart, without pool_pre_ping's round trip."""
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError


@contextmanager
def _translate_connection_errors() -> Iterator[None]:
    try:
        yield
    except (exc.TimeoutError, TimeoutError, ConnectionError) as error:
        raise DatabaseUnavailableError from error
    except exc.DBAPIError as error:
        if error.connection_invalidated:
            raise DatabaseUnavailableError from error
        raise
