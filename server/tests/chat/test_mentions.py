import pytest
from sqlalchemy import select

from sadu.activity.models import ActivityItem
from tests.support.chat import (
    delete_message,
    edit_message,
    get_conversation,
    list_items,
    send_message,
    send_receipt,
)


async def list_notifications(runtime):
    async with runtime.begin() as transaction:
        items = await transaction.session.scalars(select(ActivityItem))
        return {str(item.user_id): item.parameters["excerpt"] for item in items}


@pytest.mark.parametrize("text", ["@omar راجع ملف Q3", "Thanks, @Omar.", "شكرا يا@omar، وصل"])
async def test_username_mentions_a_member(sara, omar, group_id, text):
    assert (await send_message(sara, group_id, text))["mentionUserIds"] == [omar.id]


@pytest.mark.parametrize("text", ["@layla is not a member", "mail sara@omar.example", "@omari"])
async def test_other_text_mentions_nobody(sara, layla, group_id, text):
    assert (await send_message(sara, group_id, text))["mentionUserIds"] == []


async def test_mention_marks_the_conversation_of_that_member(sara, omar, noura, group_id):
    await send_message(sara, group_id, "@omar please review")

    flags = [(await get_conversation(client, group_id))["hasUnreadMention"] for client in (omar, noura)]

    assert flags == [True, False]


async def test_mention_notifies_the_member(sara, omar, group_id, runtime):
    await send_message(sara, group_id, "@omar and @sara review")

    assert await list_notifications(runtime) == {omar.id: "@omar and @sara review"}


@pytest.mark.parametrize("username", ["omar", "noura"])
async def test_notifications_follow_an_edit(sara, omar, noura, group_id, runtime, username):
    message = await send_message(sara, group_id, "@omar v1")

    await edit_message(sara, message, f"@{username} v2")

    expected_id = {"omar": omar.id, "noura": noura.id}[username]
    assert await list_notifications(runtime) == {expected_id: f"@{username} v2"}


async def test_delete_removes_the_notification(sara, group_id, runtime):
    message = await send_message(sara, group_id, "@omar the salaries")

    await delete_message(sara, message)

    assert await list_notifications(runtime) == {}


async def test_reading_a_mention_marks_its_notification_read(sara, omar, group_id):
    first = await send_message(sara, group_id, "@omar first")
    await send_message(sara, group_id, "@omar second")

    await send_receipt(omar, first)

    items = await list_items(omar, "/activity", type="notification")
    assert {item["body"]: item["read"] for item in items} == {"@omar first": True, "@omar second": False}
