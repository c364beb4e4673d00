from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from motoboli.auctions.models import AuctionStatus
from motoboli.bids.deposit import DEPOSIT_PERCENT, MINIMUM_DEPOSIT
from motoboli.bids.models import BidStatus
from motoboli.core.fields import MAXIMUM_AMOUNT, OptionalShortText, ShortText
from motoboli.core.pagination import PageQuery
from motoboli.core.schemas import ApiModel
from motoboli.vehicles.models import FuelType
from motoboli.vehicles.schemas import VehicleDetail, VehicleSummary

FilterBound = Annotated[int, Field(ge=0, le=MAXIMUM_AMOUNT)]


class AuctionSort(StrEnum):
    """ending_soon orders upcoming auctions by their start, and finished ones newest first."""

    ENDING_SOON = auto()
    NEWEST = auto()
    PRICE_LOW = auto()
    PRICE_HIGH = auto()
    KILOMETRES_LOW = auto()


class AuctionListQuery(PageQuery):
    status: AuctionStatus = AuctionStatus.LIVE
    sort: AuctionSort = AuctionSort.ENDING_SOON
    search: OptionalShortText = None
    make: Annotated[list[ShortText], Field(max_length=50)] = []
    city: Annotated[list[ShortText], Field(max_length=50)] = []
    fuel_type: Annotated[list[FuelType], Field(max_length=50)] = []
    min_year: FilterBound | None = None
    max_year: FilterBound | None = None
    max_kilometres: FilterBound | None = None
    min_price: FilterBound | None = None
    max_price: FilterBound | None = None
    watched: bool = False


class FilterOptions(ApiModel):
    """The makes and cities of the 500 newest live and upcoming auctions, most frequent first."""

    makes: list[str]
    cities: list[str]


class DepositRule(ApiModel):
    """A deposit is percent of the bid, rounded up to a rupee, and at least minimum."""

    percent: int
    minimum: int


DEPOSIT_RULE = DepositRule(percent=DEPOSIT_PERCENT, minimum=MINIMUM_DEPOSIT)


class AuctionReference(ApiModel):
    id: UUID
    lot_number: int
    vehicle_name: str


class AuctionState(ApiModel):
    """The fields that change during an auction and are the same for every viewer."""

    id: UUID
    status: AuctionStatus
    start_at: datetime
    end_at: datetime
    original_end_at: datetime
    is_end_final: bool
    highest_bid: int | None
    bid_count: int
    minimum_bid: int
    version: int


class AuctionSummary(AuctionState):
    """highestBidderId and winnerId are null unless the viewer is that partner or an operator."""

    lot_number: int
    vehicle_id: UUID
    base_price: int
    market_value: int
    min_increment: int
    closed_at: datetime | None
    cancellation_reason: str | None
    highest_bidder_id: UUID | None
    winner_id: UUID | None
    my_bid_status: BidStatus | None
    my_top_bid: int | None
    my_maximum_amount: int | None
    is_watched: bool
    vehicle: VehicleSummary


class AuctionDetail(AuctionSummary):
    vehicle: VehicleDetail
    my_held_deposit: int
    deposit_rule: DepositRule
    server_time: datetime
