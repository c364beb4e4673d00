import asyncio
from contextlib import suppress

from motoboli.core.tasks import cancel_tasks


async def test_task_that_ignores_one_cancellation_is_cancelled_again():
    started = asyncio.Event()

    async def ignore_first_cancellation():
        started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()

    task = asyncio.create_task(ignore_first_cancellation())
    await started.wait()

    await cancel_tasks([task])

    assert task.cancelled()
