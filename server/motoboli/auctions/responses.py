"""Builds auction responses. This is the one place that decides which fields a viewer may see."""

from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends

from motoboli.auctions.models import Auction
from motoboli.auctions.queries import SummaryRows, get_detail_row
from motoboli.auctions.schemas import (
    DEPOSIT_RULE,
    AuctionDetail,
    AuctionPublicFields,
    AuctionSummary,
)
from motoboli.auth.dependencies import VerifiedAccount
from motoboli.bids.rules import get_bidder_status
from motoboli.context import AppContext
from motoboli.core.pagination import Page
from motoboli.dependencies import Context
from motoboli.media.urls import MediaUrlBuilder
from motoboli.partners.models import Partner
from motoboli.vehicles.responses import build_vehicle_detail
from motoboli.vehicles.schemas import VehicleIdentity, VehicleSummary


@dataclass(frozen=True)
class AuctionResponseBuilder:
    context: AppContext
    viewer: Partner
    urls: MediaUrlBuilder

    def build_page(self, rows: SummaryRows) -> Page[AuctionSummary]:
        return rows.build_page(self.build_summary, self.context.clock.now())

    def build_summary(
        self,
        auction: Auction,
        my_top_bid: int | None,
        is_watched: bool,
        thumbnail_name: str | None,
        media_count: int,
    ) -> AuctionSummary:
        vehicle = VehicleSummary(
            **VehicleIdentity.read_fields(auction.vehicle),
            thumb_url=self.urls.build_url(thumbnail_name) if thumbnail_name else None,
            media_count=media_count,
        )
        fields = self._read_visible_fields(auction, my_top_bid)
        return AuctionSummary(**fields, is_watched=is_watched, vehicle=vehicle)

    async def load_detail(self, auction_id: UUID) -> AuctionDetail:
        """Read the committed state of an auction, so call this outside any transaction."""
        async with self.context.database.open_read_session() as session:
            auction, my_top_bid, is_watched = await get_detail_row(
                session, self.viewer.id, auction_id
            )
        is_leader = auction.highest_bidder_id == self.viewer.id
        return AuctionDetail(
            **self._read_visible_fields(auction, my_top_bid),
            is_watched=is_watched,
            vehicle=build_vehicle_detail(auction.vehicle, self.urls),
            my_held_deposit=auction.leader_deposit if is_leader else 0,
            deposit_rule=DEPOSIT_RULE,
            server_time=self.context.clock.now(),
        )

    def _read_visible_fields(self, auction: Auction, my_top_bid: int | None) -> dict[str, Any]:
        is_leader = auction.highest_bidder_id == self.viewer.id
        may_identify_leader = is_leader or self.viewer.is_operator
        return AuctionPublicFields.read_fields(auction) | {
            "highest_bidder_id": auction.highest_bidder_id if may_identify_leader else None,
            "winner_id": auction.winner_id if may_identify_leader else None,
            "my_top_bid": my_top_bid,
            "my_bid_status": get_bidder_status(auction.status, is_leader) if my_top_bid else None,
            "my_maximum_amount": auction.leader_maximum if is_leader else None,
        }


async def create_response_builder(
    context: Context, viewer: VerifiedAccount
) -> AuctionResponseBuilder:
    urls = MediaUrlBuilder(context.signer, context.clock.now())
    return AuctionResponseBuilder(context, viewer, urls)


AuctionResponses = Annotated[AuctionResponseBuilder, Depends(create_response_builder)]
