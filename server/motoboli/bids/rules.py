from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from motoboli.auctions.models import Auction, AuctionStatus
from motoboli.auctions.rules import has_ended, has_started
from motoboli.bids.deposit import calculate_deposit
from motoboli.bids.errors import (
    AlreadyLeadingError,
    AuctionClosedError,
    BidTooLowError,
    InsufficientDepositError,
    OutbidError,
)
from motoboli.bids.models import BidStatus


@dataclass(frozen=True)
class Offer:
    """A plain bid of amount, or a proxy bid whose maximum is amount."""

    amount: int
    is_proxy: bool


@dataclass(frozen=True)
class Resolution:
    does_offer_lead: bool
    price: int


def resolve_offer(
    offer: Offer, *, minimum_bid: int, min_increment: int, leader_maximum: int | None
) -> Resolution:
    """Decide who leads, and at what price, after a valid offer. The leader wins a tie."""
    if leader_maximum is not None and offer.amount <= leader_maximum:
        return Resolution(False, price=min(offer.amount + min_increment, leader_maximum))
    if not offer.is_proxy:
        return Resolution(True, price=offer.amount)
    if leader_maximum is None:
        return Resolution(True, price=minimum_bid)
    return Resolution(True, price=min(offer.amount, leader_maximum + min_increment))


def check_bidding_open(auction: Auction, now: datetime) -> None:
    if auction.status == AuctionStatus.CANCELLED:
        raise AuctionClosedError("This auction was cancelled.")
    if has_ended(auction, now):
        raise AuctionClosedError
    if not has_started(auction, now):
        raise AuctionClosedError("This auction has not opened yet.")


def check_bid_allowed(auction: Auction, partner_id: UUID, amount: int, now: datetime) -> None:
    """Raise the first error that applies, in the order that the API documents."""
    check_bidding_open(auction, now)
    if auction.highest_bidder_id == partner_id:
        raise AlreadyLeadingError
    if auction.highest_bid is not None and auction.base_price <= amount <= auction.highest_bid:
        raise OutbidError(auction.minimum_bid)
    if amount < auction.minimum_bid:
        raise BidTooLowError(auction.minimum_bid)


def check_leader_maximum(auction: Auction, price: int, maximum_amount: int) -> None:
    """A running proxy bid can be lowered to price; a new one must reach the minimum bid."""
    lowest_maximum = auction.minimum_bid if auction.leader_maximum is None else price
    if maximum_amount < lowest_maximum:
        raise BidTooLowError(lowest_maximum)


def check_funds(amount: int, available: int) -> None:
    """available must include the partner's existing hold on the same auction."""
    deposit = calculate_deposit(amount)
    if deposit > available:
        raise InsufficientDepositError(amount, deposit, available)


def get_bidder_status(auction_status: AuctionStatus, is_highest_bidder: bool) -> BidStatus:
    """Return the status of a partner's top bid."""
    if auction_status == AuctionStatus.CANCELLED:
        return BidStatus.VOID
    if auction_status == AuctionStatus.CLOSED:
        return BidStatus.WON if is_highest_bidder else BidStatus.LOST
    return BidStatus.LEADING if is_highest_bidder else BidStatus.OUTBID
