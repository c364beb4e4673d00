from motoboli.core.schemas import ApiModel


class QueueCounts(ApiModel):
    """The number of items that await an operator in each queue."""

    partners: int
    bank_transfers: int
    withdrawals: int
    sales: int
    deletions: int
