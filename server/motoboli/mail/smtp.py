import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

import aiosmtplib

from motoboli.core.clock import Clock
from motoboli.core.settings import SmtpSettings
from motoboli.mail.sender import Mail, MailDeliveryError

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailSender:
    """Sends over TLS only, with the server's certificate verified."""

    def __init__(self, settings: SmtpSettings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        # Built once, because loading the certificate authorities is slow.
        self._tls_context = ssl.create_default_context()

    async def send_mail(self, recipient: str, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(recipient, mail),
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                tls_context=self._tls_context,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise MailDeliveryError(_describe_error(error)) from None

    def _build_message(self, recipient: str, mail: Mail) -> EmailMessage:
        sender = Address("MotoBoli", addr_spec=self._settings.smtp_sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = recipient
        message["Subject"] = mail.subject
        message["Date"] = self._clock.now()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(f"{mail.body}\n\nThe MotoBoli team\n", cte="quoted-printable")
        if mail.csv_content is not None:
            message.add_attachment(
                mail.csv_content, maintype="text", subtype="csv", filename=mail.csv_filename
            )
        return message


def _describe_error(error: Exception) -> str:
    """Name the cause without a server reply or a header value, which can quote the recipient."""
    match error:
        case aiosmtplib.SMTPRecipientsRefused():
            return _describe_error(error.recipients[0])
        case aiosmtplib.SMTPResponseException():
            return f"{type(error).__name__}, SMTP code {error.code}"
        case aiosmtplib.SMTPException() | OSError():
            return f"{type(error).__name__}: {error}"
        case _:
            return type(error).__name__
