"""The lowest next bid and the latest end, from plain values, for ORM objects and query rows."""

from datetime import datetime, timedelta

MAXIMUM_EXTENSION = timedelta(minutes=30)


def calculate_minimum_bid(base_price: int, highest_bid: int | None, min_increment: int) -> int:
    return base_price if highest_bid is None else highest_bid + min_increment


def is_end_final(end_at: datetime, original_end_at: datetime) -> bool:
    return end_at >= original_end_at + MAXIMUM_EXTENSION
