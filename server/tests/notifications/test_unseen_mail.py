import asyncio
import uuid

import pytest

from sadu.activity.service import close_actions
from sadu.core.mail_queue import deliver_queued_mail
from sadu.notifications.digest import MAX_LINES
from sadu.notifications.tasks import mail_unseen_items
from tests.support.activity import SampleAction, SampleNotification, add_item


class ShortLivedNotification(SampleNotification):
    kind = "test.short_lived"
    is_mailed = False


@pytest.fixture
def collect_mails(runtime, clock, mailer):
    async def collect(after_minutes=15):
        """Advance the clock, run the jobs, and return every mail so far."""
        clock.advance(minutes=after_minutes)
        await mail_unseen_items(runtime)
        await deliver_queued_mail(runtime)
        return mailer.mails

    return collect


@pytest.fixture
async def direct_chat_id(omar, sara):
    return (await omar.post("/conversations", json={"type": "direct", "memberIds": [sara.id]})).json()["id"]


@pytest.fixture
async def group_id(omar, sara, noura):
    body = {"type": "group", "title": "Launch", "memberIds": [sara.id, noura.id]}
    return (await omar.post("/conversations", json=body)).json()["id"]


@pytest.fixture
async def send_as_omar(omar):
    socket = await omar.connect()
    return lambda conversation_id, text="confidential": socket.request(
        "message.send", conversationId=conversation_id, clientMessageId=uuid.uuid4(), kind="text", text=text
    )


async def read_first_message(client, conversation_id):
    await (await client.connect()).request("message.read", conversationId=conversation_id, sequence=1)


async def test_nothing_is_mailed_before_15_minutes(sara, collect_mails):
    await add_item(sara, SampleNotification())

    assert await collect_mails(after_minutes=14) == []


async def test_messages_and_items_share_one_mail(sara, direct_chat_id, send_as_omar, collect_mails):
    await send_as_omar(direct_chat_id)
    await send_as_omar(direct_chat_id)
    await add_item(sara, SampleAction())

    [mail] = await collect_mails()

    assert mail.recipient == "sara@example.com"
    assert "- New messages from \u2068Omar\u2069: 2\n- en title Budget\n" in mail.body


async def test_mail_holds_no_message_text(direct_chat_id, group_id, send_as_omar, collect_mails):
    await send_as_omar(direct_chat_id)
    await send_as_omar(group_id, "@sara confidential")

    [mail] = await collect_mails()

    assert "confidential" not in mail.subject + mail.body


async def test_mail_is_in_the_account_language(sara, direct_chat_id, send_as_omar, collect_mails):
    await sara.patch("/me", json={"locale": "ar"})
    await send_as_omar(direct_chat_id)

    [mail] = await collect_mails()

    assert "رسائل جديدة من \u2068Omar\u2069: ١" in mail.body


async def test_item_is_mailed_once(sara, collect_mails):
    await add_item(sara, SampleNotification())
    await collect_mails()

    assert len(await collect_mails(after_minutes=60)) == 1


async def test_overlapping_runs_send_one_mail(sara, runtime, clock, collect_mails):
    await add_item(sara, SampleNotification())
    clock.advance(minutes=15)

    await asyncio.gather(mail_unseen_items(runtime), mail_unseen_items(runtime))

    assert len(await collect_mails(after_minutes=0)) == 1


async def test_statement_count_does_not_grow_with_recipients(
    sara, omar, noura, runtime, clock, record_statements
):
    for client in (sara, omar, noura):
        await add_item(client, SampleNotification())
    clock.advance(minutes=15)

    with record_statements() as statements:
        await mail_unseen_items(runtime)

    assert len(statements) == 6


async def test_next_mail_waits_15_minutes(sara, clock, collect_mails):
    await add_item(sara, SampleNotification())
    clock.advance(minutes=1)
    await add_item(sara, SampleNotification())

    mail_counts = [len(await collect_mails(after_minutes=minutes)) for minutes in (14, 14, 1)]

    assert mail_counts == [1, 1, 2]


async def test_long_list_is_truncated(sara, collect_mails):
    for _ in range(MAX_LINES + 3):
        await add_item(sara, SampleNotification())

    [mail] = await collect_mails()

    assert "- Other items: 3\n" in mail.body


async def test_toggle_stops_the_mail(sara, collect_mails):
    await sara.patch("/me", json={"receivesUnseenMail": False})
    await add_item(sara, SampleNotification())

    assert await collect_mails() == []


async def test_read_item_is_not_mailed(sara, collect_mails):
    await add_item(sara, SampleNotification())
    await sara.post("/activity/read-all")

    assert await collect_mails() == []


async def test_closed_action_is_not_mailed(sara, runtime, collect_mails):
    ref_id = await add_item(sara, SampleAction())
    async with runtime.begin() as transaction:
        await close_actions(transaction, ref_id)

    assert await collect_mails() == []


async def test_short_lived_kind_is_not_mailed(sara, collect_mails):
    await add_item(sara, ShortLivedNotification())

    assert await collect_mails() == []


async def test_read_direct_message_is_not_mailed(sara, direct_chat_id, send_as_omar, collect_mails):
    await send_as_omar(direct_chat_id)
    await read_first_message(sara, direct_chat_id)

    assert await collect_mails() == []


async def test_muted_direct_chat_is_not_mailed(sara, direct_chat_id, send_as_omar, collect_mails):
    await sara.patch(f"/conversations/{direct_chat_id}/preferences", json={"isMuted": True})
    await send_as_omar(direct_chat_id)

    assert await collect_mails() == []


async def test_group_message_is_mailed_only_to_the_mentioned(sara, group_id, send_as_omar, collect_mails):
    await sara.patch(f"/conversations/{group_id}/preferences", json={"isMuted": True})
    await send_as_omar(group_id, "@sara please review")

    assert [mail.recipient for mail in await collect_mails()] == ["sara@example.com"]


async def test_read_mention_is_not_mailed(sara, group_id, send_as_omar, collect_mails):
    await send_as_omar(group_id, "@sara please review")
    await read_first_message(sara, group_id)

    assert await collect_mails() == []
