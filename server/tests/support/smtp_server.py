"""A real SMTP server on a loopback port, with a certificate from a temporary authority."""

import asyncio
import email
import email.policy
import ssl
from collections import defaultdict
from contextlib import asynccontextmanager

import trustme
from aiosmtpd.smtp import SMTP

from tests.support.processes import TIMEOUT_SECONDS


class SmtpServer:
    """A client trusts this server when SSL_CERT_FILE names authority_path."""

    def __init__(self, authority_path):
        self.authority_path = authority_path
        self.port = None
        self.messages = []
        self.refused_recipients = set()
        self._queues_by_recipient = defaultdict(asyncio.Queue)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 - aiosmtpd's hook name
        if address in self.refused_recipients:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        (recipient,) = envelope.rcpt_tos
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        self._queues_by_recipient[recipient].put_nowait(message)
        return "250 OK"

    async def wait_for_message(self, recipient, subject_text=""):
        """Return the next unread message to recipient whose subject contains subject_text."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                message = await self._queues_by_recipient[recipient].get()
                if subject_text in message["Subject"]:
                    return message

    async def wait_for_code(self, recipient):
        message = await self.wait_for_message(recipient, "is your MotoBoli code")
        return message["Subject"].split()[0]


@asynccontextmanager
async def run_smtp_server(security="starttls", **smtp_options):
    """security is "starttls", "tls" or "none"; smtp_options go to aiosmtpd's SMTP."""
    authority = trustme.CA()
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    if security == "starttls":
        smtp_options |= {"tls_context": tls_context, "require_starttls": True}

    with authority.cert_pem.tempfile() as authority_path:
        smtp_server = SmtpServer(authority_path)
        listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(smtp_server, hostname="localhost", **smtp_options),
            host="127.0.0.1",
            port=0,
            ssl=tls_context if security == "tls" else None,
        )
        smtp_server.port = listener.sockets[0].getsockname()[1]
        try:
            yield smtp_server
        finally:
            listener.close()
