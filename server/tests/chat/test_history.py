import pytest

from sadu.chat import schemas
from sadu.core.pagination import Page
from tests.support.chat import (
    create_direct_chat,
    insert_history,
    list_items,
    list_messages,
    send_file,
    send_message,
    send_receipt,
    set_reaction,
)


async def list_all_items(client, path, **parameters):
    items, cursor = [], {}
    while True:
        page = (await client.get(path, params=parameters | cursor)).json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        cursor = {"cursor": page["nextCursor"]}


@pytest.mark.parametrize(
    ("parameters", "newest", "oldest"),
    [
        ({}, 120, 71),
        ({"before": 60}, 59, 10),
        ({"before": 20}, 19, 1),
        ({"after": 10}, 60, 11),
        ({"after": 100}, 120, 101),
        ({"around": 60}, 85, 36),
        ({"around": 2}, 50, 1),
        ({"around": 119}, 120, 71),
    ],
)
async def test_page_is_newest_first(sara, direct_id, parameters, newest, oldest):
    await insert_history(sara, direct_id, 120)

    messages = await list_messages(sara, direct_id, **parameters)

    assert [message["sequence"] for message in messages] == list(range(newest, oldest - 1, -1))


@pytest.mark.parametrize("path", ["/conversations/{}/messages", "/messages/search"])
async def test_cursor_visits_every_message_once(sara, direct_id, path):
    await insert_history(sara, direct_id, 120)

    messages = await list_all_items(sara, path.format(direct_id), query="message")

    assert [message["sequence"] for message in messages] == list(range(120, 0, -1))


@pytest.mark.parametrize(
    ("query", "match"),
    [("اداره", "وبالإدارةِ"), ("123", "١٢٣"), ("مشروع", "المشاريع"), ("report", "Reports"), ("50%", "50%")],
)
async def test_search_marks_the_match(sara, omar, direct_id, query, match):
    text = "Reports 50% المشاريع وبالإدارةِ ١٢٣"
    await send_message(sara, direct_id, text)
    await send_message(sara, direct_id, "Unrelated 500")

    (hit,) = await list_items(omar, "/messages/search", query=query)

    (match_range,) = hit["textMatches"]
    assert text[match_range["start"] : match_range["end"]] in match


async def test_search_finds_a_file_by_name(sara, direct_id):
    await send_file(sara, direct_id, "INV-2027-0042.pdf")

    (hit,) = await list_items(sara, "/messages/search", query="0042")

    assert hit["fileNameMatches"] == [{"start": 9, "end": 13}]


async def test_search_can_be_limited_to_one_conversation(sara, direct_id, group_id):
    for conversation_id in (direct_id, group_id):
        await send_message(sara, conversation_id, "budget")

    hits = await list_items(sara, "/messages/search", query="budget", conversationId=group_id)

    assert [hit["conversationId"] for hit in hits] == [group_id]


async def test_starred_list_starts_with_the_latest_star(sara, direct_id, clock):
    first, second = [await send_message(sara, direct_id) for _ in range(2)]

    for message in (second, first, first):
        clock.advance(seconds=1)
        await sara.put(f"/messages/{message['id']}/star")

    assert [item["id"] for item in await list_items(sara, "/messages/starred")] == [first["id"], second["id"]]


async def test_unstar_leaves_the_star_of_another_user(sara, omar, direct_id):
    message = await send_message(sara, direct_id)
    for client in (sara, omar):
        await client.put(f"/messages/{message['id']}/star")

    await sara.delete(f"/messages/{message['id']}/star")

    starred_ids = [await list_items(client, f"/conversations/{direct_id}/stars") for client in (sara, omar)]
    assert starred_ids == [[], [message["id"]]]


async def add_rows(sara, peer, group_id):
    await sara.post(f"/conversations/{group_id}/members", json={"memberIds": [peer.id]})
    for conversation_id in (group_id, await create_direct_chat(sara, peer)):
        original = await send_message(peer, conversation_id)
        reply = await send_file(sara, conversation_id, replyToId=original["id"])
        await sara.put(f"/messages/{reply['id']}/star")


@pytest.mark.parametrize(
    "path",
    [
        "/conversations",
        "/conversations/versions",
        "/conversations/{}/messages",
        "/conversations/{}/changes?afterVersion=0",
        "/conversations/{}/members",
        "/conversations/{}/shared?category=files",
        "/conversations/{}/stars",
        "/messages/search?query=plan",
        "/messages/starred",
    ],
)
async def test_statement_count_does_not_grow_with_rows(
    sara, group_id, create_user, sign_in, record_statements, path
):
    statement_counts, item_counts = [], []

    for _ in range(2):
        await add_rows(sara, await sign_in(await create_user()), group_id)
        with record_statements() as statements:
            response = await sara.get(path.format(group_id))
        statement_counts.append(len(statements))
        item_counts.append(len(response.json()["items"]))

    assert item_counts[1] > item_counts[0]
    assert statement_counts[1] == statement_counts[0]


async def test_page_equals_the_dump_of_its_schema(sara, omar, direct_id, clock):
    clock.advance(microseconds=1500)
    original = await send_file(sara, direct_id, text="@omar review")
    await send_message(omar, direct_id, replyToId=original["id"])
    await set_reaction(omar, original)
    await send_receipt(omar, original)

    page = (await sara.get(f"/conversations/{direct_id}/messages")).json()

    assert page == Page[schemas.Message].model_validate(page).model_dump(mode="json")


async def test_search_pages_through_old_messages(sara, direct_id, clock):
    for days in (300, 30, 1):
        await insert_history(sara, direct_id, 30)
        clock.advance(days=days)

    hits = await list_all_items(sara, "/messages/search", query="message")

    assert [hit["sequence"] for hit in hits] == list(range(90, 0, -1))
