from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from motoboli.core.fields import use_error_message
from motoboli.core.schemas import ApiModel
from motoboli.idempotency.schemas import IdempotentRequest
from motoboli.wallets.models import TransactionStatus


class TopUpRequest(IdempotentRequest):
    amount: Annotated[
        int,
        Field(strict=True, ge=1_000, le=500_000),
        use_error_message("Enter whole rupees from ₹1,000 to ₹5,00,000"),
    ]


class TopUpDetail(ApiModel):
    """isAwaitingOperator means that the partner has reported a bank transfer."""

    id: UUID
    amount: int
    status: TransactionStatus
    checkout_url: str
    is_awaiting_operator: bool
    failure_reason: str | None
    updated_at: datetime
