import asyncio
from collections.abc import Iterable

CANCEL_INTERVAL_SECONDS = 0.1


async def cancel_tasks(tasks: Iterable[asyncio.Task[None]]) -> None:
    """Cancel tasks until they have all ended.

    One call is not enough: in Python 3.11, asyncio.wait_for drops a cancellation that coincides
    with its result, and the connection pool and the SMTP client both use it.
    """
    pending_tasks = set(tasks)
    while pending_tasks:
        for task in pending_tasks:
            task.cancel()
        _, pending_tasks = await asyncio.wait(pending_tasks, timeout=CANCEL_INTERVAL_SECONDS)
