from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from motoboli.auctions.schemas import AuctionDetail
from motoboli.bids.models import BidStatus
from motoboli.core.fields import Amount
from motoboli.core.pagination import PageQuery
from motoboli.core.schemas import ApiModel
from motoboli.idempotency.schemas import IdempotentRequest


class BidRequest(IdempotentRequest):
    amount: Amount


class ProxyBidRequest(IdempotentRequest):
    maximum_amount: Amount


class OwnBid(ApiModel):
    id: UUID
    auction_id: UUID
    partner_id: UUID
    amount: int
    status: BidStatus
    placed_at: datetime


class BidResult(ApiModel):
    """bid.status is outbid if the leader's proxy bid matched or exceeded it at once."""

    bid: OwnBid
    auction: AuctionDetail


class ProxyBidResult(ApiModel):
    auction: AuctionDetail


class BidHistoryItem(ApiModel):
    """bidderNumber is an alias within one auction, assigned in the order of first bids."""

    id: UUID
    amount: int
    placed_at: datetime
    bidder_number: int
    is_mine: bool


class MyBidsSection(StrEnum):
    """lost includes cancelled auctions."""

    LEADING = auto()
    OUTBID = auto()
    WON = auto()
    LOST = auto()


class MyBidsQuery(PageQuery):
    status: MyBidsSection | None = None


class MyBidCounts(ApiModel):
    leading: int
    outbid: int
    won: int
    lost: int
