"""A real SMTP server on a loopback port, with a certificate from a temporary authority."""

# ruff: noqa: N802 - aiosmtpd names its hooks after SMTP commands

import asyncio
import email
import email.policy
import ssl
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage
from typing import Literal

import trustme
from aiosmtpd.smtp import SMTP, AuthenticatorType, Envelope, Session

from dev.processes import TIMEOUT_SECONDS


class SmtpServer:
    """A client trusts this server when SSL_CERT_FILE names authority_path."""

    def __init__(self, authority_path: str) -> None:
        self.authority_path = authority_path
        self.port = 0
        self.messages: list[EmailMessage] = []
        self.refused_recipients: set[str] = set()
        self._unread_messages: dict[str, asyncio.Queue[EmailMessage]] = defaultdict(asyncio.Queue)

    async def handle_RCPT(
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if address in self.refused_recipients:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        (recipient,) = envelope.rcpt_tos
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.messages.append(message)
        self._unread_messages[recipient].put_nowait(message)
        return "250 OK"

    async def wait_for_message(self, recipient: str, subject_text: str = "") -> EmailMessage:
        """Return the next unread message to recipient whose subject contains subject_text."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                message = await self._unread_messages[recipient].get()
                if subject_text in message["Subject"]:
                    return message

    async def wait_for_code(self, recipient: str) -> str:
        message = await self.wait_for_message(recipient, "is your MotoBoli code")
        return str(message["Subject"]).split()[0]


@asynccontextmanager
async def run_smtp_server(
    security: Literal["starttls", "tls", "none"] = "starttls",
    authenticator: AuthenticatorType | None = None,
) -> AsyncIterator[SmtpServer]:
    """Serve until the block ends. With an authenticator, clients must log in."""
    authority = trustme.CA()
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)

    with authority.cert_pem.tempfile() as authority_path:
        smtp_server = SmtpServer(authority_path)
        listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                smtp_server,
                hostname="localhost",
                tls_context=tls_context if security == "starttls" else None,
                require_starttls=security == "starttls",
                authenticator=authenticator,
                auth_required=authenticator is not None,
            ),
            host="127.0.0.1",
            port=0,
            ssl=tls_context if security == "tls" else None,
        )
        smtp_server.port = listener.sockets[0].getsockname()[1]
        try:
            yield smtp_server
        finally:
            listener.close()
