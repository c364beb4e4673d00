"""Session rows and the JWTs that name them."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from motoboli.auth.errors import AccountSuspendedError, InvalidCodeError
from motoboli.auth.models import AuthSession
from motoboli.auth.schemas import SignInResult
from motoboli.core.errors import UnauthenticatedError
from motoboli.core.settings import Settings
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.partners.queries import lock_partner_by_email
from motoboli.partners.schemas import PartnerProfile
from motoboli.realtime.service import publish_access_change

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"  # noqa: S105 - an algorithm name, not a secret

SELECT_UNEXPIRED_SESSION = (
    select(AuthSession)
    .options(joinedload(AuthSession.partner, innerjoin=True))
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


async def sign_in_partner(
    session: AsyncSession, settings: Settings, email: str, now: datetime
) -> SignInResult:
    """Start a session for the owner of email, who has just entered a correct code."""
    partner = await lock_partner_by_email(session, email)
    if partner is None:
        raise InvalidCodeError
    _check_not_suspended(partner)
    if not partner.is_email_confirmed:
        partner.is_email_confirmed = True
        # Whoever registered this address without owning it loses access here.
        await revoke_sessions(session, partner.id)
    return start_session(session, settings, partner, now)


def start_session(
    session: AsyncSession, settings: Settings, partner: Partner, now: datetime
) -> SignInResult:
    auth_session = AuthSession(id=uuid4(), partner_id=partner.id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {
        "sub": str(partner.auth_subject),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    token = jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return SignInResult(token=token, partner=PartnerProfile.model_validate(partner))


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str, now: datetime
) -> AuthSession:
    session_id = _decode_session_id(token, settings.secret_key.get_secret_value())
    parameters = {"session_id": session_id, "now": now}
    auth_session = await session.scalar(SELECT_UNEXPIRED_SESSION, parameters)
    if auth_session is None:
        raise UnauthenticatedError
    _check_not_suspended(auth_session.partner)
    return auth_session


async def revoke_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).filter_by(id=auth_session.id))
    publish_access_change(session, auth_session.partner_id)


async def revoke_sessions(session: AsyncSession, partner_id: UUID) -> None:
    await session.execute(delete(AuthSession).filter_by(partner_id=partner_id))
    publish_access_change(session, partner_id)


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at < now))


@lru_cache(maxsize=10_000)
def _decode_session_id(token: str, key: str) -> UUID:
    """Verify token's signature. Only that is cached: each request still reads the session row."""
    try:
        # PyJWT would compare exp with the system time; the session row is compared with now.
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None
    return UUID(claims["sid"])


def _check_not_suspended(partner: Partner) -> None:
    if partner.status == PartnerStatus.SUSPENDED:
        raise AccountSuspendedError(partner.suspension_reason)
