from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from motoboli.bank_transfers.schemas import BankTransferListQuery
from motoboli.core.pagination import PagedStatement, RowPage
from motoboli.core.text import normalize_identifier
from motoboli.payments.models import BankReference, TopUp
from motoboli.payments.queries import SELECT_TOP_UPS
from motoboli.wallets.queries import IS_PENDING_TRANSACTION, OLDEST_FIRST

SELECT_REPORTED_TRANSFERS = SELECT_TOP_UPS.where(
    IS_PENDING_TRANSACTION, TopUp.claimed_utr.is_not(None)
)


async def list_bank_transfers(
    session: AsyncSession, query: BankTransferListQuery
) -> RowPage[TopUp]:
    statement = SELECT_REPORTED_TRANSFERS
    if query.search:
        identifier = normalize_identifier(query.search)
        credited_id = select(BankReference.ref_id).filter_by(utr=identifier).scalar_subquery()
        statement = SELECT_TOP_UPS.where(
            or_(
                TopUp.payment_reference == identifier,
                TopUp.claimed_utr == identifier,
                TopUp.id == credited_id,
            )
        )
    statement = statement.options(joinedload(TopUp.partner))
    return await PagedStatement(statement, OLDEST_FIRST).fetch_page(session, query)
