from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from motoboli.auctions.models import AuctionStatus
from motoboli.auctions.schemas import AuctionSummary
from motoboli.core.fields import (
    MAXIMUM_AMOUNT,
    Amount,
    OptionalLongText,
    OptionalShortText,
    Timestamp,
    use_error_message,
)
from motoboli.core.pagination import PageQuery
from motoboli.core.schemas import ApiModel
from motoboli.idempotency.schemas import IdempotentRequest
from motoboli.partners.schemas import PartnerContact
from motoboli.sales.models import SaleStatus


class AuctionTerms(ApiModel):
    base_price: Annotated[
        int,
        Field(strict=True, ge=1_000, le=MAXIMUM_AMOUNT),
        use_error_message("Enter a base price from ₹1,000 to ₹1,00,00,000"),
    ]
    market_value: Amount
    min_increment: Amount = 500
    start_at: Timestamp
    end_at: Timestamp


class AuctionCreateRequest(AuctionTerms, IdempotentRequest):
    vehicle_id: UUID


class AuctionUpdateRequest(AuctionTerms):
    """A version that is not the stored one gives a conflict."""

    version: StrictInt | None = None


class CancellationRequest(ApiModel):
    reason: OptionalLongText = None


class ListingListQuery(PageQuery):
    status: AuctionStatus = AuctionStatus.LIVE
    search: OptionalShortText = None
    all_operators: bool = False


class Listing(AuctionSummary):
    winner: PartnerContact | None
    sale_status: SaleStatus | None
    can_relist: bool
