from fastapi import APIRouter, BackgroundTasks, Depends

from motoboli.auth.code_mail import send_code_mail
from motoboli.auth.codes import issue_code
from motoboli.auth.dependencies import Account, limit_client_requests
from motoboli.auth.schemas import SignInResult
from motoboli.auth.sessions import start_session
from motoboli.dependencies import Context, RequestTime, WriteSession
from motoboli.partners import service
from motoboli.partners.models import PartnerRole
from motoboli.partners.schemas import (
    EmailChangeRequest,
    PartnerDetails,
    PartnerProfile,
    RegistrationRequest,
)

router = APIRouter(tags=["partners"])


@router.post("/partners", status_code=201, dependencies=[Depends(limit_client_requests)])
async def register_partner(
    body: RegistrationRequest,
    context: Context,
    session: WriteSession,
    now: RequestTime,
    background_tasks: BackgroundTasks,
) -> SignInResult:
    """Create a pending partner, sign them in and mail a code that confirms their address."""
    code = await issue_code(session, context.signer, body.email, now)
    partner = await service.create_account(session, body, PartnerRole.PARTNER, now)
    background_tasks.add_task(send_code_mail, context.mail_sender, partner.email, code)
    return start_session(session, context.settings, partner, now)


@router.get("/me")
async def get_me(account: Account) -> PartnerProfile:
    return PartnerProfile.model_validate(account)


@router.put("/me")
async def resubmit_details(
    body: PartnerDetails, account: Account, session: WriteSession, now: RequestTime
) -> PartnerProfile:
    """Return a rejected partner to the verification queue with corrected details."""
    partner = await service.resubmit_details(session, account.id, body, now)
    return PartnerProfile.model_validate(partner)


@router.put("/me/email", dependencies=[Depends(limit_client_requests)])
async def change_email(
    body: EmailChangeRequest,
    account: Account,
    context: Context,
    session: WriteSession,
    now: RequestTime,
    background_tasks: BackgroundTasks,
) -> PartnerProfile:
    """Correct an unconfirmed address and mail a code to the new one."""
    # Lock order, as in sign-in: the code row, then the partner row.
    code = await issue_code(session, context.signer, body.email, now)
    partner = await service.change_unconfirmed_email(session, account.id, body.email, now)
    background_tasks.add_task(send_code_mail, context.mail_sender, partner.email, code)
    return PartnerProfile.model_validate(partner)
