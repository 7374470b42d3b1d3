import asyncio

import pytest

from sadu.chat import schemas
from tests.support.chat import (
    create_direct_chat,
    create_group,
    get_conversation,
    list_items,
    request_frame,
    send_message,
    send_receipt,
)


async def test_pair_has_one_direct_chat(sara, omar):
    conversation_ids = await asyncio.gather(create_direct_chat(sara, omar), create_direct_chat(omar, sara))

    assert conversation_ids[0] == conversation_ids[1]


async def test_direct_chat_names_the_peer(sara, omar, direct_id):
    peers = [(await get_conversation(client, direct_id))["peer"]["id"] for client in (sara, omar)]

    assert peers == [omar.id, sara.id]


@pytest.mark.parametrize("conversation_type", ["direct", "group"])
async def test_several_members_need_a_titled_group(sara, omar, noura, conversation_type):
    body = {"type": conversation_type, "memberIds": [omar.id, noura.id]}

    response = await sara.post("/conversations", json=body)

    assert response.json()["code"] == "invalid_request"


async def test_member_of_another_organization_is_refused(sara, outsider):
    response = await sara.post("/conversations", json={"type": "direct", "memberIds": [outsider.id]})

    assert response.status_code == 404


async def test_members_learn_of_a_new_group(sara, omar):
    socket = await omar.connect()

    group_id = await create_group(sara, omar)

    assert (await socket.receive("conversation.changed"))["conversationId"] == group_id


async def test_list_starts_with_the_latest_message(sara, omar, direct_id, group_id, clock):
    clock.advance(minutes=1)
    message = await send_message(omar, direct_id)

    direct_chat, group = await list_items(sara, "/conversations")

    assert (direct_chat["lastMessage"], group["lastMessage"]) == (message, None)


async def test_versions_match_the_list(sara, omar, direct_id):
    await send_receipt(omar, await send_message(sara, direct_id))

    (version,) = await list_items(sara, "/conversations/versions")

    assert version.items() <= (await get_conversation(sara, direct_id)).items()


async def test_rename_increments_the_version(sara, omar, group_id):
    previous = await get_conversation(sara, group_id)

    await omar.patch(f"/conversations/{group_id}", json={"title": "فريق الجوال"})

    group = await get_conversation(sara, group_id)
    assert (group["title"], group["version"]) == ("فريق الجوال", previous["version"] + 1)


async def test_direct_chat_takes_no_more_members(sara, layla, direct_id):
    response = await sara.post(f"/conversations/{direct_id}/members", json={"memberIds": [layla.id]})

    assert response.status_code == 403


async def test_added_member_sees_the_history_without_a_badge(sara, layla, group_id):
    await send_message(sara, group_id, "Earlier")

    await sara.post(f"/conversations/{group_id}/members", json={"memberIds": [layla.id, sara.id]})

    group = await get_conversation(layla, group_id)
    assert (group["lastMessage"]["text"], group["unreadCount"], group["memberCount"]) == ("Earlier", 0, 4)


async def test_member_limit_is_enforced(sara, layla, group_id, monkeypatch):
    monkeypatch.setattr(schemas, "MAX_GROUP_MEMBERS", 3)

    response = await sara.post(f"/conversations/{group_id}/members", json={"memberIds": [layla.id]})

    assert response.json()["code"] == "group_too_large"


async def test_only_the_owner_removes_others(omar, noura, group_id):
    response = await omar.delete(f"/conversations/{group_id}/members/{noura.id}")

    assert response.status_code == 403


async def test_earliest_member_succeeds_an_owner_who_leaves(sara, omar, group_id):
    await sara.delete(f"/conversations/{group_id}/members/{sara.id}")

    members = await list_items(omar, f"/conversations/{group_id}/members")

    assert {member["username"]: member["isOwner"] for member in members} == {"omar": True, "noura": False}


async def test_members_show_who_is_online(sara, omar, group_id):
    await omar.connect()

    members = await list_items(sara, f"/conversations/{group_id}/members")

    assert [member["username"] for member in members if member["isOnline"]] == ["omar"]


async def test_mute_and_pin_are_personal(sara, omar, direct_id):
    await sara.patch(f"/conversations/{direct_id}/preferences", json={"isMuted": True})
    await sara.patch(f"/conversations/{direct_id}/preferences", json={"isPinned": True})

    views = [await get_conversation(client, direct_id) for client in (sara, omar)]

    assert [(view["isMuted"], view["isPinned"]) for view in views] == [(True, True), (False, False)]


async def test_typing_reaches_the_other_members_only(sara, omar, direct_id):
    socket = await omar.connect()

    await request_frame(sara, "typing", conversationId=direct_id)

    assert (await socket.receive("typing"))["userId"] == sara.id
    assert await sara.list_events(sara.sockets[0], "typing") == []
