from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.payments.errors import UtrUsedError
from motoboli.payments.models import BankReference


async def claim_bank_reference(session: AsyncSession, utr: str, ref_id: UUID) -> None:
    """Record that the bank transfer utr pays for ref_id. A transfer can pay only once.

    A concurrent claim of the same utr waits here, so call this after locking the wallet.
    """
    inserted_utr = await session.scalar(
        insert(BankReference)
        .values(utr=utr, ref_id=ref_id)
        .on_conflict_do_nothing()
        .returning(BankReference.utr)
    )
    if inserted_utr is None:
        raise UtrUsedError
