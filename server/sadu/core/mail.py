import io
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.connection import Connection
from starlette.datastructures import Headers, UploadFile

from sadu.core.errors import ApiError
from sadu.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465


class MailUnavailableError(ApiError):
    code = "mail_unavailable"
    status_code = 503


@dataclass(frozen=True)
class Mail:
    """A plain-text mail. `calendar` is the content of an attached iCalendar file."""

    recipient: str
    subject: str
    body: str
    calendar: str | None = None


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise MailUnavailableError if the mail was not accepted."""

    async def check_connection(self) -> None:
        """Raise MailUnavailableError if no mail could be sent now."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        has_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_STARTTLS=settings.smtp_starttls and not has_implicit_tls,
                MAIL_SSL_TLS=has_implicit_tls,
                USE_CREDENTIALS=bool(settings.smtp_username),
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        with convert_smtp_errors():
            await self.client.send_message(build_message(mail))

    async def check_connection(self) -> None:
        with convert_smtp_errors():
            async with Connection(self.client.config):
                pass


@contextmanager
def convert_smtp_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:  # fastapi-mail, aiosmtplib and pydantic share no base class.
        raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from error


def build_message(mail: Mail) -> MessageSchema:
    attachments = []
    if mail.calendar is not None:
        headers = Headers({"content-type": "text/calendar"})
        content = io.BytesIO(mail.calendar.encode())
        attachments.append(UploadFile(content, filename="invite.ics", headers=headers))
    return MessageSchema.model_validate(
        {
            "recipients": [mail.recipient],
            # A line break in user text would otherwise start a new header.
            "subject": " ".join(mail.subject.split()),
            "body": mail.body,
            "subtype": MessageType.plain,
            "attachments": attachments,
        }
    )
