"""Creates and funds the demo accounts through the real services."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.clock import FixedClock
from dev.seed.accounts import OPERATOR, PARTNERS, SEED_ACCOUNTS, SeedAccount
from motoboli.context import AppContext
from motoboli.partners.models import Partner, PartnerRole, PartnerStatus
from motoboli.partners.schemas import RegistrationRequest
from motoboli.partners.service import create_account
from motoboli.payments.gateway import PaymentResult
from motoboli.payments.schemas import TopUpRequest
from motoboli.payments.service import apply_payment_result, create_top_up
from motoboli.verification.service import reject_partner, suspend_partner, verify_partner


async def register_account(session: AsyncSession, account: SeedAccount, time: datetime) -> Partner:
    index = SEED_ACCOUNTS.index(account)
    request = RegistrationRequest(
        full_name=account.full_name,
        business_name=account.business_name,
        email=account.email,
        city=account.city,
        phone=str(9_000_000_123 + index * 37),
        licence_no=None if index % 3 == 2 else f"TL-2024-{871 + index * 53:05}",
    )
    role = PartnerRole.OPERATOR if account == OPERATOR else PartnerRole.PARTNER
    return await create_account(session, request, role, time)


async def seed_partners(session: AsyncSession, context: AppContext, operator: Partner) -> None:
    for index, account in enumerate(PARTNERS):
        is_pending = account.status == PartnerStatus.PENDING
        time = context.clock.now() - timedelta(days=0 if is_pending else 14, minutes=index * 23)
        partner = await register_account(session, account, time)
        if account.status == PartnerStatus.REJECTED:
            reason = "The trade licence number does not match the business name."
            await reject_partner(session, operator, partner.id, reason, time)
        elif not is_pending:
            await verify_partner(session, operator, partner.id, time)
        if account.status == PartnerStatus.SUSPENDED:
            await suspend_partner(
                session, operator, partner.id, "Two wins were not paid for.", time
            )
        if account.opening_balance:
            await fund_wallet(session, context, partner.id, account.opening_balance, time)


async def fund_wallet(
    session: AsyncSession, context: AppContext, partner_id: UUID, amount: int, time: datetime
) -> None:
    request = TopUpRequest(amount=amount)
    gateway = context.payment_gateway
    top_up = await create_top_up(session, gateway, partner_id, request, FixedClock(time))
    await apply_payment_result(session, PaymentResult(top_up.id, amount, is_paid=True), time)
