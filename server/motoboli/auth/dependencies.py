"""The kinds of caller that a route can require."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from motoboli.auth.errors import NotVerifiedError
from motoboli.auth.models import AuthSession
from motoboli.auth.sessions import authenticate_token
from motoboli.context import AppContext
from motoboli.core.errors import ForbiddenError, UnauthenticatedError
from motoboli.deletion.errors import DeletionPendingError
from motoboli.dependencies import Context
from motoboli.partners.models import Partner, PartnerStatus
from motoboli.rate_limits.clients import get_client_network
from motoboli.rate_limits.models import LimitedAction
from motoboli.rate_limits.service import consume_quota

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def load_auth_session(context: AppContext, token: str) -> AuthSession:
    """Authenticate in a session of its own, so that a queued request holds no connection."""
    async with context.database.open_read_session() as session:
        return await authenticate_token(session, context.settings, token, context.clock.now())


async def require_session(context: Context, credentials: Credentials) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError
    return await load_auth_session(context, credentials.credentials)


CurrentSession = Annotated[AuthSession, Depends(require_session)]


async def require_account(auth_session: CurrentSession) -> Partner:
    return auth_session.partner


async def require_verified_account(auth_session: CurrentSession) -> Partner:
    """Admit verified partners and operators."""
    if auth_session.partner.status != PartnerStatus.VERIFIED:
        raise NotVerifiedError
    return auth_session.partner


async def require_verified_partner(auth_session: CurrentSession) -> Partner:
    partner = await require_verified_account(auth_session)
    if partner.is_operator:
        raise NotVerifiedError
    return partner


async def require_active_partner(auth_session: CurrentSession) -> Partner:
    """Admit verified partners who have no open deletion request."""
    partner = await require_verified_partner(auth_session)
    if partner.removal_at is not None:
        raise DeletionPendingError
    return partner


async def require_operator(auth_session: CurrentSession) -> Partner:
    if not auth_session.partner.is_operator:
        raise ForbiddenError("Only operators can do this.")
    return auth_session.partner


async def limit_client_requests(context: Context, request: Request) -> None:
    """Count the request against its network in a separate transaction, so failures count."""
    network = get_client_network(request.client.host if request.client else "")
    subject = context.signer.create_signature("ip", network)
    async with context.database.begin_transaction() as session:
        await consume_quota(session, LimitedAction.CLIENT_REQUEST, subject, context.clock.now())


Account = Annotated[Partner, Depends(require_account)]
VerifiedAccount = Annotated[Partner, Depends(require_verified_account)]
VerifiedPartner = Annotated[Partner, Depends(require_verified_partner)]
ActivePartner = Annotated[Partner, Depends(require_active_partner)]
Operator = Annotated[Partner, Depends(require_operator)]
