"""Translates the auction list's search, filters and sort into SQL."""

import re
from collections.abc import Iterator

from sqlalchemy import ColumnElement, func, or_

from motoboli.auctions.models import Auction, AuctionStatus
from motoboli.auctions.schemas import AuctionListQuery, AuctionSort
from motoboli.core.pagination import SortOrder
from motoboli.core.text import normalize_search_term
from motoboli.vehicles.models import Vehicle

CURRENT_PRICE = func.coalesce(Auction.highest_bid, Auction.base_price)
STARTING_SOON = SortOrder(Auction.start_at, Auction.lot_number)
ENDING_SOON = SortOrder(Auction.end_at, Auction.lot_number)
RECENTLY_CLOSED = SortOrder(Auction.closed_at, Auction.lot_number, descending=True)
ORDERS_BY_STATUS = {
    AuctionStatus.SCHEDULED: STARTING_SOON,
    AuctionStatus.LIVE: ENDING_SOON,
    AuctionStatus.CLOSED: RECENTLY_CLOSED,
    AuctionStatus.CANCELLED: RECENTLY_CLOSED,
}
ORDERS_BY_SORT = {
    AuctionSort.NEWEST: SortOrder(Auction.lot_number, descending=True),
    AuctionSort.PRICE_LOW: SortOrder(CURRENT_PRICE, Auction.lot_number),
    AuctionSort.PRICE_HIGH: SortOrder(CURRENT_PRICE, Auction.lot_number, descending=True),
    AuctionSort.KILOMETRES_LOW: SortOrder(Vehicle.kilometres, Auction.lot_number),
}
# Matches "Lot", "lot no." or "Lot #" before a number or at the end of a search.
LOT_PREFIX = re.compile(r"\blot\W*(no\W*|number\W*)?(?=\d|$)", re.IGNORECASE)


def get_sort_order(query: AuctionListQuery) -> SortOrder:
    if query.sort == AuctionSort.ENDING_SOON:
        return ORDERS_BY_STATUS[query.status]
    return ORDERS_BY_SORT[query.sort]


def build_filter_conditions(query: AuctionListQuery) -> Iterator[ColumnElement[bool]]:
    yield from build_search_conditions(query.search)
    if query.make:
        yield func.lower(Vehicle.make).in_([func.lower(make) for make in query.make])
    if query.city:
        yield func.lower(Vehicle.city).in_([func.lower(city) for city in query.city])
    if query.fuel_type:
        yield Vehicle.fuel_type.in_(query.fuel_type)
    if query.min_year is not None:
        yield Vehicle.year >= query.min_year
    if query.max_year is not None:
        yield Vehicle.year <= query.max_year
    if query.max_kilometres is not None:
        yield Vehicle.kilometres <= query.max_kilometres
    if query.min_price is not None:
        yield query.min_price <= CURRENT_PRICE
    if query.max_price is not None:
        yield query.max_price >= CURRENT_PRICE


def build_search_conditions(search: str | None) -> Iterator[ColumnElement[bool]]:
    """Require every word of search. A number also matches the lot number or the model year."""
    for word in re.split(r"[\s,]+", LOT_PREFIX.sub("", search or "")):
        term = normalize_search_term(word)
        matches_text = Vehicle.search_text.contains(term, autoescape=True)
        if re.fullmatch(r"[0-9]{4,9}", term):
            yield or_(matches_text, Auction.lot_number == int(term), Vehicle.year == int(term))
        elif term:
            yield matches_text
