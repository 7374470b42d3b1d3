import re
from datetime import UTC, datetime, timedelta

from sadu.core.mail import MailUnavailableError

# A Sunday, 09:00 in Riyadh.
START_TIME = datetime(2027, 1, 10, 6, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.time = START_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.mails = []
        self.is_available = True

    async def check_connection(self):
        if not self.is_available:
            raise MailUnavailableError("The fake SMTP server is stopped")

    async def send_mail(self, mail):
        await self.check_connection()
        self.mails.append(mail)

    def get_last_code(self):
        return re.search(r"[0-9]{6}", self.mails[-1].body).group()
