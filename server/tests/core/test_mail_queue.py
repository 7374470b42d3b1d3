from types import SimpleNamespace

import pytest

from sadu.core.mail import Mail
from sadu.core.mail_queue import MAX_RUN_SECONDS, deliver_queued_mail, queue_mail

MAIL = Mail("sara@example.com", "Subject", "Body")


@pytest.fixture(autouse=True)
async def queued_mail(runtime):
    async with runtime.begin() as transaction:
        queue_mail(transaction, MAIL)


async def test_queued_mail_is_delivered_once(runtime, mailer):
    await deliver_queued_mail(runtime)
    await deliver_queued_mail(runtime)

    assert mailer.mails == [MAIL]


async def test_run_at_its_time_limit_leaves_the_remaining_mail_to_the_next_run(runtime, mailer, monkeypatch):
    async with runtime.begin() as transaction:
        queue_mail(transaction, MAIL)
    # Each delivery takes the whole time limit.
    fake_time = SimpleNamespace(monotonic=lambda: len(mailer.mails) * MAX_RUN_SECONDS)
    monkeypatch.setattr("sadu.core.mail_queue.time", fake_time)

    await deliver_queued_mail(runtime)
    first_run_count = len(mailer.mails)
    await deliver_queued_mail(runtime)

    assert (first_run_count, len(mailer.mails)) == (1, 2)
