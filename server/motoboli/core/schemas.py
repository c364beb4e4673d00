from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from motoboli.core.fields import LongText

# Values by snake_case field name, from which a response model is built.
# SQLAlchemy cannot type the values of a DictBundle; the model validates them.
Fields = dict[str, Any]


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )

    @classmethod
    def read_fields(cls, source: object) -> Fields:
        """Read this model's fields from source, as keyword arguments for a subclass."""
        return {name: getattr(source, name) for name in cls.model_fields}


class ItemCount(ApiModel):
    count: int


class ReasonRequest(ApiModel):
    reason: LongText
