from datetime import datetime
from uuid import UUID

from motoboli.core.fields import AccountNumber, Amount, Ifsc, Name, Utr
from motoboli.core.schemas import ApiModel
from motoboli.idempotency.schemas import IdempotentRequest
from motoboli.partners.schemas import PartnerContact
from motoboli.wallets.models import TransactionStatus


class BankAccount(ApiModel):
    account_holder: Name
    account_number: AccountNumber
    ifsc: Ifsc


class FullWithdrawalRequest(BankAccount, IdempotentRequest):
    """A withdrawal of the whole available balance."""


class WithdrawalRequest(BankAccount, IdempotentRequest):
    amount: Amount


class WithdrawalCompletion(ApiModel):
    utr: Utr


class SavedBankAccount(ApiModel):
    """The account of the caller's latest completed withdrawal."""

    account: BankAccount | None


class WithdrawalDetail(BankAccount):
    id: UUID
    amount: int
    status: TransactionStatus
    is_first_payment: bool
    created_at: datetime


class WithdrawalItem(WithdrawalDetail):
    partner: PartnerContact
