from sadu.attachments.models import Attachment
from tests.support.chat import (
    delete_message,
    edit_message,
    get_changes,
    get_conversation,
    list_items,
    list_messages,
    send_file,
    send_message,
    set_reaction,
)


async def test_edit_at_15_minutes_reaches_the_peer(sara, omar, direct_id, clock):
    message, socket = await send_message(sara, direct_id, "v1"), await omar.connect()
    clock.advance(minutes=15)

    await edit_message(sara, message, "v2")

    edited = (await socket.receive("message.updated"))["message"]
    assert (edited["text"], edited["editedAt"]) == ("v2", "2027-01-10T06:15:00Z")


async def test_edit_after_15_minutes_is_refused(sara, direct_id, clock):
    message = await send_message(sara, direct_id)
    clock.advance(minutes=15, seconds=1)

    assert (await edit_message(sara, message, "v2"))["code"] == "edit_window_expired"


async def test_only_the_sender_edits_or_deletes(sara, omar, direct_id):
    message = await send_message(sara, direct_id)

    replies = [await edit_message(omar, message, "v2"), await delete_message(omar, message)]

    assert [reply["code"] for reply in replies] == ["forbidden", "forbidden"]


async def test_edit_updates_quotes(sara, omar, direct_id):
    original = await send_message(sara, direct_id, "v1")
    reply = await send_message(omar, direct_id, "Agreed", replyToId=original["id"])

    await edit_message(sara, original, "v2")

    changes = await get_changes(omar, direct_id, reply["version"])
    assert changes["items"][1]["replyTo"]["text"] == "v2"


async def test_edit_updates_the_search_index(sara, direct_id):
    message = await send_message(sara, direct_id, "budget")

    await edit_message(sara, message, "invoice")

    hits = [await list_items(sara, "/messages/search", query=query) for query in ("budget", "invoice")]
    assert [len(items) for items in hits] == [0, 1]


async def test_deleted_message_takes_no_edit_reaction_or_star(sara, direct_id):
    message = await send_message(sara, direct_id)
    await delete_message(sara, message)

    replies = [
        await edit_message(sara, message, "v2"),
        await set_reaction(sara, message),
        (await sara.put(f"/messages/{message['id']}/star")).json(),
    ]

    assert {reply["code"] for reply in replies} == {"message_deleted"}


async def test_delete_erases_the_content_from_every_response(sara, omar, group_id):
    secret = await send_file(sara, group_id, "salaries.pdf", "@omar the salaries")
    await send_message(omar, group_id, "Got it", replyToId=secret["id"])
    await omar.put(f"/messages/{secret['id']}/star")
    paths = [
        "/conversations",
        f"/conversations/{group_id}/messages",
        f"/conversations/{group_id}/changes?afterVersion=0",
        f"/conversations/{group_id}/shared?category=files",
        "/messages/search?query=salaries",
        "/messages/starred",
    ]
    assert all(["salaries" in (await omar.get(path)).text for path in paths])

    await delete_message(sara, secret)

    assert [path for path in paths if "salaries" in (await omar.get(path)).text] == []


async def test_delete_removes_the_file(sara, omar, direct_id, runtime):
    message = await send_file(sara, direct_id)
    async with runtime.begin() as transaction:
        attachment = await transaction.session.get_one(Attachment, message["attachmentId"])

    await delete_message(sara, message)

    assert (await omar.get(message["attachment"]["url"])).status_code == 404
    assert not runtime.storage.get_path(attachment.storage_key).exists()


async def test_delete_removes_stars(sara, omar, direct_id):
    message = await send_message(sara, direct_id)
    await omar.put(f"/messages/{message['id']}/star")

    await delete_message(sara, message)

    assert await list_items(omar, "/messages/starred") == []


async def test_deleting_an_unread_message_corrects_the_badge(sara, omar, direct_id):
    await send_message(sara, direct_id)
    mention = await send_message(sara, direct_id, "@omar please review")

    await delete_message(sara, mention)

    conversation = await get_conversation(omar, direct_id)
    assert (conversation["unreadCount"], conversation["hasUnreadMention"]) == (1, False)


async def test_repeated_delete_is_answered_with_the_same_tombstone(sara, direct_id):
    message = await send_message(sara, direct_id)

    for _ in range(2):
        await delete_message(sara, message)

    first, second = await sara.list_events(sara.sockets[0], "message.deleted")
    assert first == second


async def test_reaction_lists_each_user_once(sara, omar, direct_id):
    message = await send_message(sara, direct_id)

    for client in (omar, omar, sara):
        await set_reaction(client, message)

    (reacted,) = await list_messages(sara, direct_id)
    assert reacted["reactions"] == [{"name": "like", "userIds": [omar.id, sara.id]}]


async def test_reaction_can_be_withdrawn(sara, omar, direct_id):
    message = await send_message(sara, direct_id)
    await set_reaction(omar, message)

    await set_reaction(omar, message, is_active=False)

    assert (await list_messages(sara, direct_id))[0]["reactions"] == []
