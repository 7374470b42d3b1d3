import asyncio
import uuid

from sqlalchemy import text

from sadu.chat import conversations
from tests.support.chat import (
    delete_message,
    edit_message,
    forward_message,
    list_items,
    request_frame,
    request_send,
    send_file,
    send_message,
    send_receipt,
    set_reaction,
)


async def collect_error_codes(client, conversation_id, message):
    """Try every route and frame that names a conversation or a message."""
    path, star_path = f"/conversations/{conversation_id}", f"/messages/{message['id']}/star"
    responses = [
        *[
            await client.get(path + suffix)
            for suffix in (
                "",
                "/messages",
                "/members",
                "/stars",
                "/changes?afterVersion=0",
                "/shared?category=files",
            )
        ],
        await client.get("/messages/search", params={"query": "plan", "conversationId": conversation_id}),
        await client.get(message["attachment"]["url"]),
        await client.patch(path, json={"title": "Renamed"}),
        await client.patch(f"{path}/preferences", json={"isMuted": True}),
        await client.post(f"{path}/members", json={"memberIds": [client.id]}),
        await client.delete(f"{path}/members/{client.id}"),
        await client.put(star_path),
        await client.delete(star_path),
        await forward_message(client, message, conversation_id),
    ]
    replies = [
        await request_send(client, conversation_id),
        await edit_message(client, message, "v2"),
        await delete_message(client, message),
        await set_reaction(client, message),
        await send_receipt(client, message),
        await send_receipt(client, message, "message.delivered"),
        await request_frame(client, "typing", conversationId=conversation_id),
    ]
    return {body.get("code") for body in [*(response.json() for response in responses), *replies]}


async def remove_member(owner, member, conversation_id):
    await owner.delete(f"/conversations/{conversation_id}/members/{member.id}")


async def test_non_member_can_neither_read_nor_write(sara, layla, group_id):
    message = await send_file(sara, group_id)

    assert await collect_error_codes(layla, group_id, message) == {"not_found"}


async def test_other_organization_can_neither_read_nor_write(sara, outsider, group_id):
    message = await send_file(sara, group_id)

    assert await collect_error_codes(outsider, group_id, message) == {"not_found"}


async def test_removed_member_can_neither_read_nor_write(sara, omar, group_id):
    message = await send_file(omar, group_id)

    await remove_member(sara, omar, group_id)

    assert await collect_error_codes(omar, group_id, message) == {"not_found"}


async def test_invisible_message_cannot_be_forwarded(sara, noura, direct_id, group_id):
    message = await send_message(sara, direct_id)

    assert (await forward_message(noura, message, group_id)).status_code == 404


async def test_removed_member_gets_no_more_events(sara, omar, noura, group_id):
    own_message = await send_message(omar, group_id)
    socket = omar.sockets[0]
    await remove_member(sara, omar, group_id)
    await socket.receive("conversation.removed")
    await socket.receive("changed")

    await set_reaction(sara, own_message)
    await send_receipt(noura, await send_message(sara, group_id, "@omar after"))
    await request_frame(sara, "typing", conversationId=group_id)

    await omar.list_events(socket, "message.new")
    assert socket.events == []


async def test_removed_member_finds_nothing(sara, omar, group_id):
    message = await send_message(sara, group_id, "budget")
    await omar.put(f"/messages/{message['id']}/star")

    await remove_member(sara, omar, group_id)

    paths = ["/conversations", "/conversations/versions", "/messages/search", "/messages/starred"]
    assert [await list_items(omar, path, query="budget") for path in paths] == [[], [], [], []]


async def test_send_that_waits_for_a_removal_is_refused(sara, omar, group_id, runtime):
    await omar.connect()

    async with runtime.begin() as transaction:
        await conversations.remove_member(transaction, sara.user, uuid.UUID(group_id), omar.user.id)
        sending_task = asyncio.create_task(request_send(omar, group_id))
        await wait_for_lock_waiter(transaction)

    assert (await sending_task)["code"] == "not_found"


async def wait_for_lock_waiter(transaction):
    query = text("SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    async with asyncio.timeout(10):
        waiter_count = 0
        while not waiter_count:
            waiter_count = await transaction.session.scalar(query)
