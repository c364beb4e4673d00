from datetime import datetime, timedelta

from motoboli.core.errors import ValidationFailedError
from motoboli.listings.schemas import AuctionTerms

MINIMUM_DURATION = timedelta(minutes=15)
PAST_START_TOLERANCE = timedelta(minutes=5)
MAXIMUM_LEAD_TIME = timedelta(days=365)


def calculate_start(terms: AuctionTerms, now: datetime) -> datetime:
    """Read a start in the past as now."""
    return max(terms.start_at, now)


def validate_terms(terms: AuctionTerms, now: datetime) -> None:
    errors = {}
    if terms.market_value < terms.base_price:
        errors["marketValue"] = "Market value must be at least the base price"
    if terms.start_at < now - PAST_START_TOLERANCE:
        errors["startAt"] = "This start time has passed. Choose a later one"
    if terms.end_at - calculate_start(terms, now) <= MINIMUM_DURATION:
        errors["endAt"] = "The auction must run for more than 15 minutes"
    elif terms.end_at - now > MAXIMUM_LEAD_TIME:
        errors["endAt"] = "The auction must close within a year"
    if errors:
        raise ValidationFailedError(errors)
