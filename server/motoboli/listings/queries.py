from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from motoboli.auctions.models import Auction
from motoboli.auctions.queries import AUCTION_FIELDS, VEHICLE_SUMMARY_FIELDS
from motoboli.auctions.search import ORDERS_BY_STATUS, build_search_conditions
from motoboli.core.pagination import PagedStatement, RowPage
from motoboli.core.queries import disable_generic_plans, has_status
from motoboli.core.schemas import Fields
from motoboli.listings.schemas import ListingListQuery
from motoboli.partners.models import Partner
from motoboli.sales.models import Sale, SaleStatus
from motoboli.vehicles.models import Vehicle

LaterAuction = aliased(Auction)
IS_RELISTED = exists().where(
    LaterAuction.vehicle_id == Auction.vehicle_id, LaterAuction.lot_number > Auction.lot_number
)
SELECT_LISTINGS = (
    select(AUCTION_FIELDS, VEHICLE_SUMMARY_FIELDS, Partner, Sale.status, IS_RELISTED)
    .join_from(Auction, Vehicle)
    .outerjoin(Partner, Partner.id == Auction.winner_id)
    .outerjoin(Sale, Sale.auction_id == Auction.id)
)


async def list_listings(
    session: AsyncSession, operator_id: UUID, query: ListingListQuery
) -> RowPage[Fields, Fields, Partner, SaleStatus, bool]:
    """List summary rows, each followed by its winner, its sale status and IS_RELISTED."""
    if query.search:
        await disable_generic_plans(session)
    statement = SELECT_LISTINGS.where(
        has_status(Auction.status, query.status), *build_search_conditions(query.search)
    )
    if not query.all_operators:
        statement = statement.where(Auction.created_by == operator_id)
    order = ORDERS_BY_STATUS[query.status]
    return await PagedStatement(statement, order).fetch_page(session, query, viewer_id=operator_id)
