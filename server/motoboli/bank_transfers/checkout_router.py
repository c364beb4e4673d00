"""The page on which a partner pays. The signature in its URL replaces the token."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute
from pydantic import TypeAdapter, ValidationError

from motoboli.bank_transfers import service
from motoboli.bank_transfers.gateway import CHECKOUT_PATH, BankTransferGateway
from motoboli.core.errors import NotFoundError
from motoboli.core.fields import Utr
from motoboli.dependencies import Context, ReadSession, RequestTime, WriteSession, get_context
from motoboli.payments.errors import UtrUsedError
from motoboli.payments.gateway import CHECKOUT_RETURN_PATH
from motoboli.payments.models import TopUp
from motoboli.payments.pages import TEMPLATES, render_page
from motoboli.payments.queries import get_top_up
from motoboli.payments.service import lock_top_up
from motoboli.wallets.models import TransactionStatus

UTR_ADAPTER = TypeAdapter[str](Utr)


class CheckoutPageRoute(APIRoute):
    """Answers an invalid URL with a page, because the web view would show an error's JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                context = await get_context(request)
                return render_page(
                    TEMPLATES.get_template("invalid_link.html"),
                    HTTPStatus.NOT_FOUND,
                    support_phone=context.settings.support_phone,
                )

        return handle_page_request


router = APIRouter(route_class=CheckoutPageRoute, include_in_schema=False)


async def require_signed_checkout(
    top_up_id: UUID, context: Context, signature: str = ""
) -> BankTransferGateway:
    gateway = context.payment_gateway
    if not isinstance(gateway, BankTransferGateway):
        raise NotFoundError("page")
    if not gateway.is_checkout_signature_valid(top_up_id, signature):
        raise NotFoundError("top-up")
    return gateway


Gateway = Annotated[BankTransferGateway, Depends(require_signed_checkout)]


@router.get(CHECKOUT_PATH)
async def show_checkout_page(top_up_id: UUID, gateway: Gateway, session: ReadSession) -> Response:
    top_up = await get_top_up(session, top_up_id)
    if top_up.status == TransactionStatus.SUCCESS:
        return RedirectResponse(CHECKOUT_RETURN_PATH, HTTPStatus.SEE_OTHER)
    return _render_checkout(gateway, top_up, top_up.claimed_utr or "")


@router.post(CHECKOUT_PATH)
async def submit_utr(
    top_up_id: UUID,
    gateway: Gateway,
    session: WriteSession,
    now: RequestTime,
    utr: Annotated[str, Form()] = "",
) -> Response:
    top_up = await lock_top_up(session, top_up_id)
    if top_up.status == TransactionStatus.SUCCESS:
        return RedirectResponse(CHECKOUT_RETURN_PATH, HTTPStatus.SEE_OTHER)
    try:
        await service.report_transfer(session, top_up, UTR_ADAPTER.validate_python(utr), now)
    except ValidationError as error:
        return _render_checkout(gateway, top_up, utr, error.errors()[0]["msg"])
    except UtrUsedError as error:
        return _render_checkout(gateway, top_up, utr, error.message)
    return RedirectResponse(CHECKOUT_RETURN_PATH, HTTPStatus.SEE_OTHER)


def _render_checkout(
    gateway: BankTransferGateway, top_up: TopUp, utr: str, error: str | None = None
) -> Response:
    return render_page(
        TEMPLATES.get_template("bank_transfer.html"),
        top_up=top_up,
        settings=gateway.settings,
        upi_url=gateway.build_upi_url(top_up.amount, top_up.payment_reference),
        utr=utr,
        error=error,
    )
