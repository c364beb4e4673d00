"""The job that deletes the expired rows of every feature."""

from motoboli.auth.codes import delete_expired_codes
from motoboli.auth.sessions import delete_expired_sessions
from motoboli.context import AppContext
from motoboli.idempotency.service import delete_expired_keys
from motoboli.mail.service import delete_expired_mail
from motoboli.rate_limits.service import delete_expired_events


async def delete_expired_rows(context: AppContext) -> None:
    for delete_rows in (
        delete_expired_codes,
        delete_expired_events,
        delete_expired_keys,
        delete_expired_mail,
        delete_expired_sessions,
    ):
        async with context.database.begin_transaction() as session:
            await delete_rows(session, context.clock.now())
