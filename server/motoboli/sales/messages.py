from motoboli.core.formatting import format_rupees
from motoboli.notifications.models import NotificationKind
from motoboli.notifications.service import NotificationContent
from motoboli.sales.models import Sale, SaleStatus


def build_won_notification(sale: Sale) -> NotificationContent:
    return NotificationContent(
        NotificationKind.WON,
        f"You won the {sale.auction.vehicle_name}",
        f"Lot {sale.auction.lot_number} is yours for {format_rupees(sale.price)}. "
        f"Your deposit of {format_rupees(sale.deposit)} counts towards it, "
        f"so {format_rupees(sale.balance)} is left to pay.",
        sale.auction.id,
    )


def build_status_notification(sale: Sale) -> NotificationContent:
    deposit = format_rupees(sale.deposit)
    title, message = {
        SaleStatus.PAID: ("Payment received", "is ready to collect."),
        SaleStatus.COLLECTED: ("Collected", "has been handed over. Thank you."),
        SaleStatus.FORFEITED: ("Sale ended", f"was not paid for. The {deposit} deposit is kept."),
        SaleStatus.REFUNDED: ("Sale refunded", f"is cancelled. {deposit} is back in your wallet."),
    }[sale.status]
    if sale.status == SaleStatus.REFUNDED and sale.paid_at is not None and sale.balance > 0:
        message += f" Our team will return the other {format_rupees(sale.balance)} separately."
    return NotificationContent(
        NotificationKind.SALE_UPDATED,
        f"{title}: {sale.auction.vehicle_name}",
        f"Lot {sale.auction.lot_number} {message}",
        sale.auction.id,
    )
