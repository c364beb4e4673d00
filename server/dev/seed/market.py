from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import OPERATOR
from dev.seed.auctions import seed_auction
from dev.seed.listings import read_seed_listings
from dev.seed.partners import register_account, seed_partners
from dev.seed.requests import seed_requests
from motoboli.auctions.jobs import close_expired_auctions, open_due_auctions
from motoboli.auctions.models import IS_LIVE, Auction
from motoboli.context import AppContext
from motoboli.mail.models import OutboxEntry
from motoboli.notifications.models import Notification
from motoboli.partners.models import Partner, PartnerRole, PartnerStatus

UNREAD_PERIOD = timedelta(hours=3)


async def seed_database(context: AppContext, *, include_demo_data: bool) -> None:
    """Fill an empty database. In a used one, add open auctions if none is live."""
    await close_expired_auctions(context)
    await open_due_auctions(context)
    async with context.database.begin_transaction() as session:
        operators = select(Partner).filter_by(role=PartnerRole.OPERATOR)
        operator = await session.scalar(operators.order_by(Partner.created_at).limit(1))
        live_count = await session.scalar(select(func.count(Auction.id)).where(IS_LIVE))
        if operator is None:
            operator = await register_account(session, OPERATOR, context.clock.now())
            if include_demo_data:
                await _seed_demo_market(session, context, operator)
        elif include_demo_data and live_count == 0:
            for listing in read_seed_listings():
                if listing.end_minutes > 0:
                    await seed_auction(session, context, operator, listing)
    await context.database.close()


async def _seed_demo_market(session: AsyncSession, context: AppContext, operator: Partner) -> None:
    print("Creating the demo data...", flush=True)
    await seed_partners(session, context, operator)
    for listing in read_seed_listings():
        await seed_auction(session, context, operator, listing)
    await session.execute(
        update(Partner)
        .where(Partner.status != PartnerStatus.PENDING)
        .values(is_email_confirmed=True)
    )
    await seed_requests(session, context, operator)
    read_before = context.clock.now() - UNREAD_PERIOD
    await session.execute(
        update(Notification).where(Notification.created_at < read_before).values(is_read=True)
    )
    # Otherwise the console would print every mail of the seeded history.
    await session.execute(delete(OutboxEntry))
