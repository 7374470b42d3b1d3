"""Durable mail: queued in the caller's transaction and retried until the SMTP server accepts it."""

import time
from dataclasses import asdict
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey
from sadu.core.mail import Mail, MailUnavailableError
from sadu.core.runtime import Runtime, Transaction

logger = structlog.get_logger()

MAX_RETRY_DELAY = timedelta(hours=1)
MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_QUEUE_AGE = timedelta(days=5)
# Below the job's interval, so that thousands of invitations occupy one worker process and not all of them.
MAX_RUN_SECONDS = 8


class QueuedMail(Base):
    __tablename__ = "queued_mails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    calendar: Mapped[str | None]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


def queue_mail(transaction: Transaction, mail: Mail) -> None:
    now = transaction.now
    transaction.session.add(QueuedMail(**asdict(mail), created_at=now, next_attempt_at=now))


async def deliver_queued_mail(runtime: Runtime) -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        async with runtime.begin() as transaction:
            queued_mail = await transaction.session.scalar(
                select(QueuedMail)
                .where(QueuedMail.next_attempt_at <= transaction.now)
                .order_by(QueuedMail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if queued_mail is None:
                return
            await attempt_delivery(transaction, queued_mail)


async def attempt_delivery(transaction: Transaction, queued_mail: QueuedMail) -> None:
    mail = Mail(queued_mail.recipient, queued_mail.subject, queued_mail.body, queued_mail.calendar)
    try:
        await transaction.runtime.mailer.send_mail(mail)
    except MailUnavailableError as error:
        age = transaction.now - queued_mail.created_at
        logger.warning("mail_delivery_failed", mail_id=str(queued_mail.id), reason=str(error))
        if age < MAX_QUEUE_AGE:
            queued_mail.next_attempt_at = transaction.now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
            return
    await transaction.session.delete(queued_mail)
