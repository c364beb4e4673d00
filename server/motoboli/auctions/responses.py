"""Builds auction responses. Only this module decides which fields a viewer may see."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from motoboli.auctions.limits import calculate_minimum_bid, is_end_final
from motoboli.auctions.queries import SummaryRows, get_detail_row
from motoboli.auctions.schemas import DEPOSIT_RULE, AuctionDetail, AuctionSummary
from motoboli.auth.dependencies import VerifiedAccount
from motoboli.bids.rules import get_bidder_status
from motoboli.context import AppContext
from motoboli.core.pagination import Page
from motoboli.core.schemas import Fields
from motoboli.dependencies import Context
from motoboli.media.urls import MediaUrlBuilder
from motoboli.partners.models import Partner
from motoboli.vehicles.responses import build_vehicle_detail


@dataclass(frozen=True)
class AuctionResponseBuilder:
    context: AppContext
    viewer: Partner
    urls: MediaUrlBuilder

    def build_page(self, rows: SummaryRows) -> Page[AuctionSummary]:
        return rows.build_page(self.build_summary, self.context.clock.now())

    def build_summary(self, auction: Fields, vehicle: Fields) -> AuctionSummary:
        thumbnail_name = vehicle["thumbnail_name"]
        thumb_url = self.urls.build_url(thumbnail_name) if thumbnail_name else None
        return AuctionSummary(
            **self._build_viewer_fields(auction), vehicle=vehicle | {"thumb_url": thumb_url}
        )

    async def load_detail(self, auction_id: UUID) -> AuctionDetail:
        """Read the committed state of an auction, so call this outside any transaction."""
        async with self.context.database.open_read_session() as session:
            auction, vehicle, media = await get_detail_row(session, self.viewer.id, auction_id)
        return AuctionDetail(
            **self._build_viewer_fields(auction),
            vehicle=build_vehicle_detail(vehicle, media or [], self.urls),
            deposit_rule=DEPOSIT_RULE,
            server_time=self.context.clock.now(),
        )

    def _build_viewer_fields(self, auction: Fields) -> Fields:
        """Add the derived fields, and hide the leader. A schema drops the fields it lacks."""
        is_leader = auction["highest_bidder_id"] == self.viewer.id
        may_identify_leader = is_leader or self.viewer.is_operator
        has_bid = auction["my_top_bid"] is not None
        return auction | {
            "minimum_bid": calculate_minimum_bid(
                auction["base_price"], auction["highest_bid"], auction["min_increment"]
            ),
            "is_end_final": is_end_final(auction["end_at"], auction["original_end_at"]),
            "highest_bidder_id": auction["highest_bidder_id"] if may_identify_leader else None,
            "winner_id": auction["winner_id"] if may_identify_leader else None,
            "my_bid_status": get_bidder_status(auction["status"], is_leader) if has_bid else None,
            "my_maximum_amount": auction["leader_maximum"] if is_leader else None,
            "my_held_deposit": auction["leader_deposit"] if is_leader else 0,
        }


async def create_response_builder(
    context: Context, viewer: VerifiedAccount
) -> AuctionResponseBuilder:
    urls = MediaUrlBuilder(context.signer, context.clock.now())
    return AuctionResponseBuilder(context, viewer, urls)


AuctionResponses = Annotated[AuctionResponseBuilder, Depends(create_response_builder)]
