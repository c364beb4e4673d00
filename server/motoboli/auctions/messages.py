"""The text of notifications about auctions."""

from motoboli.auctions.models import Auction
from motoboli.core.formatting import format_date_time, format_rupees
from motoboli.notifications.models import NotificationKind
from motoboli.notifications.service import NotificationContent


def build_outbid_notification(auction: Auction, price: int) -> NotificationContent:
    return NotificationContent(
        NotificationKind.OUTBID,
        f"You are outbid on the {auction.vehicle_name}",
        f"Lot {auction.lot_number} is now at {format_rupees(price)}. Your deposit is released.",
        auction.id,
    )


def build_opened_notification(auction: Auction) -> NotificationContent:
    return NotificationContent(
        NotificationKind.AUCTION_OPENED,
        f"Bidding is open on the {auction.vehicle_name}",
        f"Lot {auction.lot_number} starts at {format_rupees(auction.base_price)} "
        f"and closes on {format_date_time(auction.end_at)}.",
        auction.id,
    )


def build_closing_notification(auction: Auction) -> NotificationContent:
    return NotificationContent(
        NotificationKind.AUCTION_CLOSING,
        f"The {auction.vehicle_name} closes within 10 minutes",
        f"The next bid on Lot {auction.lot_number} is {format_rupees(auction.minimum_bid)}.",
        auction.id,
    )


def build_lost_notification(auction: Auction, price: int) -> NotificationContent:
    return NotificationContent(
        NotificationKind.LOST,
        f"You did not win the {auction.vehicle_name}",
        f"Lot {auction.lot_number} sold for {format_rupees(price)}.",
        auction.id,
    )


def build_cancelled_notification(auction: Auction) -> NotificationContent:
    reason = f" Reason: {auction.cancellation_reason}" if auction.cancellation_reason else ""
    return NotificationContent(
        NotificationKind.CANCELLED,
        f"The {auction.vehicle_name} auction is cancelled",
        f"Any bids on Lot {auction.lot_number} are void and any deposit is released.{reason}",
        auction.id,
    )
