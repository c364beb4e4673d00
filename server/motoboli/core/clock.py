from datetime import UTC, datetime, timedelta, timezone
from typing import Protocol

INDIAN_STANDARD_TIME = timezone(timedelta(hours=5, minutes=30), "IST")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time as an aware datetime."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)
