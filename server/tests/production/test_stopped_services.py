"""A stopped mail server gives a clear error, and a stopped worker does its work when it returns."""

import asyncio

import pytest
from sqlalchemy import update

from sadu.core.mail import Mail
from sadu.core.mail_queue import queue_mail
from sadu.meetings.models import Meeting
from tests.support.auth import wait_for_challenge
from tests.support.documents import get_error, list_items, search_names, upload_document
from tests.support.meetings import schedule_meeting
from tests.support.processes import TIMEOUT_SECONDS, wait_until


@pytest.mark.parametrize("path", ["/auth/login", "/auth/password/forgot"])
async def test_request_for_a_code_is_refused_until_the_mail_server_returns(
    runtime, anonymous, create_user, smtp_server, path
):
    await create_user("sara", password="password", requires_one_time_code=True)
    body = {"username": "sara", "password": "password"}
    smtp_server.stop()
    refusal = await anonymous.post(path, json=body)
    await smtp_server.start()

    await anonymous.post(path, json=body)

    await wait_for_challenge(runtime)
    [message] = smtp_server.messages
    assert (get_error(refusal), message["Subject"]) == ((503, "mail_unavailable"), "Your Sadu code")


async def test_work_that_fell_due_without_a_worker_is_done_when_one_starts(
    sara, omar, library, clock, run_command, smtp_server
):
    await upload_document(sara, await library.create_folder(writers=[sara]), "Notes.txt", b"Quarterly budget")
    await schedule_meeting(sara, omar, now=clock.now())
    async with sara.runtime.begin() as transaction:
        await transaction.session.execute(update(Meeting).values(pending_reminder_at=transaction.now))

    async def list_reminders():
        items = await list_items(omar, "/activity", type="notification")
        return [item["title"] for item in items if item["kind"] == "meeting_reminder"]

    async with run_command("worker"), run_command("scheduler"):
        mails = await wait_until(lambda: smtp_server.messages)
        reminders = await wait_until(list_reminders)
        names = await wait_until(lambda: search_names(sara, "budget"))

    assert (len(mails), len(reminders), names) == (1, 1, ["Notes.txt"])


async def test_mail_of_a_worker_that_is_killed_while_sending_is_sent_by_the_next(
    runtime, run_command, smtp_server, monkeypatch
):
    async with runtime.begin() as transaction:
        queue_mail(transaction, Mail("sara@example.com", "Subject", "Body"))
    is_sending = asyncio.Event()

    async def block_reply(*_arguments):
        is_sending.set()
        await asyncio.Future()

    async with run_command("scheduler"):
        with monkeypatch.context() as patch:
            patch.setattr(smtp_server, "handle_DATA", block_reply)
            async with run_command("worker"):
                await asyncio.wait_for(is_sending.wait(), TIMEOUT_SECONDS)
        async with run_command("worker"):
            messages = await wait_until(lambda: smtp_server.messages)

    assert [message["Subject"] for message in messages] == ["Subject"]
