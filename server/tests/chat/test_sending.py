import asyncio
import uuid
from unittest.mock import AsyncMock

import pytest
from redis.exceptions import RedisError

from sadu.chat import schemas, sending
from tests.support.chat import (
    delete_message,
    forward_message,
    list_messages,
    list_texts,
    request_send,
    send_message,
)


async def test_peer_receives_the_message(sara, omar, direct_id):
    socket = await omar.connect()

    message = await send_message(sara, direct_id, 'مرحبا\n"Omar" \\ 👋')

    assert (await socket.receive("message.new"))["message"] == message
    assert message["text"] == 'مرحبا\n"Omar" \\ 👋'


async def test_retry_is_acknowledged_with_the_same_message(sara, direct_id):
    message = await send_message(sara, direct_id)

    repeated = await send_message(sara, direct_id, clientMessageId=message["clientMessageId"])

    assert [repeated] == [message] == await list_messages(sara, direct_id)


async def test_retry_does_not_reach_the_peer(sara, omar, direct_id):
    message = await send_message(sara, direct_id)
    socket = await omar.connect()

    await send_message(sara, direct_id, clientMessageId=message["clientMessageId"])

    assert await omar.list_events(socket, "message.new") == []


async def test_concurrent_retries_store_one_message(sara, direct_id):
    sockets = [await sara.connect() for _ in range(5)]
    frame = {"conversationId": direct_id, "clientMessageId": uuid.uuid4(), "kind": "text", "text": "Once"}

    replies = await asyncio.gather(*(socket.request("message.send", **frame) for socket in sockets))

    assert {reply["type"] for reply in replies} == {"ack"}
    assert await list_texts(sara, direct_id) == ["Once"]


async def test_two_senders_may_use_the_same_client_message_id(sara, omar, direct_id):
    message = await send_message(sara, direct_id, "A")

    await send_message(omar, direct_id, "B", clientMessageId=message["clientMessageId"])

    assert await list_texts(sara, direct_id) == ["A", "B"]


async def test_frames_of_one_socket_keep_their_order(sara, direct_id):
    socket = await sara.connect()
    texts = ["A", "@omar B", "C"]

    for text in texts:
        await socket.send(
            "message.send", conversationId=direct_id, clientMessageId=uuid.uuid4(), kind="text", text=text
        )
    await socket.request("ping")

    assert await list_texts(sara, direct_id) == texts


async def test_refused_send_does_not_affect_concurrent_ones(sara, omar, layla, direct_id):
    clients = [sara, layla, omar]
    for client in clients:
        await client.connect()

    replies = await asyncio.gather(*(request_send(client, direct_id) for client in clients))

    assert [reply["type"] for reply in replies] == ["ack", "error", "ack"]


@pytest.mark.parametrize(
    "fields",
    [{"text": " "}, {"text": "x" * 10_001}, {"text": "a\0b"}, {"kind": "file"}, {"kind": "call"}],
    ids=["blank", "too long", "NUL", "no attachment", "call"],
)
async def test_invalid_message_is_refused(sara, direct_id, fields):
    reply = await request_send(sara, direct_id, **fields)

    assert reply["code"] == "invalid_request"


async def test_plain_message_takes_one_statement(sara, direct_id, record_statements):
    await sara.connect()

    with record_statements() as statements:
        await send_message(sara, direct_id)

    assert len(statements) == 1


async def test_reply_quotes_the_original(sara, omar, direct_id):
    original = await send_message(sara, direct_id, "Build 412 is on staging")

    quote = (await send_message(omar, direct_id, "Thanks", replyToId=original["id"]))["replyTo"]

    assert (quote["text"], quote["sender"], quote["sequence"]) == (original["text"], original["sender"], 1)


async def test_reply_cannot_quote_another_conversation(sara, direct_id, group_id):
    original = await send_message(sara, direct_id)

    reply = await request_send(sara, group_id, replyToId=original["id"])

    assert reply["code"] == "not_found"


async def test_forward_is_idempotent(sara, direct_id, group_id):
    original, client_message_id = await send_message(sara, direct_id, "Agenda"), str(uuid.uuid4())

    for _ in range(2):
        await forward_message(sara, original, group_id, client_message_id)

    (copy,) = await list_messages(sara, group_id)
    assert (copy["text"], copy["isForwarded"]) == ("Agenda", True)


async def test_deleted_message_cannot_be_forwarded(sara, direct_id, group_id):
    original = await send_message(sara, direct_id)
    await delete_message(sara, original)

    response = await forward_message(sara, original, group_id)

    assert response.json()["code"] == "message_deleted"


async def test_call_is_recorded_once(sara, omar, runtime):
    call_id, call = uuid.uuid4(), schemas.MessageCall(media="video", outcome="ended", duration_sec=95)

    for _ in range(2):
        async with runtime.begin() as transaction:
            conversation_id = await sending.add_call_message(
                transaction, sara.user, omar.user.id, call_id, call
            )

    (message,) = await list_messages(omar, conversation_id)
    assert message["call"] == {"media": "video", "outcome": "ended", "durationSec": 95}


async def test_message_is_stored_and_acknowledged_when_its_publication_fails(
    sara, direct_id, runtime, monkeypatch
):
    await sara.connect()
    monkeypatch.setattr(runtime.publisher, "publish", AsyncMock(side_effect=RedisError))

    message = await send_message(sara, direct_id)

    assert await list_messages(sara, direct_id) == [message]
