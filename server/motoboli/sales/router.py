from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auctions.queries import get_auction
from motoboli.auctions.responses import AuctionResponses
from motoboli.auth.dependencies import Operator, VerifiedAccount, VerifiedPartner
from motoboli.core.errors import NotFoundError
from motoboli.core.pagination import Page, PageQuery
from motoboli.dependencies import Context, ReadSession, RequestTime, WriteSession
from motoboli.sales import queries, service
from motoboli.sales.models import Sale
from motoboli.sales.schemas import SaleDetail, SaleFields, SaleItem, SaleStatusRequest, SoldPrice

router = APIRouter(tags=["sales"])


@router.get("/auctions/{auction_id}/sold-prices")
async def list_sold_prices(
    auction_id: UUID, _account: VerifiedAccount, session: ReadSession
) -> list[SoldPrice]:
    return await queries.list_sold_prices(session, await get_auction(session, auction_id))


@router.get("/sales/{auction_id}")
async def get_sale(
    auction_id: UUID, partner: VerifiedPartner, responses: AuctionResponses, context: Context
) -> SaleDetail:
    """Return the caller's own purchase."""
    async with context.database.open_read_session() as session:
        sale = await session.get(Sale, auction_id)
    if sale is None or sale.partner_id != partner.id:
        raise NotFoundError("purchase")
    return SaleDetail(
        **SaleFields.read_fields(sale),
        auction=await responses.load_detail(auction_id),
        support_phone=context.settings.support_phone,
    )


@router.get("/sales")
async def list_sales(
    query: Annotated[PageQuery, Query()],
    _operator: Operator,
    session: ReadSession,
    now: RequestTime,
) -> Page[SaleItem]:
    """List the sales that await payment or collection."""
    sales = await queries.list_unfinished_sales(session, query)
    return sales.build_page(SaleItem.model_validate, now)


@router.post("/sales/{auction_id}/status")
async def set_sale_status(
    auction_id: UUID,
    body: SaleStatusRequest,
    operator: Operator,
    session: WriteSession,
    now: RequestTime,
) -> SaleItem:
    sale = await service.set_sale_status(session, operator, auction_id, body, now)
    return SaleItem.model_validate(sale)
