"""Creates a few items in each of the operators' request queues."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.clock import FixedClock
from dev.seed.accounts import COMPETING_PARTNERS
from motoboli.bank_transfers.service import report_transfer
from motoboli.context import AppContext
from motoboli.partners.models import Partner
from motoboli.payments.schemas import TopUpRequest
from motoboli.payments.service import create_top_up
from motoboli.sales.models import Sale, SaleStatus
from motoboli.sales.schemas import SaleStatusRequest
from motoboli.sales.service import set_sale_status
from motoboli.withdrawals.schemas import WithdrawalRequest
from motoboli.withdrawals.service import request_withdrawal

SALE_STEP_DELAYS = {SaleStatus.PAID: timedelta(hours=30), SaleStatus.COLLECTED: timedelta(days=3)}


async def seed_requests(session: AsyncSession, context: AppContext, operator: Partner) -> None:
    now = context.clock.now()
    for sale in (await session.scalars(select(Sale))).all():
        for status, delay in SALE_STEP_DELAYS.items():
            if (time := sale.created_at + delay) < now:
                request = SaleStatusRequest(status=status)
                await set_sale_status(session, operator, sale.auction_id, request, time)

    statement = select(Partner).filter_by(email=COMPETING_PARTNERS[-1].email)
    partner = (await session.scalars(statement)).one()
    clock = FixedClock(now - timedelta(minutes=18))
    top_up_request = TopUpRequest(amount=25_000)
    top_up = await create_top_up(
        session, context.payment_gateway, partner.id, top_up_request, clock
    )
    await report_transfer(session, top_up, "402918736455", clock.now())
    withdrawal_request = WithdrawalRequest(
        amount=15_000,
        account_holder=partner.business_name,
        account_number="000098765432",
        ifsc="DEMO0000214",
    )
    await request_withdrawal(session, partner, withdrawal_request, now - timedelta(hours=3))
