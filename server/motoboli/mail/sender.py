from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    subject: str
    body: str
    csv_filename: str | None = None
    csv_content: bytes | None = None


class MailDeliveryError(Exception):
    """The mail was not accepted. The message is safe to log: it holds no address or content."""


class MailSender(Protocol):
    async def send_mail(self, recipient: str, mail: Mail) -> None:
        """Deliver mail to the address recipient, or raise MailDeliveryError."""
