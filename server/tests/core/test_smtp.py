"""The production mailer against a real SMTP listener on loopback."""

import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from sadu.core.mail import Mail, MailUnavailableError, SmtpMailer


class Inbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_mailer(settings, inbox):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        yield SmtpMailer(
            settings.model_copy(update={"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_starttls": False})
        )


async def test_arabic_mail_arrives_intact(smtp_mailer, inbox):
    await smtp_mailer.send_mail(Mail("sara@example.com", "رمز التحقق", "مرحبًا <سارة>"))

    [message] = inbox.messages
    assert (message["To"].addresses[0].addr_spec, message["Subject"], message.get_body().get_content()) == (
        "sara@example.com",
        "رمز التحقق",
        "مرحبًا <سارة>",
    )


async def test_calendar_arrives_as_an_attachment(smtp_mailer, inbox):
    await smtp_mailer.send_mail(Mail("sara@example.com", "Meeting", "Body", calendar="BEGIN:VCALENDAR"))

    [attachment] = inbox.messages[0].iter_attachments()
    assert (attachment.get_content_type(), attachment.get_content()) == ("text/calendar", "BEGIN:VCALENDAR")


async def test_line_break_in_the_subject_adds_no_header(smtp_mailer, inbox):
    await smtp_mailer.send_mail(Mail("sara@example.com", "Budget\r\nX-Added: 1", "Body"))

    assert inbox.messages[0]["Subject"] == "Budget X-Added: 1"


async def test_refused_mail_raises(smtp_mailer, inbox):
    inbox.reply = "451 Try again later"

    with pytest.raises(MailUnavailableError):
        await smtp_mailer.send_mail(Mail("sara@example.com", "Subject", "Body"))
