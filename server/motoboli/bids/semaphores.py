import asyncio
from uuid import UUID
from weakref import WeakValueDictionary

CONCURRENT_BIDS_PER_AUCTION = 3


class BidSemaphores:
    """Keeps one busy auction from filling the connection pool. The row lock still orders bids."""

    def __init__(self) -> None:
        self._semaphores = WeakValueDictionary[UUID, asyncio.Semaphore]()

    def get_semaphore(self, auction_id: UUID) -> asyncio.Semaphore:
        """Return the auction's semaphore. Acquire it while holding no database connection."""
        return self._semaphores.setdefault(
            auction_id, asyncio.Semaphore(CONCURRENT_BIDS_PER_AUCTION)
        )
