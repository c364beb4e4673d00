from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

# Every checkout ends by redirecting here, which tells the app to close its web view.
CHECKOUT_RETURN_PATH = "/checkout/return"


@dataclass(frozen=True)
class PaymentResult:
    top_up_id: UUID
    amount: int
    is_paid: bool


class PaymentGateway(Protocol):
    async def start_checkout(self, top_up_id: UUID, amount: int) -> str:
        """Return the absolute URL of a page that collects amount rupees."""

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        """Raise InvalidCallbackError unless the provider sent this request."""

    async def get_payment_result(self, top_up_id: UUID) -> PaymentResult | None:
        """Ask the provider for a payment's result. Return None while it has none."""
