from sqlalchemy import text

from dev.invariants import VIOLATION_QUERIES


async def assert_invariants(database):
    async with database.open_read_session() as session:
        for invariant, sql in VIOLATION_QUERIES.items():
            violations = (await session.execute(text(sql))).all()
            assert not violations, f"{invariant}: violated by {violations}"
