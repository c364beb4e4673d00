"""The fake gateway's side of a payment."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from uuid import UUID

import httpx
from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.gateway import FakeGateway
from motoboli.dependencies import Context, ReadSession
from motoboli.payments.gateway import CHECKOUT_RETURN_PATH, PaymentResult
from motoboli.payments.pages import TEMPLATES, render_page
from motoboli.payments.queries import get_top_up

TEMPLATE_PATH = Path(__file__).parent / "templates" / "fake_checkout.html"


def create_payment_router(gateway: FakeGateway) -> APIRouter:
    router = APIRouter(prefix="/dev")
    checkout_template = TEMPLATES.from_string(TEMPLATE_PATH.read_text())

    async def send_callback(
        request: Request, context: Context, top_up_id: UUID, *, is_paid: bool
    ) -> None:
        async with context.database.open_read_session() as session:
            top_up = await get_top_up(session, top_up_id)
        result = gateway.results[top_up_id] = PaymentResult(top_up_id, top_up.amount, is_paid)
        body, headers = gateway.build_callback(result)
        async with httpx.AsyncClient(transport=httpx.ASGITransport(request.app)) as client:
            url = f"{request.base_url}payments/callback"
            response = await client.post(url, content=body, headers=headers)
        response.raise_for_status()

    @router.post("/payments/{top_up_id}/confirm", status_code=204)
    async def confirm_payment(top_up_id: UUID, request: Request, context: Context) -> None:
        await send_callback(request, context, top_up_id, is_paid=True)

    @router.post("/payments/{top_up_id}/fail", status_code=204)
    async def fail_payment(top_up_id: UUID, request: Request, context: Context) -> None:
        await send_callback(request, context, top_up_id, is_paid=False)

    @router.get("/checkout/{top_up_id}")
    async def show_fake_checkout(top_up_id: UUID, session: ReadSession) -> HTMLResponse:
        return render_page(checkout_template, top_up=await get_top_up(session, top_up_id))

    @router.post("/checkout/{top_up_id}")
    async def submit_fake_checkout(
        top_up_id: UUID, is_paid: Annotated[bool, Form()], request: Request, context: Context
    ) -> RedirectResponse:
        await send_callback(request, context, top_up_id, is_paid=is_paid)
        return RedirectResponse(CHECKOUT_RETURN_PATH, HTTPStatus.SEE_OTHER)

    return router
