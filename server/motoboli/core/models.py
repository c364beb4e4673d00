from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Enum, Index, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

NAMING_CONVENTION = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}


def _list_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


def build_trigram_index(column_name: str) -> Index:
    """Return an index for LIKE '%term%' conditions."""
    return Index(
        None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"}
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
        },
    )

    def read_columns(self) -> dict[str, object]:
        return {column.name: getattr(self, column.name) for column in self.__table__.columns}
