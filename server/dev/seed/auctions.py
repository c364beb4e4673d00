"""Lists one demo vehicle and replays its auction through the real services."""

import asyncio
import io
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.clock import FixedClock
from dev.seed.accounts import COMPETING_PARTNERS, MAIN_PARTNER
from dev.seed.inspections import build_inspection
from dev.seed.listings import PHOTO_VIEWS, SeedListing
from dev.seed.partners import fund_wallet
from motoboli.auctions.locks import lock_auction
from motoboli.auctions.models import Auction
from motoboli.auctions.service import cancel_auction, close_auction
from motoboli.bids.proxy_bids import set_proxy_bid
from motoboli.bids.schemas import BidRequest, ProxyBidRequest
from motoboli.bids.service import place_bid
from motoboli.context import AppContext
from motoboli.listings.schemas import AuctionCreateRequest
from motoboli.listings.service import create_listing
from motoboli.media.files import store_media_files
from motoboli.media.schemas import UploadRequest
from motoboli.media.service import attach_media
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.partners.queries import lock_partner_by_email
from motoboli.vehicles.schemas import VehicleCreateRequest, VehicleInput, VehicleUpdateRequest
from motoboli.vehicles.service import create_vehicle, update_vehicle
from motoboli.wallets.service import lock_wallet
from motoboli.watchlist.service import watch_auction

# More than the deposit on any seeded bid.
TOP_UP_AMOUNT = 25_000
PROXY_MAXIMUM_OFFSET = 12_000


async def seed_auction(
    session: AsyncSession, context: AppContext, operator: Partner, listing: SeedListing
) -> None:
    now = context.clock.now().replace(second=0, microsecond=0)
    start_at = now + timedelta(minutes=listing.start_minutes)
    clock = FixedClock(min(start_at, now))
    request = AuctionCreateRequest(
        vehicle_id=await _seed_vehicle(session, context, operator, listing, clock),
        base_price=listing.base_price,
        market_value=listing.market_value,
        min_increment=1_000 if listing.base_price >= 80_000 else 500,
        start_at=start_at.isoformat(),
        end_at=(now + timedelta(minutes=listing.end_minutes)).isoformat(),
    )
    auction = await lock_auction(session, await create_listing(session, operator, request, clock))
    await _seed_bids(session, context, auction, listing, min(now, auction.end_at))
    main_partner = await lock_partner_by_email(session, MAIN_PARTNER.email)
    if main_partner and listing.main_partner == "watching":
        await watch_auction(session, main_partner.id, auction.id, clock.now())
    if listing.cancellation_reason:
        await cancel_auction(session, auction, listing.cancellation_reason, auction.end_at)
    elif auction.end_at <= now:
        await close_auction(session, auction, auction.end_at)


async def _seed_vehicle(
    session: AsyncSession,
    context: AppContext,
    operator: Partner,
    listing: SeedListing,
    clock: FixedClock,
) -> UUID:
    fields = VehicleInput.read_fields(listing) | {"registration_year": listing.year}
    vehicle = await create_vehicle(session, operator, VehicleCreateRequest(**fields), clock.now())
    paths = listing.list_media_paths()
    media_items = await asyncio.gather(
        *(store_media_files(context.media_storage, io.BytesIO(path.read_bytes())) for path in paths)
    )
    for path, media in zip(paths, media_items, strict=True):
        upload = UploadRequest(content_hash=path.name)
        await attach_media(session, operator, vehicle.id, media, upload, clock)
    photo_ids = {view: media.id for view, media in zip(PHOTO_VIEWS, media_items, strict=False)}
    fields["inspection"] = build_inspection(listing.condition, photo_ids, clock.now().date())
    await update_vehicle(session, operator, vehicle.id, VehicleUpdateRequest(**fields), clock)
    return vehicle.id


async def _seed_bids(
    session: AsyncSession,
    context: AppContext,
    auction: Auction,
    listing: SeedListing,
    end: datetime,
) -> None:
    interval = (end - auction.start_at) / (listing.bid_count + 1)
    for index, email in enumerate(_list_bidder_emails(listing, auction.lot_number)):
        bidder = await lock_partner_by_email(session, email)
        if bidder is None or not _can_bid(bidder, auction):
            continue
        clock = FixedClock(auction.start_at + interval * (index + 1))
        if (await lock_wallet(session, bidder.id)).available < TOP_UP_AMOUNT:
            await fund_wallet(session, context, bidder.id, TOP_UP_AMOUNT, clock.now())
        amount = auction.minimum_bid + auction.min_increment * (index * 2 % 3)
        await place_bid(session, bidder.id, auction.id, BidRequest(amount=amount), clock)
        if email == MAIN_PARTNER.email and listing.main_partner == "proxy":
            request = ProxyBidRequest(maximum_amount=amount + PROXY_MAXIMUM_OFFSET)
            await set_proxy_bid(session, bidder.id, auction.id, request, clock)


def _can_bid(partner: Partner, auction: Auction) -> bool:
    """An earlier run of the dev server can have suspended or deleted any demo account."""
    is_active = partner.status == PartnerStatus.VERIFIED and partner.removal_at is None
    return is_active and partner.id != auction.highest_bidder_id


def _list_bidder_emails(listing: SeedListing, rotation: int) -> list[str]:
    emails = [
        COMPETING_PARTNERS[(rotation + index) % len(COMPETING_PARTNERS)].email
        for index in range(listing.bid_count)
    ]
    if listing.main_partner in ("leading", "proxy"):
        emails[-1] = MAIN_PARTNER.email
    elif listing.main_partner == "outbid":
        emails[-2] = MAIN_PARTNER.email
    return emails
