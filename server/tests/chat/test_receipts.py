import asyncio

from tests.support.chat import (
    get_conversation,
    list_messages,
    request_frame,
    send_message,
    send_receipt,
)


async def test_status_advances_from_sent_to_read(sara, omar, direct_id):
    messages = [await send_message(sara, direct_id) for _ in range(3)]

    await send_receipt(omar, messages[1], "message.delivered")
    await send_receipt(omar, messages[0])

    statuses = [(message["status"], message["readBy"]) for message in await list_messages(sara, direct_id)]
    assert statuses == [("sent", []), ("delivered", []), ("read", [omar.id])]


async def test_receipt_reaches_only_the_senders_that_it_newly_covers(sara, omar, noura, group_id):
    await send_receipt(noura, await send_message(omar, group_id))
    await omar.sockets[0].receive("receipt")

    await send_receipt(noura, await send_message(sara, group_id))

    receipts = [await client.list_events(client.sockets[0], "receipt") for client in (sara, omar)]
    assert [[receipt["readSequence"] for receipt in events] for events in receipts] == [[2], []]


async def test_read_receipt_follows_a_delivery_receipt(sara, omar, direct_id):
    message = await send_message(sara, direct_id)

    await send_receipt(omar, message, "message.delivered")
    await send_receipt(omar, message)

    receipts = await sara.list_events(sara.sockets[0], "receipt")
    assert [(event["deliveredSequence"], event["readSequence"]) for event in receipts] == [(1, 0), (1, 1)]


async def test_reading_clears_the_badge_on_the_other_device(sara, omar, direct_id, sign_in):
    tablet = await sign_in(omar.user)
    socket = await tablet.connect()

    await send_receipt(omar, await send_message(sara, direct_id))

    assert (await socket.receive("receipt"))["readSequence"] == 1
    assert (await get_conversation(tablet, direct_id))["unreadCount"] == 0


async def test_receipt_never_moves_backward(sara, omar, direct_id):
    first, second = [await send_message(sara, direct_id) for _ in range(2)]

    await send_receipt(omar, second)
    await send_receipt(omar, first)

    assert (await get_conversation(sara, direct_id))["othersReadSequence"] == 2


async def test_receipt_cannot_cover_future_messages(sara, omar, direct_id):
    await request_frame(omar, "message.read", conversationId=direct_id, sequence=99)

    await send_message(sara, direct_id)

    assert (await get_conversation(omar, direct_id))["unreadCount"] == 1


async def test_receipt_keeps_the_version(sara, omar, direct_id):
    message = await send_message(sara, direct_id)

    await send_receipt(omar, message)

    assert (await get_conversation(sara, direct_id))["version"] == message["version"]


async def test_own_messages_are_not_unread(sara, omar, direct_id):
    await send_message(sara, direct_id)

    assert [(await get_conversation(client, direct_id))["unreadCount"] for client in (sara, omar)] == [0, 1]


async def test_concurrent_receipts_are_all_stored(sara, omar, noura, group_id):
    message = await send_message(sara, group_id)

    await asyncio.gather(send_receipt(omar, message), send_receipt(noura, message))

    assert set((await list_messages(sara, group_id))[0]["readBy"]) == {omar.id, noura.id}


async def send_read_burst(client, conversation_id, last_sequence):
    socket = await client.connect()
    for sequence in range(1, last_sequence + 1):
        await socket.send("message.read", conversationId=conversation_id, sequence=sequence)
    return socket


async def test_frame_after_a_burst_of_receipts_waits_for_them(sara, omar, direct_id):
    for _ in range(20):
        await send_message(sara, direct_id)

    socket = await send_read_burst(omar, direct_id, 20)
    await socket.send("ping")
    await socket.receive("pong")

    assert (await get_conversation(omar, direct_id))["unreadCount"] == 0
