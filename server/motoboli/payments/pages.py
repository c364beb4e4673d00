"""Renders the checkout pages that the app shows in its web view."""

from http import HTTPStatus
from secrets import token_urlsafe

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, Template

from motoboli.core.formatting import format_rupees
from motoboli.payments.gateway import CHECKOUT_RETURN_PATH

TEMPLATES = Environment(
    loader=PackageLoader("motoboli.payments"), autoescape=True, undefined=StrictUndefined
)
TEMPLATES.filters["rupees"] = format_rupees

CONTENT_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; form-action 'self'"
)


def render_page(
    template: Template, status_code: int = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    nonce = token_urlsafe()
    html = template.render(return_path=CHECKOUT_RETURN_PATH, script_nonce=nonce, **variables)
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": f"{CONTENT_POLICY}; script-src 'nonce-{nonce}'",
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(html, status_code, headers=headers)
