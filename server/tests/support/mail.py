from dev.mail import extract_code


class RecordingMailSender:
    def __init__(self):
        self.deliveries = []

    async def send_mail(self, recipient, mail):
        self.deliveries.append((recipient, mail))

    def list_mail(self, email):
        return [mail for recipient, mail in self.deliveries if recipient == email]

    def list_subjects(self, email):
        return [mail.subject for mail in self.list_mail(email)]

    def get_last_code(self, email):
        return [code for mail in self.list_mail(email) if (code := extract_code(mail))][-1]
