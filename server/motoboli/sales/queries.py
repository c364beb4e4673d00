from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from motoboli.auctions.models import Auction
from motoboli.core.errors import NotFoundError
from motoboli.core.pagination import PagedStatement, PageQuery, RowPage, SortOrder
from motoboli.core.queries import has_status
from motoboli.sales.models import Sale
from motoboli.sales.rules import SOLD_STATUSES, UNFINISHED_STATUSES
from motoboli.sales.schemas import SoldPrice
from motoboli.vehicles.models import Vehicle

MAXIMUM_SOLD_PRICE_COUNT = 5

IS_UNFINISHED_SALE = has_status(Sale.status, *UNFINISHED_STATUSES)
IS_SOLD = has_status(Sale.status, *SOLD_STATUSES)
OLDEST_FIRST = SortOrder(Sale.created_at, Sale.auction_id)
SELECT_SALES = select(Sale).options(joinedload(Sale.partner), joinedload(Sale.auction))


async def lock_sale(session: AsyncSession, auction_id: UUID) -> Sale:
    """Lock order: the sale, then its wallet."""
    statement = SELECT_SALES.where(Sale.auction_id == auction_id)
    sale = await session.scalar(
        statement.with_for_update(key_share=True, of=Sale).execution_options(populate_existing=True)
    )
    if sale is None:
        raise NotFoundError("sale")
    return sale


async def list_unfinished_sales(session: AsyncSession, query: PageQuery) -> RowPage[Sale]:
    statement = SELECT_SALES.where(IS_UNFINISHED_SALE)
    return await PagedStatement(statement, OLDEST_FIRST).fetch_page(session, query)


async def is_vehicle_sold(session: AsyncSession, vehicle_id: UUID) -> bool:
    sales = select(Sale).join(Sale.auction).where(Auction.vehicle_id == vehicle_id, IS_SOLD)
    return (await session.scalars(select(sales.exists()))).one()


async def list_sold_prices(session: AsyncSession, auction: Auction) -> list[SoldPrice]:
    """List the latest other sales of the same make and model."""
    vehicle = await session.get_one(Vehicle, auction.vehicle_id)
    sold_at = Sale.created_at.label("sold_at")
    rows = await session.execute(
        select(Auction.lot_number, Vehicle.year, Vehicle.kilometres, Sale.price, sold_at)
        .join_from(Sale, Sale.auction)
        .join(Auction.vehicle)
        .where(IS_SOLD, Vehicle.model_key == vehicle.model_key, Auction.id != auction.id)
        .order_by(Sale.created_at.desc())
        .limit(MAXIMUM_SOLD_PRICE_COUNT)
    )
    return [SoldPrice.model_validate(row) for row in rows]
