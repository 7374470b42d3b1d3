import json
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy

import aiofiles
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import get_data_directory
from sadu.core.mail import Mail


class AdjustableClock:
    """System time plus an offset, which sample data and browser tests move."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)


class ConsoleMailer:
    """Prints each mail, and appends it to a file that the API and the worker share."""

    def __init__(self, database_url: str) -> None:
        self.mailbox_path = get_data_directory(database_url) / "mailbox.jsonl"
        self.mailbox_path.parent.mkdir(parents=True, exist_ok=True)
        self.mailbox_path.touch()

    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        async with aiofiles.open(self.mailbox_path, "a") as mailbox:
            await mailbox.write(json.dumps(asdict(mail)) + "\n")

    async def check_connection(self) -> None:
        """The console is always available."""

    def read_mails(self) -> list[Mail]:
        return [Mail(**json.loads(line)) for line in self.mailbox_path.read_text().splitlines()]


class PrintingSmtpHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = next(part.get_content() for part in message.walk() if part.get_content_type() == "text/plain")
        print(json.dumps(asdict(Mail(envelope.rcpt_tos[0], message["subject"], body))), flush=True)
        return "250 OK"
