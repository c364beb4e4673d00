"""Distributes events to the sockets of one worker process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from enum import Enum, auto
from uuid import UUID

MAXIMUM_QUEUE_LENGTH = 1000


class Command(Enum):
    AUTHENTICATE = auto()
    RESYNC = auto()


# A string is a serialized event.
QueueItem = str | Command
EventQueue = asyncio.Queue[QueueItem]


class EventHub:
    def __init__(self) -> None:
        self._queues: defaultdict[UUID, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_partner(self, partner_id: UUID) -> Iterator[EventQueue]:
        queue = EventQueue(MAXIMUM_QUEUE_LENGTH)
        self._queues[partner_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[partner_id].remove(queue)
            if not self._queues[partner_id]:
                del self._queues[partner_id]

    def send_to_all(self, item: QueueItem) -> None:
        for queues in self._queues.values():
            for queue in queues:
                _enqueue_item(queue, item)

    def send_to_partner(self, partner_id: UUID, item: QueueItem) -> None:
        for queue in self._queues.get(partner_id, ()):
            _enqueue_item(queue, item)


def _enqueue_item(queue: EventQueue, item: QueueItem) -> None:
    """Never wait for a slow client: replace its backlog with one RESYNC."""
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        queue.put_nowait(Command.RESYNC)
    queue.put_nowait(item)
