from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from motoboli.auctions.schemas import AuctionReference, DepositRule
from motoboli.core.fields import use_error_message
from motoboli.core.schemas import ApiModel
from motoboli.payments.schemas import TopUpDetail
from motoboli.wallets.models import TransactionStatus, TransactionType


class TransactionFields(ApiModel):
    id: UUID
    partner_id: UUID
    type: TransactionType
    status: TransactionStatus
    amount: int
    ref_id: UUID
    bank_reference: str | None
    failure_reason: str | None
    created_at: datetime


class TransactionItem(TransactionFields):
    auction: AuctionReference | None


class WalletSummary(ApiModel):
    """latestTopUp is the newest top-up, while it is pending and for 24 hours after its result."""

    partner_id: UUID
    total: int
    held: int
    available: int
    leading_bid_count: int
    deposit_rule: DepositRule
    latest_top_up: TopUpDetail | None
    transactions: list[TransactionItem]
    server_time: datetime


class StatementRequest(ApiModel):
    month: Annotated[
        str,
        Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$"),
        use_error_message("Enter a month such as 2027-01"),
    ]
