from fastapi import APIRouter, BackgroundTasks, Depends

from motoboli.auth import codes, sessions
from motoboli.auth.code_mail import send_code_mail
from motoboli.auth.dependencies import CurrentSession, limit_client_requests
from motoboli.auth.errors import InvalidCodeError
from motoboli.auth.schemas import CodeRequest, SignInRequest, SignInResult
from motoboli.dependencies import Context, RequestTime, WriteSession
from motoboli.partners.queries import is_email_registered

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204, dependencies=[Depends(limit_client_requests)])
async def request_code(
    body: CodeRequest, context: Context, session: WriteSession, background_tasks: BackgroundTasks
) -> None:
    """Mail a one-time code. The response is the same for an unknown address."""
    code = await codes.request_code(session, context.signer, body.email, context.clock.now())
    if await is_email_registered(session, body.email):
        background_tasks.add_task(send_code_mail, context.mail_sender, body.email, code)


@router.post("/verify")
async def verify_code(body: SignInRequest, context: Context, now: RequestTime) -> SignInResult:
    """Exchange a code for a token, and confirm the address."""
    async with context.database.begin_transaction() as session:
        if await codes.redeem_code(session, context.signer, body.email, body.code, now):
            return await sessions.sign_in_partner(session, context.settings, body.email, now)
    # Raised after the commit, so that the wrong attempt stays counted.
    raise InvalidCodeError


@router.post("/sign-out", status_code=204)
async def sign_out(auth_session: CurrentSession, session: WriteSession) -> None:
    await sessions.revoke_session(session, auth_session)
