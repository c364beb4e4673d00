from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.audit.models import AuditEvent
from motoboli.partners.models import Partner


def record_action(
    session: AsyncSession, operator: Partner, action: str, subject_id: UUID, now: datetime
) -> None:
    session.add(
        AuditEvent(operator_id=operator.id, action=action, subject_id=subject_id, created_at=now)
    )
