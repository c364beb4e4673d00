SELECT_ACTIONS = """
    SELECT action FROM audit_events
    WHERE subject_id = :subject_id AND operator_id = :operator_id
"""


async def list_audit_actions(market, subject_id):
    """List the actions of market.operator on subject_id, in alphabetical order."""
    rows = await market.execute_sql(
        SELECT_ACTIONS, subject_id=subject_id, operator_id=market.operator.id
    )
    return sorted(row.action for row in rows)
