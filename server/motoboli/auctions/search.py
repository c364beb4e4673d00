"""Translates the auction list's search, filters and sort into SQL."""

import re
from collections.abc import Iterator

from sqlalchemy import ColumnElement, func, or_, select

from motoboli.auctions.models import Auction, AuctionStatus
from motoboli.auctions.schemas import AuctionListQuery, AuctionSort
from motoboli.core.pagination import SortOrder
from motoboli.core.text import SEPARATORS, normalize_search_term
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
# Matches "lot 1042" or "lot no 1042", and a final "lot" whose number is still being typed.
LOT_REFERENCE = re.compile(r"\blot\s*(?:no|number)?\s*(?:(\d{1,9})\b|$)")
LOT_NUMBER_OR_YEAR = re.compile(r"\d{4,9}")
ENGINE_SIZE_UNIT = re.compile(r"(?<=\d)\s*cc\b")


def get_sort_order(status: AuctionStatus, sort: AuctionSort) -> SortOrder:
    return ORDERS_BY_STATUS[status] if sort == AuctionSort.ENDING_SOON else ORDERS_BY_SORT[sort]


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
    """Require every word of search. A bare number can also be the lot number or the model year."""
    text = " ".join(map(normalize_search_term, SEPARATORS.split(search or "")))
    for lot_number in filter(None, LOT_REFERENCE.findall(text)):
        yield Auction.lot_number == int(lot_number)
    for word in ENGINE_SIZE_UNIT.sub("", LOT_REFERENCE.sub("", text)).split():
        matches_text = Vehicle.search_text.contains(word, autoescape=True)
        if LOT_NUMBER_OR_YEAR.fullmatch(word):
            # PostgreSQL can combine indexes only if every alternative tests the same table.
            lot = select(Auction.vehicle_id).filter_by(lot_number=int(word)).correlate(None)
            yield or_(matches_text, Vehicle.id == lot.scalar_subquery(), Vehicle.year == int(word))
        else:
            yield matches_text
