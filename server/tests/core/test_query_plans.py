import pytest
from sqlalchemy import text

# PostgreSQL can switch to a generic plan from the sixth execution of a statement.
SEARCH_COUNT = 8
SELECT_SEARCH_PLAN_COUNTS = text("""
    SELECT custom_plans, generic_plans FROM pg_prepared_statements
    WHERE statement ~ 'search_text\\sLIKE'
""")


@pytest.fixture
async def database(market):
    """The market's database with empty pools, so that consecutive reads share one connection."""
    await market.context.database.close()
    return market.context.database


@pytest.mark.parametrize("path", ["/auctions", "/listings"])
async def test_repeated_search_never_uses_a_generic_plan(database, operator, path):
    for _ in range(SEARCH_COUNT):
        await operator.list_items(path, search="honda pune")

    async with database.open_read_session() as session:
        plan_counts = (await session.execute(SELECT_SEARCH_PLAN_COUNTS)).all()
    assert plan_counts == [(SEARCH_COUNT, 0)]


async def test_read_after_a_search_has_the_default_plan_cache_mode(database, operator):
    await operator.list_items("/auctions", search="honda")

    async with database.open_read_session() as session:
        plan_cache_mode = await session.scalar(text("SHOW plan_cache_mode"))
    assert plan_cache_mode == "auto"


async def test_read_after_a_search_begins_no_transaction(database, operator):
    await operator.list_items("/auctions", search="honda")

    async with database.open_read_session() as session:
        transaction_ids = {await session.scalar(text("SELECT txid_current()")) for _ in range(2)}
    assert len(transaction_ids) == 2
