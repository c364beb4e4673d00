from typing import Annotated

from pydantic import Field

from motoboli.core.schemas import ApiModel


class IdempotentRequest(ApiModel):
    idempotency_key: Annotated[str, Field(pattern=r"^[ -~]{1,128}$")] | None = None
