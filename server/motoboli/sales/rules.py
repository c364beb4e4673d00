from motoboli.core.errors import ConflictError
from motoboli.sales.models import SaleStatus

NEXT_STATUSES = {
    SaleStatus.PAYMENT_DUE: {SaleStatus.PAID, SaleStatus.FORFEITED, SaleStatus.REFUNDED},
    SaleStatus.PAID: {SaleStatus.COLLECTED, SaleStatus.REFUNDED},
}
UNFINISHED_STATUSES = tuple(NEXT_STATUSES)
# A vehicle whose sale has one of these statuses cannot be edited or relisted.
SOLD_STATUSES = (*UNFINISHED_STATUSES, SaleStatus.COLLECTED)


def check_transition(current_status: SaleStatus, next_status: SaleStatus) -> None:
    if next_status not in NEXT_STATUSES.get(current_status, ()):
        raise ConflictError(f"This sale is marked as {current_status.replace('_', ' ')}.")
