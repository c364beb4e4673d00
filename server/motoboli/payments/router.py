from pathlib import Path
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse, HTMLResponse

from motoboli.auth.dependencies import ActivePartner, VerifiedPartner
from motoboli.core.errors import NotFoundError
from motoboli.dependencies import Context, ReadSession, WriteSession
from motoboli.payments import queries, service
from motoboli.payments.gateway import CHECKOUT_RETURN_PATH
from motoboli.payments.pages import TEMPLATES, render_page
from motoboli.payments.schemas import TopUpDetail, TopUpRequest

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_HEADERS = {"Cache-Control": "public, max-age=2592000"}

router = APIRouter(tags=["payments"])


@router.post("/top-ups", status_code=201)
async def create_top_up(
    body: TopUpRequest, partner: ActivePartner, session: WriteSession, context: Context
) -> TopUpDetail:
    gateway = context.payment_gateway
    top_up = await service.create_top_up(session, gateway, partner.id, body, context.clock)
    return TopUpDetail.model_validate(top_up)


@router.get("/top-ups/{top_up_id}")
async def get_top_up(
    top_up_id: UUID, partner: VerifiedPartner, session: ReadSession
) -> TopUpDetail:
    top_up = await queries.get_top_up(session, top_up_id)
    if top_up.partner_id != partner.id:
        raise NotFoundError("top-up")
    return TopUpDetail.model_validate(top_up)


@router.post("/payments/callback", status_code=204)
async def receive_payment_callback(
    request: Request, session: WriteSession, context: Context
) -> None:
    """The payment provider calls this. The gateway defines the body and authenticates it."""
    result = context.payment_gateway.parse_callback(await request.body(), request.headers)
    await service.apply_payment_result(session, result, context.clock.now())


@router.get(CHECKOUT_RETURN_PATH, include_in_schema=False)
async def show_return_page() -> HTMLResponse:
    return render_page(TEMPLATES.get_template("return.html"))


@router.get("/checkout/fonts/inter-{weight}.woff2", include_in_schema=False)
async def get_checkout_font(weight: Literal["regular", "semibold"]) -> FileResponse:
    """Serve the app's typeface, reduced to basic Latin and the rupee sign."""
    path = FONT_DIRECTORY / f"inter-{weight}.woff2"
    return FileResponse(path, headers=FONT_HEADERS, media_type="font/woff2")
