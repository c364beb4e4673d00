import logging

from motoboli.mail.sender import Mail, MailDeliveryError, MailSender

logger = logging.getLogger(__name__)


async def send_code_mail(mail_sender: MailSender, email: str, code: str) -> None:
    """Send code directly, because the outbox would store it in clear text.

    Run this after the response, so that SMTP latency does not reveal registered addresses.
    """
    mail = Mail(
        subject=f"{code} is your MotoBoli code",
        body=(
            f"Enter {code} in the MotoBoli app. It works once and expires in 10 minutes.\n\n"
            "Never share this code; our team will not ask for it. "
            "If you did not ask for a code, you can ignore this e-mail."
        ),
    )
    try:
        await mail_sender.send_mail(email, mail)
    except MailDeliveryError as error:
        logger.error("Sign-in code delivery failed: %s", error)
