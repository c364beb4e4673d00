from contextlib import asynccontextmanager


@asynccontextmanager
async def add_temporary_constraint(market, table_name, definition):
    """Make the writes to table_name that violate definition fail, until the block ends."""
    await market.execute_sql(f"ALTER TABLE {table_name} ADD CONSTRAINT fault {definition}")
    try:
        yield
    finally:
        await market.execute_sql(f"ALTER TABLE {table_name} DROP CONSTRAINT fault")
