"""Periodic jobs. Each one is safe to run in every worker at once."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from motoboli.auctions.jobs import close_expired_auctions, open_due_auctions, send_closing_reminders
from motoboli.context import AppContext
from motoboli.core.errors import DatabaseUnavailableError
from motoboli.core.tasks import cancel_tasks
from motoboli.deletion.jobs import erase_due_accounts
from motoboli.mail.jobs import deliver_outbox
from motoboli.payments.jobs import recheck_pending_top_ups
from motoboli.retention import delete_expired_rows
from motoboli.vehicles.jobs import delete_unlisted_vehicles

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]

# In the order in which run_all_jobs runs them: mail follows every job that queues mail.
JOB_INTERVAL_SECONDS: dict[Job, int] = {
    open_due_auctions: 1,
    close_expired_auctions: 1,
    send_closing_reminders: 5,
    recheck_pending_top_ups: 60,
    deliver_outbox: 2,
    erase_due_accounts: 60,
    delete_unlisted_vehicles: 600,
    delete_expired_rows: 600,
}


class JobScheduler:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._locks = {job: asyncio.Lock() for job in JOB_INTERVAL_SECONDS}
        self._tasks: dict[Job, asyncio.Task[None]] = {}

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        for job, seconds in JOB_INTERVAL_SECONDS.items():
            scheduler.add_job(self._start_job_if_idle, "interval", args=[job], seconds=seconds)
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            await asyncio.sleep(0)  # shutdown() takes effect on the next loop iteration.
            await cancel_tasks(self._tasks.values())

    async def run_all_jobs(self) -> None:
        """Run each job once, after any run of it that is in progress."""
        for job, lock in self._locks.items():
            async with lock:
                await job(self._context)

    async def _start_job_if_idle(self, job: Job) -> None:
        if job not in self._tasks or self._tasks[job].done():
            self._tasks[job] = asyncio.create_task(self._run_job(job))

    async def _run_job(self, job: Job) -> None:
        try:
            async with self._locks[job]:
                await job(self._context)
        except DatabaseUnavailableError:
            logger.warning("%s did not finish: the database is unavailable", job.__name__)
        except Exception:
            logger.exception("%s failed", job.__name__)
