from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auctions.responses import AuctionResponses
from motoboli.auctions.schemas import AuctionDetail
from motoboli.auth.dependencies import Operator
from motoboli.core.pagination import Page
from motoboli.core.schemas import Fields
from motoboli.dependencies import Context, ReadSession, RequestTime
from motoboli.listings import queries, service
from motoboli.listings.schemas import (
    AuctionCreateRequest,
    AuctionUpdateRequest,
    CancellationRequest,
    Listing,
    ListingListQuery,
)
from motoboli.partners.models import Partner
from motoboli.sales.models import SaleStatus
from motoboli.sales.rules import SOLD_STATUSES

router = APIRouter(tags=["listings"])


@router.get("/listings")
async def list_listings(
    query: Annotated[ListingListQuery, Query()],
    operator: Operator,
    responses: AuctionResponses,
    session: ReadSession,
    now: RequestTime,
) -> Page[Listing]:
    """List the caller's auctions, or those of all operators."""

    def build_listing(
        auction: Fields,
        vehicle: Fields,
        winner: Partner | None,
        sale_status: SaleStatus | None,
        is_relisted: bool,
    ) -> Listing:
        summary = responses.build_summary(auction, vehicle)
        is_unsold = summary.closed_at is not None and sale_status not in SOLD_STATUSES
        can_relist = is_unsold and not is_relisted
        return Listing(
            **dict(summary), winner=winner, sale_status=sale_status, can_relist=can_relist
        )

    listings = await queries.list_listings(session, operator.id, query)
    return listings.build_page(build_listing, now)


@router.post("/auctions", status_code=201)
async def create_auction(
    body: AuctionCreateRequest, operator: Operator, responses: AuctionResponses, context: Context
) -> AuctionDetail:
    """Schedule an auction. One that starts now opens at once."""
    async with context.database.begin_transaction() as session:
        auction_id = await service.create_listing(session, operator, body, context.clock)
    return await responses.load_detail(auction_id)


@router.put("/auctions/{auction_id}")
async def update_auction(
    auction_id: UUID,
    body: AuctionUpdateRequest,
    operator: Operator,
    responses: AuctionResponses,
    context: Context,
) -> AuctionDetail:
    async with context.database.begin_transaction() as session:
        await service.update_listing(session, operator, auction_id, body, context.clock)
    return await responses.load_detail(auction_id)


@router.post("/auctions/{auction_id}/cancel")
async def cancel_auction(
    auction_id: UUID,
    operator: Operator,
    responses: AuctionResponses,
    context: Context,
    body: CancellationRequest | None = None,
) -> AuctionDetail:
    """Void every bid and release the hold."""
    reason = body.reason if body else None
    async with context.database.begin_transaction() as session:
        await service.cancel_listing(session, operator, auction_id, reason, context.clock)
    return await responses.load_detail(auction_id)
