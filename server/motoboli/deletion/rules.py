from datetime import timedelta
from enum import StrEnum, auto

CANCELLATION_PERIOD = timedelta(days=7)
ERASURE_DEADLINE = timedelta(days=30)


class ErasureBlocker(StrEnum):
    """A reason to postpone the erasure of an account."""

    BALANCE = auto()
    PENDING_TOP_UP = auto()
    PENDING_WITHDRAWAL = auto()
    UNFINISHED_SALE = auto()
