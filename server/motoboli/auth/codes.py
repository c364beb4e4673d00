"""One-time codes. Unknown addresses get a code row too, so no response tells them apart."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auth.errors import InvalidCodeError
from motoboli.auth.models import SignInCode
from motoboli.core.signing import Signer
from motoboli.rate_limits.models import LimitedAction
from motoboli.rate_limits.service import check_quota, consume_quota, record_event, reset_quota

CODE_LIFETIME = timedelta(minutes=10)
MAXIMUM_ATTEMPT_COUNT = 5


def hash_email(signer: Signer, email: str) -> str:
    return signer.create_signature("email", email)


async def request_code(session: AsyncSession, signer: Signer, email: str, now: datetime) -> str:
    await consume_quota(session, LimitedAction.CODE_REQUEST, hash_email(signer, email), now)
    return await issue_code(session, signer, email, now)


async def issue_code(session: AsyncSession, signer: Signer, email: str, now: datetime) -> str:
    """Return a new code for email, which replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": signer.create_signature("code", f"{email}:{code}"),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email_hash=hash_email(signer, email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    return code


async def redeem_code(
    session: AsyncSession, signer: Signer, email: str, code: str, now: datetime
) -> bool:
    """Consume a correct code. A wrong one returns False, so that the attempt is committed."""
    email_hash = hash_email(signer, email)
    await check_quota(session, LimitedAction.WRONG_CODE, email_hash, now)
    stored_code = await session.get(SignInCode, email_hash, with_for_update=True)
    if stored_code is None or now >= stored_code.expires_at:
        raise InvalidCodeError("That code has expired or was already used. Ask for a new one.")
    if stored_code.attempt_count >= MAXIMUM_ATTEMPT_COUNT:
        raise InvalidCodeError("Too many wrong tries for this code. Ask for a new one.")

    if not signer.is_signature_valid("code", f"{email}:{code}", stored_code.code_hash):
        stored_code.attempt_count += 1
        record_event(session, LimitedAction.WRONG_CODE, email_hash, now)
        return False
    await session.delete(stored_code)
    await reset_quota(session, LimitedAction.CODE_REQUEST, email_hash)
    return True


async def reset_sign_in_state(session: AsyncSession, signer: Signer, email: str) -> None:
    """Delete the code and the rate-limit history of email."""
    email_hash = hash_email(signer, email)
    await session.execute(delete(SignInCode).filter_by(email_hash=email_hash))
    await reset_quota(session, LimitedAction.CODE_REQUEST, email_hash)
    await reset_quota(session, LimitedAction.WRONG_CODE, email_hash)


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
