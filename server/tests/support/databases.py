import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

from dev.database import drop_database, prepare_database, replace_database_name
from dev.settings import DevSettings


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of a new migrated database, and drop it when the block ends."""
    url = replace_database_name(DevSettings().database_url, f"motoboli_test_{uuid4().hex}")
    await asyncio.to_thread(prepare_database, url)
    try:
        yield url
    finally:
        await asyncio.to_thread(drop_database, url)
