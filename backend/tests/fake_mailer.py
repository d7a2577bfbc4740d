from underhook.auth.mailer import MailError


class FakeMailer:
    def __init__(self):
        self.recipients = []
        self.last_code = None
        self.failing = False

    @property
    def incorrect_code(self):
        return "111111" if self.last_code == "000000" else "000000"

    async def send_code(self, email, code):
        self.last_code = code
        if self.failing:
            raise MailError("The fake mailer is failing")
        self.recipients.append(email)
