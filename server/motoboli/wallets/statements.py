"""Monthly statements, mailed as CSV."""

import csv
import io
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.core.clock import INDIAN_STANDARD_TIME
from motoboli.core.errors import ValidationFailedError
from motoboli.mail.models import MailCategory
from motoboli.mail.sender import Mail
from motoboli.mail.service import enqueue_mail
from motoboli.partners.errors import EmailUnconfirmedError
from motoboli.partners.models import Partner
from motoboli.rate_limits.models import LimitedAction
from motoboli.rate_limits.service import consume_quota
from motoboli.wallets.models import TransactionType, WalletTransaction
from motoboli.wallets.queries import calculate_total_before, list_posted_transactions
from motoboli.wallets.rules import TOTAL_SIGNS

HEADER_ROW = ("Time (IST)", "Type", "Details", "Amount", "Money in", "Money out", "Wallet total")
TYPE_LABELS = {
    TransactionType.TOP_UP: "Top-up",
    TransactionType.HOLD: "Deposit held",
    TransactionType.RELEASE: "Deposit released",
    TransactionType.SETTLE: "Deposit settled",
    TransactionType.REFUND: "Deposit refunded",
    TransactionType.WITHDRAWAL: "Withdrawal",
}


async def enqueue_statement(
    session: AsyncSession, partner: Partner, month: str, now: datetime
) -> None:
    """Mail the statement for month, given as YYYY-MM."""
    if not partner.is_email_confirmed:
        raise EmailUnconfirmedError
    month_start = datetime.strptime(month, "%Y-%m").replace(tzinfo=INDIAN_STANDARD_TIME)
    if month_start > now:
        raise ValidationFailedError({"month": "Choose this month or an earlier one"})
    await consume_quota(session, LimitedAction.STATEMENT_REQUEST, str(partner.id), now)
    mail = Mail(
        subject=f"Your MotoBoli statement for {month_start:%B %Y}",
        body=f"Your wallet statement for {month_start:%B %Y} is attached. Amounts are in rupees.",
        csv_filename=f"motoboli-statement-{month}.csv",
        csv_content=await _build_csv(session, partner.id, month_start),
    )
    await enqueue_mail(session, [partner.id], MailCategory.ACCOUNT, mail, now)


async def _build_csv(session: AsyncSession, partner_id: UUID, month_start: datetime) -> bytes:
    month_end = (month_start + timedelta(days=31)).replace(day=1)
    total = await calculate_total_before(session, partner_id, month_start)
    rows = await list_posted_transactions(session, partner_id, month_start, month_end)

    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER_ROW)
    writer.writerow([_format_time(month_start), "Opening total", "", "", "", "", total])
    for transaction, auction in rows:
        change = transaction.amount * TOTAL_SIGNS.get(transaction.type, 0)
        total += change
        writer.writerow(
            [
                _format_time(transaction.posted_at or transaction.created_at),
                TYPE_LABELS[transaction.type],
                _describe_transaction(transaction, auction),
                transaction.amount,
                change if change > 0 else "",
                -change if change < 0 else "",
                total,
            ]
        )
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _describe_transaction(transaction: WalletTransaction, auction: Auction | None) -> str:
    """Start with fixed text, so that a spreadsheet never reads typed text as a formula."""
    if auction is not None:
        return f"Lot {auction.lot_number}: {auction.vehicle_name}"
    return f"UTR {transaction.bank_reference}" if transaction.bank_reference else ""


def _format_time(instant: datetime) -> str:
    return f"{instant.astimezone(INDIAN_STANDARD_TIME):%Y-%m-%d %H:%M}"
