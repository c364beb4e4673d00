from datetime import datetime, timedelta

from motoboli.auctions.limits import MAXIMUM_EXTENSION
from motoboli.auctions.models import Auction, AuctionStatus

EXTENSION_WINDOW = timedelta(seconds=120)
CLOSING_REMINDER_WINDOW = timedelta(minutes=10)


def has_started(auction: Auction, now: datetime) -> bool:
    """Decide by the time as well as the status, because the status job can be late."""
    return auction.status != AuctionStatus.SCHEDULED or now >= auction.start_at


def has_ended(auction: Auction, now: datetime) -> bool:
    return auction.closed_at is not None or now >= auction.end_at


def calculate_extended_end(auction: Auction, placed_at: datetime) -> datetime:
    latest_end_at = auction.original_end_at + MAXIMUM_EXTENSION
    return max(auction.end_at, min(placed_at + EXTENSION_WINDOW, latest_end_at))
