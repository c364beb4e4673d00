from collections.abc import Mapping
from uuid import UUID

from pydantic import TypeAdapter

from motoboli.core.signing import Signer
from motoboli.payments.errors import InvalidCallbackError
from motoboli.payments.gateway import PaymentResult

SIGNATURE_HEADER = "X-Fake-Signature"
RESULT_ADAPTER = TypeAdapter(PaymentResult)


class FakeGateway:
    """Simulates a payment provider, with signed callbacks and a status lookup."""

    def __init__(self, public_url: str, signer: Signer) -> None:
        self.results: dict[UUID, PaymentResult] = {}
        self._public_url = public_url
        self._signer = signer

    async def start_checkout(self, top_up_id: UUID, amount: int) -> str:
        return f"{self._public_url}/dev/checkout/{top_up_id}"

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not self._signer.is_signature_valid("fake-callback", body.hex(), signature):
            raise InvalidCallbackError
        return RESULT_ADAPTER.validate_json(body)

    async def get_payment_result(self, top_up_id: UUID) -> PaymentResult | None:
        return self.results.get(top_up_id)

    def build_callback(self, result: PaymentResult) -> tuple[bytes, dict[str, str]]:
        """Return the body and the headers with which the provider would report result."""
        body = RESULT_ADAPTER.dump_json(result)
        return body, {SIGNATURE_HEADER: self._signer.create_signature("fake-callback", body.hex())}
