"""Removes a partner's personal data. Bids, transactions and bank references remain, anonymous."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auth.codes import reset_sign_in_state
from motoboli.auth.sessions import revoke_sessions
from motoboli.core.signing import Signer
from motoboli.deletion.models import DeletionRequest, DeletionStatus
from motoboli.idempotency.models import IdempotencyKey
from motoboli.mail.models import OutboxEntry
from motoboli.notifications.models import Notification
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.partners.queries import lock_partner
from motoboli.wallets.models import WalletTransaction
from motoboli.watchlist.models import WatchlistEntry
from motoboli.withdrawals.models import Withdrawal

ERASED_NAME = "Deleted account"


async def erase_account(session: AsyncSession, signer: Signer, partner_id: UUID) -> None:
    """The partner's wallet must be locked."""
    # Lock order, as in sign-in: the code row, then the partner row.
    email = (await session.get_one(Partner, partner_id)).email
    await reset_sign_in_state(session, signer, email)
    _erase_partner_fields(await lock_partner(session, partner_id))
    await revoke_sessions(session, partner_id)

    statements = (
        delete(IdempotencyKey),
        delete(Notification),
        delete(OutboxEntry),
        delete(WatchlistEntry),
        update(WalletTransaction)
        .where(WalletTransaction.failure_reason.is_not(None))
        .values(failure_reason=None),
        update(Withdrawal).values(account_holder="", account_number="", ifsc=""),
        update(DeletionRequest).values(status=DeletionStatus.DONE),
    )
    for statement in statements:
        await session.execute(statement.filter_by(partner_id=partner_id))

    # An operator's key for a withdrawal that they filed holds a hash of the bank details.
    withdrawal_ids = select(Withdrawal.id).filter_by(partner_id=partner_id)
    await session.execute(
        delete(IdempotencyKey).where(IdempotencyKey.resource_id.in_(withdrawal_ids))
    )


def _erase_partner_fields(partner: Partner) -> None:
    partner.full_name = partner.business_name = ERASED_NAME
    partner.phone = partner.email = partner.city = ""
    partner.licence_no = partner.rejection_reason = partner.suspension_reason = None
    partner.is_email_confirmed = False
    partner.disabled_mail_categories = []
    partner.status = PartnerStatus.SUSPENDED
    partner.removal_at = None
    partner.is_erased = True
