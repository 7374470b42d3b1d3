import asyncio
import random

import pytest

from sadu.app import create_app
from sadu.chat import history
from tests.support.chat import (
    delete_message,
    edit_message,
    get_changes,
    get_conversation,
    list_messages,
    request_send,
    send_message,
    set_reaction,
)
from tests.support.server import serve_app

MESSAGE_EVENT_TYPES = ("message.new", "message.updated", "message.deleted")


def index_by_id(messages):
    return {message["id"]: message for message in messages}


async def apply_random_changes(clients, conversation_id, seed):
    """Each client sends, replies, edits, deletes and reacts, concurrently with the others."""
    messages = [await send_message(client, conversation_id) for client in clients]

    async def apply_changes(client, generator):
        for number in range(12):
            target = generator.choice(messages)
            match generator.choice(["send", "reply", "edit", "delete", "react"]):
                case "send":
                    messages.append(await send_message(client, conversation_id, f"Message {number}"))
                case "reply":
                    messages.append(await send_message(client, conversation_id, replyToId=target["id"]))
                case "edit":
                    await edit_message(client, target, f"Edit {number}")
                case "delete":
                    await delete_message(client, target)
                case "react":
                    await set_reaction(client, target, "heart", generator.random() < 0.7)

    await asyncio.gather(
        *(apply_changes(client, random.Random(f"{seed} {client.user.username}")) for client in clients)
    )


@pytest.mark.parametrize("seed", range(3))
async def test_old_state_plus_events_equals_fresh_state(sara, omar, noura, group_id, seed):
    await send_message(sara, group_id)
    state, socket = index_by_id(await list_messages(noura, group_id)), await noura.connect()
    cursor = (await get_conversation(noura, group_id))["version"]

    await apply_random_changes([sara, omar], group_id, seed)

    await noura.list_events(socket, "message.new")
    stamped = [event["message"] for event in socket.events if event["type"] in MESSAGE_EVENT_TYPES]
    for message in sorted(stamped, key=lambda message: message["version"]):
        assert message["version"] == cursor + 1
        state[message["id"]], cursor = message, message["version"]
    assert state == index_by_id(await list_messages(noura, group_id))
    assert cursor == (await get_conversation(noura, group_id))["version"]


@pytest.mark.parametrize("seed", range(3))
async def test_old_state_plus_changes_equals_fresh_state(sara, omar, noura, group_id, seed, monkeypatch):
    monkeypatch.setattr(history, "CHANGES_PAGE_SIZE", 3)
    state, changes = {}, {"version": 0, "hasMore": True}
    writing_task = asyncio.create_task(apply_random_changes([sara, omar], group_id, seed))

    is_last_pull = False
    while changes["hasMore"] or not is_last_pull:
        is_last_pull = writing_task.done()
        changes = await get_changes(noura, group_id, changes["version"])
        state |= index_by_id(changes["items"])

    await writing_task
    assert state == index_by_id(await list_messages(noura, group_id))


async def test_changes_made_while_the_peer_is_offline_are_pulled(sara, omar, direct_id):
    edited, deleted, unchanged = [await send_message(sara, direct_id) for _ in range(3)]

    await edit_message(sara, edited, "v2")
    await delete_message(sara, deleted)
    await send_message(sara, direct_id, "New")

    items = (await get_changes(omar, direct_id, unchanged["version"]))["items"]
    assert [(item["sequence"], item["text"], item["deleted"]) for item in items] == [
        (1, "v2", False),
        (2, None, True),
        (4, "New", False),
    ]


async def test_two_api_instances_serve_one_conversation(sara, omar, direct_id, settings, clock, mailer):
    async def send_messages(client):
        for number in range(20):
            await request_send(client, direct_id, f"{client.user.username} {number}")

    async with serve_app(create_app(settings, clock, mailer)) as second_url:
        sockets = [await sara.connect(), await omar.connect(second_url)]

        await asyncio.gather(send_messages(sara), send_messages(omar))

        for socket in sockets:
            messages = [(await socket.receive("message.new"))["message"] for _ in range(40)]
            assert sorted(message["sequence"] for message in messages) == list(range(1, 41))
