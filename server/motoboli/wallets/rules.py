from motoboli.wallets.models import TransactionStatus, TransactionType

# The sign with which a posted transaction's amount enters Wallet.total and Wallet.held.
TOTAL_SIGNS = {
    TransactionType.TOP_UP: 1,
    TransactionType.REFUND: 1,
    TransactionType.WITHDRAWAL: -1,
    TransactionType.SETTLE: -1,
}
HELD_SIGNS = {
    TransactionType.HOLD: 1,
    TransactionType.RELEASE: -1,
    TransactionType.SETTLE: -1,
}


def is_posted(transaction_type: TransactionType, status: TransactionStatus) -> bool:
    """Return whether a transaction is part of the balance. A pending withdrawal already is."""
    if transaction_type == TransactionType.WITHDRAWAL:
        return status != TransactionStatus.FAILED
    return status == TransactionStatus.SUCCESS
