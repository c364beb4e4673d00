from datetime import datetime
from uuid import UUID

from motoboli.core.fields import Amount, OptionalShortText, Utr
from motoboli.core.pagination import PageQuery
from motoboli.core.schemas import ApiModel
from motoboli.partners.schemas import PartnerContact
from motoboli.wallets.models import TransactionStatus


class BankTransferListQuery(PageQuery):
    search: OptionalShortText = None


class BankTransferConfirmation(ApiModel):
    """The UTR and the amount as the bank statement shows them."""

    utr: Utr
    amount: Amount


class BankTransferItem(ApiModel):
    id: UUID
    amount: int
    status: TransactionStatus
    payment_reference: str
    claimed_utr: str | None
    updated_at: datetime
    partner: PartnerContact
