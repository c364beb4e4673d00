"""Keyset pagination. A cursor encodes the sort values of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple, cast
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.errors import ValidationFailedError
from motoboli.core.fields import BoundedDatetime
from motoboli.core.schemas import ApiModel

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")

ROW_LIMIT = bindparam("row_limit", type_=Integer)
CURSOR_ADAPTER = TypeAdapter(list[str | int])
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    datetime: TypeAdapter(BoundedDatetime),
    UUID: TypeAdapter(UUID),
}


class PageQuery(ApiModel):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 20


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None
    server_time: datetime


@dataclass(frozen=True)
class RowPage(Generic[*Columns]):
    rows: list[tuple[*Columns]]
    next_cursor: str | None

    def build_page(self, build_item: Callable[[*Columns], Item], now: datetime) -> Page[Item]:
        items = [build_item(*row) for row in self.rows]
        return Page(items=items, next_cursor=self.next_cursor, server_time=now)


class SortOrder:
    """Columns that order rows uniquely, all in one direction."""

    def __init__(self, *columns: SQLColumnExpression[Any], descending: bool = False) -> None:
        self.columns: list[Label[Any]] = [
            column.label(f"sort_{index}") for index, column in enumerate(columns)
        ]
        self.clauses = [column.desc() if descending else column.asc() for column in columns]
        self._sort_key = tuple_(*columns)
        self._descending = descending

    def build_cursor_condition(self, cursor: str) -> ColumnElement[bool]:
        values = self._decode_cursor(cursor)
        return self._sort_key < values if self._descending else self._sort_key > values

    def _decode_cursor(self, cursor: str) -> tuple[object, ...]:
        try:
            values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
            return tuple(
                CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
                for column, value in zip(self.columns, values, strict=True)
            )
        except ValueError:
            raise ValidationFailedError({"cursor": "Refresh this list to see more."}) from None


class PagedStatement(Generic[*Columns]):
    """A statement with its sort order.

    Build a frequent one once: SQLAlchemy traverses each new statement object for its cache key.
    """

    def __init__(self, statement: Select[*Columns], order: SortOrder) -> None:
        self._order = order
        self._statement = (
            statement.add_columns(*order.columns).order_by(*order.clauses).limit(ROW_LIMIT)
        )

    async def fetch_page(
        self, session: AsyncSession, query: PageQuery, **parameters: object
    ) -> RowPage[*Columns]:
        statement = self._statement
        if query.cursor:
            statement = statement.where(self._order.build_cursor_condition(query.cursor))
        # The extra row shows whether another page follows.
        result = await session.execute(statement, parameters | {"row_limit": query.limit + 1})
        rows = result.all()

        sort_start_index = -len(self._order.columns)
        page_rows = rows[: query.limit]
        next_cursor = None
        if len(rows) > query.limit:
            next_cursor = urlsafe_b64encode(to_json(page_rows[-1][sort_start_index:])).decode()
        return RowPage(
            [cast(tuple[*Columns], row[:sort_start_index]) for row in page_rows], next_cursor
        )
