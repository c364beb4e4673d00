"""Monthly statements, mailed as CSV."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.core.clock import INDIAN_STANDARD_TIME
from motoboli.core.errors import ValidationFailedError
from motoboli.mail.models import MailCategory
from motoboli.mail.sender import Mail
from motoboli.mail.service import enqueue_mail
from motoboli.partners.errors import EmailUnconfirmedError
from motoboli.partners.models import Partner
from motoboli.rate_limits.models import LimitedAction
from motoboli.rate_limits.service import consume_quota
from motoboli.wallets.statement_csv import build_statement_csv


async def enqueue_statement(
    session: AsyncSession, partner: Partner, month: str, now: datetime
) -> None:
    """Mail the statement for month, given as YYYY-MM."""
    if not partner.is_email_confirmed:
        raise EmailUnconfirmedError
    month_start = datetime.strptime(month, "%Y-%m").replace(tzinfo=INDIAN_STANDARD_TIME)
    if month_start > now:
        raise ValidationFailedError({"month": "Choose this month or an earlier one"})
    await consume_quota(session, LimitedAction.STATEMENT_REQUEST, str(partner.id), now)
    mail = Mail(
        subject=f"Your MotoBoli statement for {month_start:%B %Y}",
        body=f"Your wallet statement for {month_start:%B %Y} is attached. Amounts are in rupees.",
        csv_filename=f"motoboli-statement-{month}.csv",
        csv_content=await build_statement_csv(session, partner.id, month_start),
    )
    await enqueue_mail(session, [partner.id], MailCategory.ACCOUNT, mail, now)
