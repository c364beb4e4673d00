import hmac

from pydantic import SecretStr


class Signer:
    """Computes keyed hashes. A hash made for one purpose is never valid for another."""

    def __init__(self, secret_key: SecretStr) -> None:
        self._keyed_hmac = hmac.new(secret_key.get_secret_value().encode(), digestmod="sha256")

    def create_signature(self, purpose: str, message: str) -> str:
        signature = self._keyed_hmac.copy()
        signature.update(f"{purpose}:{message}".encode())
        return signature.hexdigest()

    def is_signature_valid(self, purpose: str, message: str, signature: str) -> bool:
        expected_signature = self.create_signature(purpose, message)
        return hmac.compare_digest(expected_signature.encode(), signature.encode())
