"""Makes a race deterministic: requests queue for a row lock that the test holds."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

LOCK_TIMEOUT_SECONDS = 30
SELECT_BLOCKED_PROCESSES = """
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@asynccontextmanager
async def hold_row_lock(market, table_name, resource, key_column="id"):
    """Lock the row whose key_column is resource["id"] for the block, and yield queue_request.

    queue_request starts a coroutine and returns its task once it waits for a lock. PostgreSQL
    grants the lock to the first of the queued requests first.
    """
    tasks = []

    async def queue_request(coroutine):
        tasks.append(asyncio.create_task(coroutine))
        async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
            while len(await list_blocked_process_ids(market)) != len(tasks):
                assert not tasks[-1].done(), f"The request took no lock: {tasks[-1].result()}"
        return tasks[-1]

    async with market.context.database.begin_transaction() as session:
        statement = text(f"SELECT FROM {table_name} WHERE {key_column} = :id FOR NO KEY UPDATE")
        await session.execute(statement, {"id": resource["id"]})
        yield queue_request


def hold_wallet_lock(market, partner):
    return hold_row_lock(market, "wallets", partner.profile, key_column="partner_id")


async def race_for_wallet(market, partner, first_request, second_request):
    """Start both coroutines, and grant them partner's wallet lock in that order."""
    async with hold_wallet_lock(market, partner) as queue_request:
        tasks = [await queue_request(first_request), await queue_request(second_request)]
    return [await task for task in tasks]


async def list_blocked_process_ids(market):
    """List the PostgreSQL processes that wait for a lock in the market's database."""
    return [row.pid for row in await market.execute_sql(SELECT_BLOCKED_PROCESSES)]
