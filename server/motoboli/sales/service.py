from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auctions.models import Auction
from motoboli.audit.service import record_action
from motoboli.bids.deposit import calculate_deposit
from motoboli.core.errors import ConflictError
from motoboli.notifications.service import notify_partners
from motoboli.partners.models import Partner
from motoboli.payments.bank_references import claim_bank_reference
from motoboli.sales.messages import build_status_notification, build_won_notification
from motoboli.sales.models import Sale, SaleStatus
from motoboli.sales.queries import lock_sale
from motoboli.sales.rules import check_transition
from motoboli.sales.schemas import SaleStatusRequest
from motoboli.wallets.models import TransactionType
from motoboli.wallets.service import lock_wallet, record_transaction


async def create_sale(
    session: AsyncSession, auction: Auction, winner_id: UUID, price: int, now: datetime
) -> None:
    """Settle the winner's hold as part payment of price. auction must be locked."""
    wallet = await lock_wallet(session, winner_id)
    deposit = calculate_deposit(price)
    amounts = {
        # A proxy bid holds the deposit on its maximum, which can exceed the deposit on price.
        TransactionType.RELEASE: auction.leader_deposit - deposit,
        TransactionType.SETTLE: deposit,
        # The minimum deposit can exceed a very low price.
        TransactionType.REFUND: deposit - price,
    }
    for transaction_type, amount in amounts.items():
        if amount > 0:
            record_transaction(session, wallet, transaction_type, amount, auction.id, now)

    sale = Sale(
        auction=auction,
        partner_id=winner_id,
        status=SaleStatus.PAYMENT_DUE,
        price=price,
        deposit=min(deposit, price),
        created_at=auction.end_at,
    )
    session.add(sale)
    await notify_partners(session, [winner_id], build_won_notification(sale), now)


async def set_sale_status(
    session: AsyncSession,
    operator: Partner,
    auction_id: UUID,
    request: SaleStatusRequest,
    now: datetime,
) -> Sale:
    sale = await lock_sale(session, auction_id)
    check_transition(sale.status, request.status)
    if request.previous_status not in (None, sale.status):
        raise ConflictError
    # The wallet lock also keeps erasure from reading the sale and the balance mid-change.
    wallet = await lock_wallet(session, sale.partner_id)
    sale.status = request.status
    if sale.status == SaleStatus.PAID:
        sale.paid_at = now
        if request.utr is not None:
            await claim_bank_reference(session, request.utr, auction_id)
    else:
        sale.finished_at = now
    if sale.status == SaleStatus.REFUNDED:
        record_transaction(session, wallet, TransactionType.REFUND, sale.deposit, auction_id, now)

    record_action(session, operator, f"mark_sale_{sale.status}", auction_id, now)
    await notify_partners(session, [sale.partner_id], build_status_notification(sale), now)
    return sale
