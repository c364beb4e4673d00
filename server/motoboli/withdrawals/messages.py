from motoboli.core.formatting import format_rupees
from motoboli.notifications.models import NotificationKind
from motoboli.notifications.service import NotificationContent
from motoboli.withdrawals.models import Withdrawal


def build_result_notification(withdrawal: Withdrawal) -> NotificationContent:
    amount = format_rupees(withdrawal.amount)
    transaction = withdrawal.transaction
    if transaction.failure_reason is not None:
        return NotificationContent(
            NotificationKind.WITHDRAWAL_DECLINED,
            f"Your withdrawal of {amount} was declined",
            f"The amount is back in your wallet. Reason: {transaction.failure_reason}",
        )
    return NotificationContent(
        NotificationKind.WITHDRAWAL_COMPLETED,
        f"{amount} sent to your bank",
        f"Paid to the account ending in {withdrawal.account_number[-4:]}, "
        f"UTR {transaction.bank_reference}.",
    )
