from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.queries import execute_without_orm
from motoboli.idempotency.errors import IdempotencyConflictError
from motoboli.idempotency.models import IdempotencyKey
from motoboli.idempotency.schemas import IdempotentRequest

KEY_RETENTION = timedelta(days=30)
INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing()


@dataclass(frozen=True)
class KeyClaim:
    resource_id: UUID
    is_repeat: bool


async def claim_idempotency_key(
    session: AsyncSession, partner_id: UUID, route: str, request: IdempotentRequest, now: datetime
) -> KeyClaim:
    """Return an id for the resource to create, or the id that an identical request created.

    Call this before taking any row lock: a concurrent duplicate waits here until the first
    transaction ends. A request that fails rolls its key back, so it can be sent again.
    """
    new_claim = KeyClaim(uuid4(), is_repeat=False)
    if request.idempotency_key is None:
        return new_claim

    identity = {"partner_id": partner_id, "route": route, "key": request.idempotency_key}
    request_hash = sha256(request.model_dump_json().encode()).digest()
    values = {"request_hash": request_hash, "resource_id": new_claim.resource_id, "created_at": now}
    insertion = await execute_without_orm(session, INSERT_KEY, identity | values)
    if insertion.rowcount == 1:
        return new_claim

    stored_key = await session.get_one(IdempotencyKey, identity)
    if stored_key.request_hash != request_hash:
        raise IdempotencyConflictError
    return KeyClaim(stored_key.resource_id, is_repeat=True)


async def delete_expired_keys(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(IdempotencyKey).where(IdempotencyKey.created_at < now - KEY_RETENTION)
    )
