from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from motoboli.auctions.responses import AuctionResponses
from motoboli.auctions.schemas import AuctionSummary
from motoboli.auth.dependencies import VerifiedPartner
from motoboli.core.pagination import Page, PageQuery
from motoboli.core.schemas import ItemCount
from motoboli.dependencies import ReadSession, RequestTime, WriteSession
from motoboli.watchlist import queries, service

router = APIRouter(tags=["watchlist"])


@router.get("/watchlist")
async def list_watchlist(
    query: Annotated[PageQuery, Query()],
    partner: VerifiedPartner,
    responses: AuctionResponses,
    session: ReadSession,
) -> Page[AuctionSummary]:
    """List watched auctions of every status, the most recently added first."""
    return responses.build_page(await queries.list_watched_auctions(session, partner.id, query))


@router.get("/watchlist/count")
async def get_watchlist_count(partner: VerifiedPartner, session: ReadSession) -> ItemCount:
    return ItemCount(count=await queries.count_watched_auctions(session, partner.id))


@router.put("/auctions/{auction_id}/watch", status_code=204)
async def watch_auction(
    auction_id: UUID, partner: VerifiedPartner, session: WriteSession, now: RequestTime
) -> None:
    await service.watch_auction(session, partner.id, auction_id, now)


@router.delete("/auctions/{auction_id}/watch", status_code=204)
async def unwatch_auction(
    auction_id: UUID, partner: VerifiedPartner, session: WriteSession
) -> None:
    await service.unwatch_auction(session, partner.id, auction_id)
