from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.errors import ConflictError, NotFoundError
from motoboli.core.pagination import PagedStatement, RowPage, SortOrder
from motoboli.core.text import normalize_phone, normalize_search_term
from motoboli.partners.models import Partner, PartnerRole, PartnerStatus
from motoboli.partners.schemas import PartnerListQuery

LOCK_PARTNERS = (
    select(Partner).with_for_update(key_share=True).execution_options(populate_existing=True)
)


async def lock_partner(session: AsyncSession, partner_id: UUID) -> Partner:
    partner = await session.scalar(LOCK_PARTNERS.where(Partner.id == partner_id))
    if partner is None:
        raise NotFoundError("partner")
    return partner


async def lock_partner_by_email(session: AsyncSession, email: str) -> Partner | None:
    partners = await session.scalars(
        LOCK_PARTNERS.where(Partner.email == email, ~Partner.is_erased)
    )
    return partners.one_or_none()


async def lock_active_operators(session: AsyncSession) -> Sequence[Partner]:
    """Lock the operators who are not removed and have no open deletion request, in id order."""
    statement = LOCK_PARTNERS.filter_by(
        role=PartnerRole.OPERATOR, status=PartnerStatus.VERIFIED, removal_at=None
    )
    return (await session.scalars(statement.order_by(Partner.id))).all()


async def get_suspended_partner(session: AsyncSession, partner_id: UUID) -> Partner:
    """Return a partner for whom operators may act. Erased accounts are suspended too."""
    partner = await session.get(Partner, partner_id)
    if partner is None:
        raise NotFoundError("partner")
    if partner.status != PartnerStatus.SUSPENDED:
        raise ConflictError("This partner is not suspended and can do this in the app.")
    return partner


async def is_email_registered(session: AsyncSession, email: str) -> bool:
    statement = select(exists().where(Partner.email == email, ~Partner.is_erased))
    return (await session.scalars(statement)).one()


async def list_partners(session: AsyncSession, query: PartnerListQuery) -> RowPage[Partner]:
    """List pending partners oldest first, and the others newest first."""
    statement = select(Partner).filter_by(
        role=PartnerRole.PARTNER, status=query.status, is_erased=False
    )
    for word in _split_search_words(query.search or ""):
        term = normalize_search_term(word)
        statement = statement.where(Partner.search_text.contains(term, autoescape=True))
    order = SortOrder(
        Partner.submitted_at, Partner.id, descending=query.status != PartnerStatus.PENDING
    )
    return await PagedStatement(statement, order).fetch_page(session, query)


def _split_search_words(search: str) -> list[str]:
    phone = normalize_phone(search)
    return [phone] if phone.isdigit() and len(phone) == 10 else search.split()
