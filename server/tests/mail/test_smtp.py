import pytest
from aiosmtpd.smtp import AuthResult

from dev.smtp_server import run_smtp_server
from motoboli.core.clock import SystemClock
from motoboli.core.settings import SmtpSettings
from motoboli.mail.sender import Mail, MailDeliveryError
from motoboli.mail.smtp import SmtpMailSender

RECIPIENT = "asha@example.com"
MAIL = Mail(subject="You won Lot 1042 for ₹1,20,000", body="सह्याद्री मोटर्स owes ₹1,08,000.")


@pytest.fixture
def create_sender(monkeypatch):
    def create_trusting_sender(smtp_server, authority_path=None, **settings):
        monkeypatch.setenv("SSL_CERT_FILE", authority_path or smtp_server.authority_path)
        smtp_settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            smtp_sender="team@example.com",
            **settings,
        )
        return SmtpMailSender(smtp_settings, SystemClock())

    return create_trusting_sender


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"mailer", b"correct"), handled=False)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mail_arrives_intact(create_sender, security):
    async with run_smtp_server(security) as server:
        await create_sender(server, smtp_security=security).send_mail(RECIPIENT, MAIL)

    (message,) = server.messages
    assert (message["From"], message["To"]) == ("MotoBoli <team@example.com>", RECIPIENT)
    assert message["Subject"] == MAIL.subject
    assert message.get_content().splitlines() == [MAIL.body, "", "The MotoBoli team"]


async def test_attachment_arrives_intact(create_sender):
    mail = Mail("Statement", "Attached.", "statement.csv", "Amount (₹)\r\n5000\r\n".encode())

    async with run_smtp_server() as server:
        await create_sender(server).send_mail(RECIPIENT, mail)

    (attachment,) = server.messages[0].iter_attachments()
    assert attachment.get_filename() == mail.csv_filename
    assert attachment.get_payload(decode=True) == mail.csv_content


async def test_sender_logs_in_with_its_credentials(create_sender):
    async with run_smtp_server(authenticator=authenticate_login) as server:
        sender = create_sender(server, smtp_username="mailer", smtp_password="correct")

        await sender.send_mail(RECIPIENT, MAIL)

    assert len(server.messages) == 1


async def test_wrong_password_is_a_delivery_error(create_sender):
    async with run_smtp_server(authenticator=authenticate_login) as server:
        sender = create_sender(server, smtp_username="mailer", smtp_password="wrong")

        with pytest.raises(MailDeliveryError, match="SMTP code 535"):
            await sender.send_mail(RECIPIENT, MAIL)


@pytest.mark.parametrize(("security", "expected_cause"), [("starttls", "STARTTLS"), ("tls", "SSL")])
async def test_server_without_tls_gets_no_mail(create_sender, security, expected_cause):
    async with run_smtp_server("none") as server:
        with pytest.raises(MailDeliveryError, match=expected_cause):
            await create_sender(server, smtp_security=security).send_mail(RECIPIENT, MAIL)

    assert server.messages == []


async def test_server_with_an_untrusted_certificate_gets_no_mail(create_sender):
    async with run_smtp_server() as server, run_smtp_server() as other_server:
        sender = create_sender(server, authority_path=other_server.authority_path)

        with pytest.raises(MailDeliveryError, match="certificate verify failed"):
            await sender.send_mail(RECIPIENT, MAIL)

    assert server.messages == []


async def test_error_for_a_refused_recipient_omits_the_address(create_sender):
    async with run_smtp_server() as server:
        server.refused_recipients.add(RECIPIENT)

        with pytest.raises(MailDeliveryError) as error_info:
            await create_sender(server).send_mail(RECIPIENT, MAIL)

    assert str(error_info.value) == "SMTPRecipientRefused, SMTP code 550"
