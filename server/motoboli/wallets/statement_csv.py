"""One month of a wallet as CSV. Later events never change a finished month's totals."""

import csv
import io
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.core.clock import INDIAN_STANDARD_TIME
from motoboli.wallets.models import TransactionType, WalletTransaction
from motoboli.wallets.queries import calculate_total_before, list_statement_transactions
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


@dataclass(frozen=True)
class StatementEntry:
    time: datetime
    label: str
    details: str
    amount: int
    total_change: int


async def build_statement_csv(session: AsyncSession, partner_id: UUID, start: datetime) -> bytes:
    """Build the statement of the month that begins at start."""
    end = (start + timedelta(days=31)).replace(day=1)
    rows = await list_statement_transactions(session, partner_id, start, end)
    entries = [entry for row in rows for entry in _build_entries(*row)]
    entries.sort(key=lambda entry: entry.time)

    posted_total = await calculate_total_before(session, partner_id, start)
    # A withdrawal that was pending at start and declined later is not in posted_total.
    pending_change = sum(entry.total_change for entry in entries if entry.time < start)
    month_entries = [entry for entry in entries if start <= entry.time < end]
    return _encode_csv(start, posted_total + pending_change, month_entries)


def _build_entries(transaction: WalletTransaction, auction: Auction | None) -> list[StatementEntry]:
    entry = StatementEntry(
        time=transaction.posted_at or transaction.created_at,
        label=TYPE_LABELS[transaction.type],
        details=_describe_transaction(transaction, auction),
        amount=transaction.amount,
        total_change=transaction.amount * TOTAL_SIGNS.get(transaction.type, 0),
    )
    if transaction.reversed_at is None:
        return [entry]
    reversal = replace(
        entry,
        time=transaction.reversed_at,
        label="Withdrawal returned",
        total_change=-entry.total_change,
    )
    return [entry, reversal]


def _describe_transaction(transaction: WalletTransaction, auction: Auction | None) -> str:
    """Start with fixed text, so that a spreadsheet never reads typed text as a formula."""
    if auction is not None:
        return f"Lot {auction.lot_number}: {auction.vehicle_name}"
    return f"UTR {transaction.bank_reference}" if transaction.bank_reference else ""


def _encode_csv(start: datetime, opening_total: int, entries: list[StatementEntry]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER_ROW)
    writer.writerow([_format_time(start), "Opening total", "", "", "", "", opening_total])
    total = opening_total
    for entry in entries:
        total += entry.total_change
        writer.writerow(
            [
                _format_time(entry.time),
                entry.label,
                entry.details,
                entry.amount,
                entry.amount if entry.total_change > 0 else "",
                entry.amount if entry.total_change < 0 else "",
                total,
            ]
        )
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _format_time(instant: datetime) -> str:
    return f"{instant.astimezone(INDIAN_STANDARD_TIME):%Y-%m-%d %H:%M}"
