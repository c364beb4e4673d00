from fastapi import APIRouter

from motoboli.auth.dependencies import Operator
from motoboli.dependencies import ReadSession, RequestTime
from motoboli.operator_queues.queries import count_queue_items
from motoboli.operator_queues.schemas import QueueCounts

router = APIRouter(tags=["operator queues"])


@router.get("/queue-counts")
async def get_queue_counts(
    _operator: Operator, session: ReadSession, now: RequestTime
) -> QueueCounts:
    return await count_queue_items(session, now)
