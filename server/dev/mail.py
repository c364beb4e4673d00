import re

from motoboli.mail.sender import Mail


def extract_code(mail: Mail) -> str | None:
    match = re.match(r"(\d{6}) is your", mail.subject)
    return match[1] if match else None


class ConsoleMailSender:
    """Prints each mail, and remembers the last code of each address, newest last."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_mail(self, recipient: str, mail: Mail) -> None:
        if code := extract_code(mail):
            self.codes_by_email.pop(recipient, None)
            self.codes_by_email[recipient] = code
            print(f"Code for {recipient}: {code}", flush=True)
        else:
            attachment = mail.csv_content.decode("utf-8-sig") if mail.csv_content else ""
            print(f"Mail to {recipient}: {mail.subject}\n{mail.body}\n{attachment}", flush=True)
