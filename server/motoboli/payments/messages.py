from motoboli.core.formatting import format_rupees
from motoboli.notifications.models import NotificationKind
from motoboli.notifications.service import NotificationContent
from motoboli.payments.models import TopUp


def build_result_notification(top_up: TopUp) -> NotificationContent:
    amount = format_rupees(top_up.amount)
    if top_up.failure_reason is not None:
        return NotificationContent(
            NotificationKind.TOP_UP_FAILED, f"Your top-up of {amount} failed", top_up.failure_reason
        )
    return NotificationContent(
        NotificationKind.TOP_UP_SUCCEEDED,
        f"{amount} added to your wallet",
        "Your top-up is confirmed and ready for bidding.",
    )
