from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, CursorResult, Executable, SQLColumnExpression, literal_column
from sqlalchemy.ext.asyncio import AsyncSession


def has_status(column: SQLColumnExpression[StrEnum], *statuses: StrEnum) -> ColumnElement[bool]:
    """Compare column with inline constants.

    PostgreSQL cannot use a partial index in a prepared statement whose status is a parameter.
    """
    return column.in_([literal_column(f"'{status.value}'") for status in statuses])


async def execute_without_orm(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    """Run a frequent write in session's transaction, skipping autoflush and ORM result handling."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)
