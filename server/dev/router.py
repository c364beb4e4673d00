from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from dev.clock import AdjustableClock
from dev.mail import ConsoleMailSender
from dev.seed.accounts import SEED_ACCOUNTS
from motoboli.core.errors import NotFoundError
from motoboli.core.fields import Email
from motoboli.core.schemas import ApiModel
from motoboli.health.schemas import Health
from motoboli.scheduler import JobScheduler

MAXIMUM_ADVANCE_SECONDS = 366 * 24 * 3600


class MailedCode(ApiModel):
    email: str
    code: str


class DevLogin(ApiModel):
    email: str
    description: str


class ClockAdvanceRequest(ApiModel):
    seconds: Annotated[float, Field(ge=0, le=MAXIMUM_ADVANCE_SECONDS)]


def create_dev_router(
    clock: AdjustableClock, mail_sender: ConsoleMailSender, scheduler: JobScheduler
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/accounts")
    async def list_dev_logins() -> list[DevLogin]:
        return [
            DevLogin.model_validate(account) for account in SEED_ACCOUNTS if account.description
        ]

    @router.get("/codes")
    async def get_last_code(email: Email | None = None) -> MailedCode | None:
        """Return the last code of email or, without email, of any address."""
        codes = mail_sender.codes_by_email
        email = email or next(reversed(codes), None)
        if email is None:
            return None
        if email not in codes:
            raise NotFoundError("code")
        return MailedCode(email=email, code=codes[email])

    @router.post("/clock/advance")
    async def advance_clock(body: ClockAdvanceRequest) -> Health:
        clock.advance_time(body.seconds)
        await scheduler.run_all_jobs()
        return Health(server_time=clock.now())

    return router
