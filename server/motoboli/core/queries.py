from enum import StrEnum

from sqlalchemy import ColumnElement, SQLColumnExpression, literal_column


def has_status(column: SQLColumnExpression[StrEnum], *statuses: StrEnum) -> ColumnElement[bool]:
    """Compare column with inline constants.

    PostgreSQL cannot use a partial index in a prepared statement whose status is a parameter.
    """
    return column.in_([literal_column(f"'{status.value}'") for status in statuses])
