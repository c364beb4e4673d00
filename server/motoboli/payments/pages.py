"""Renders the checkout pages that the app shows in its web view."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, Template

from motoboli.core.formatting import format_rupees
from motoboli.payments.gateway import CHECKOUT_RETURN_PATH

TEMPLATES = Environment(
    loader=PackageLoader("motoboli.payments"), autoescape=True, undefined=StrictUndefined
)
TEMPLATES.filters["rupees"] = format_rupees

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    "Referrer-Policy": "no-referrer",
}


def render_page(template: Template, **variables: object) -> HTMLResponse:
    html = template.render(return_path=CHECKOUT_RETURN_PATH, **variables)
    return HTMLResponse(html, headers=PAGE_HEADERS)
