from datetime import datetime
from typing import Annotated
from uuid import UUID

from motoboli.auctions.schemas import AuctionDetail, AuctionReference
from motoboli.core.fields import BlankAsNone, Utr
from motoboli.core.schemas import ApiModel
from motoboli.partners.schemas import PartnerContact
from motoboli.sales.models import SaleStatus


class SaleStatusRequest(ApiModel):
    """utr is the bank's reference for a payment, and applies only to the status paid.

    previousStatus, if given, must be the stored status; otherwise the answer is a conflict.
    """

    status: SaleStatus
    previous_status: SaleStatus | None = None
    utr: Annotated[Utr | None, BlankAsNone] = None


class SaleFields(ApiModel):
    """balance is price less deposit: the amount that the buyer pays outside the wallet."""

    auction_id: UUID
    status: SaleStatus
    price: int
    deposit: int
    balance: int
    created_at: datetime
    paid_at: datetime | None
    finished_at: datetime | None


class SaleDetail(SaleFields):
    auction: AuctionDetail
    support_phone: str


class SaleItem(SaleFields):
    auction: AuctionReference
    partner: PartnerContact


class SoldPrice(ApiModel):
    lot_number: int
    year: int
    kilometres: int
    price: int
    sold_at: datetime
