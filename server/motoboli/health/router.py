from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from motoboli.core.errors import DatabaseUnavailableError
from motoboli.dependencies import Context, ReadSession
from motoboli.health.schemas import Health
from motoboli.partners.models import Partner

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Answer without database access."""
    return Health(server_time=context.clock.now())


@router.get("/health/ready")
async def get_readiness(context: Context, session: ReadSession) -> Health:
    """Answer 200 only if the database is reachable and has its schema."""
    try:
        await session.execute(select(Partner.id).limit(1))
    except ProgrammingError as error:
        raise DatabaseUnavailableError from error
    return Health(server_time=context.clock.now())
