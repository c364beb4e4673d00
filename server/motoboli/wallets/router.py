from typing import Annotated

from fastapi import APIRouter, Query

from motoboli.auctions.models import Auction
from motoboli.auctions.schemas import DEPOSIT_RULE
from motoboli.auth.dependencies import VerifiedPartner
from motoboli.bids.queries import count_leading_bids
from motoboli.core.pagination import Page, PageQuery
from motoboli.dependencies import ReadSession, RequestTime, WriteSession
from motoboli.payments.queries import find_latest_top_up
from motoboli.wallets import queries, statements
from motoboli.wallets.models import Wallet, WalletTransaction
from motoboli.wallets.schemas import (
    StatementRequest,
    TransactionFields,
    TransactionItem,
    WalletSummary,
)

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.get("")
async def get_wallet(
    partner: VerifiedPartner, session: ReadSession, now: RequestTime
) -> WalletSummary:
    # Read the top-up first, so that a confirmed one is always included in the balance.
    latest_top_up = await find_latest_top_up(session, partner.id, now)
    wallet = await session.get_one(Wallet, partner.id)
    transactions = await queries.list_transactions(session, partner.id, PageQuery())
    return WalletSummary(
        partner_id=partner.id,
        total=wallet.total,
        held=wallet.held,
        available=wallet.available,
        leading_bid_count=await count_leading_bids(session, partner.id),
        deposit_rule=DEPOSIT_RULE,
        latest_top_up=latest_top_up,
        transactions=transactions.build_page(_build_transaction_item, now).items,
        server_time=now,
    )


@router.get("/transactions")
async def list_transactions(
    query: Annotated[PageQuery, Query()],
    partner: VerifiedPartner,
    session: ReadSession,
    now: RequestTime,
) -> Page[TransactionItem]:
    transactions = await queries.list_transactions(session, partner.id, query)
    return transactions.build_page(_build_transaction_item, now)


@router.post("/statements", status_code=204)
async def request_statement(
    body: StatementRequest, partner: VerifiedPartner, session: WriteSession, now: RequestTime
) -> None:
    await statements.enqueue_statement(session, partner, body.month, now)


def _build_transaction_item(
    transaction: WalletTransaction, auction: Auction | None
) -> TransactionItem:
    return TransactionItem(**TransactionFields.read_fields(transaction), auction=auction)
