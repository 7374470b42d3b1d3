"""The production mailer against a real SMTP listener on loopback."""

import pytest

from sadu.core.mail import Mail, MailUnavailableError, SmtpMailer
from sadu.core.mail_queue import deliver_queued_mail, queue_mail
from tests.support.smtp import SmtpServer


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    await server.start()
    yield server
    server.stop()


@pytest.fixture
def smtp_mailer(settings, smtp_server):
    return SmtpMailer(settings.model_copy(update=smtp_server.settings))


async def test_arabic_mail_arrives_intact(smtp_mailer, smtp_server):
    await smtp_mailer.send_mail(Mail("sara@example.com", "رمز التحقق", "مرحبًا <سارة>"))

    [message] = smtp_server.messages
    assert (message["To"].addresses[0].addr_spec, message["Subject"], message.get_body().get_content()) == (
        "sara@example.com",
        "رمز التحقق",
        "مرحبًا <سارة>",
    )


async def test_calendar_arrives_as_an_attachment(smtp_mailer, smtp_server):
    await smtp_mailer.send_mail(Mail("sara@example.com", "Meeting", "Body", calendar="BEGIN:VCALENDAR"))

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert (attachment.get_content_type(), attachment.get_content()) == ("text/calendar", "BEGIN:VCALENDAR")


async def test_line_break_in_the_subject_adds_no_header(smtp_mailer, smtp_server):
    await smtp_mailer.send_mail(Mail("sara@example.com", "Budget\r\nX-Added: 1", "Body"))

    assert smtp_server.messages[0]["Subject"] == "Budget X-Added: 1"


async def test_refused_mail_raises(smtp_mailer, smtp_server):
    smtp_server.reply = "451 Try again later"

    with pytest.raises(MailUnavailableError):
        await smtp_mailer.send_mail(Mail("sara@example.com", "Subject", "Body"))


async def test_queued_mail_arrives_once_after_a_stopped_server_returns(
    runtime, clock, smtp_mailer, smtp_server
):
    runtime.mailer = smtp_mailer
    async with runtime.begin() as transaction:
        queue_mail(transaction, Mail("sara@example.com", "Subject", "Body"))
    smtp_server.stop()
    await deliver_queued_mail(runtime)
    await smtp_server.start()

    for _ in range(2):
        clock.advance(minutes=1)
        await deliver_queued_mail(runtime)

    assert [message["Subject"] for message in smtp_server.messages] == ["Subject"]
