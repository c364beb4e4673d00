from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auctions import queries
from motoboli.auctions.responses import AuctionResponses
from motoboli.auctions.schemas import AuctionDetail, AuctionListQuery, AuctionSummary, FilterOptions
from motoboli.auth.dependencies import VerifiedAccount
from motoboli.core.pagination import Page
from motoboli.dependencies import ReadSession

router = APIRouter(tags=["auctions"])


@router.get("/auctions")
async def list_auctions(
    query: Annotated[AuctionListQuery, Query()], responses: AuctionResponses, session: ReadSession
) -> Page[AuctionSummary]:
    return responses.build_page(await queries.list_auctions(session, responses.viewer.id, query))


@router.get("/auctions/{auction_id}")
async def get_auction(auction_id: UUID, responses: AuctionResponses) -> AuctionDetail:
    return await responses.load_detail(auction_id)


@router.get("/auction-filters")
async def get_filter_options(_account: VerifiedAccount, session: ReadSession) -> FilterOptions:
    return await queries.get_filter_options(session)
