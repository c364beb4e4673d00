from collections.abc import Mapping
from urllib.parse import quote, urlencode, urljoin
from uuid import UUID

from motoboli.core.settings import BankTransferSettings
from motoboli.core.signing import Signer
from motoboli.payments.errors import InvalidCallbackError
from motoboli.payments.gateway import PaymentResult

CHECKOUT_PATH = "/checkout/bank-transfer/{top_up_id}"


class BankTransferGateway:
    """Collects top-ups in the platform's own bank account. An operator confirms each one."""

    def __init__(self, settings: BankTransferSettings, signer: Signer) -> None:
        self.settings = settings
        self._signer = signer

    async def start_checkout(self, top_up_id: UUID, amount: int) -> str:
        signature = self._signer.create_signature("checkout", str(top_up_id))
        path = CHECKOUT_PATH.format(top_up_id=top_up_id)
        return urljoin(self.settings.public_url, f"{path}?signature={signature}")

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        """No provider exists, so no callback is authentic."""
        raise InvalidCallbackError

    async def get_payment_result(self, top_up_id: UUID) -> PaymentResult | None:
        """Only an operator can read the bank statement."""
        return None

    def is_checkout_signature_valid(self, top_up_id: UUID, signature: str) -> bool:
        return self._signer.is_signature_valid("checkout", str(top_up_id), signature)

    def build_upi_url(self, amount: int, payment_reference: str) -> str:
        parameters = {
            "pa": self.settings.bank_upi_id,
            "pn": self.settings.bank_account_holder,
            "am": f"{amount}.00",
            "cu": "INR",
            "tn": payment_reference,
        }
        return f"upi://pay?{urlencode(parameters, safe='@', quote_via=quote)}"
