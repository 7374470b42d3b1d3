import uuid
from contextlib import suppress

import pytest

from sadu.activity.service import add_activity_items, close_actions
from sadu.core.pagination import PAGE_SIZE
from tests.support.activity import SampleAction, SampleNotification, add_item, list_items


@pytest.mark.parametrize(("header", "expected"), [("ar-SA,ar;q=0.9", "ar"), ("en", "en"), ("fr", "en")])
async def test_text_follows_the_reader_language(sara, header, expected):
    await add_item(sara, SampleNotification())

    [item] = await list_items(sara, headers={"Accept-Language": header})

    assert (item["title"], item["body"]) == (f"{expected} title Budget", f"{expected} body")


async def test_items_of_other_users_are_not_listed(sara, omar):
    await add_item(omar, SampleNotification())

    assert await list_items(sara) == []


async def test_pages_cover_items_of_one_instant_once(sara):
    ref_ids = {str(await add_item(sara, SampleNotification())) for _ in range(PAGE_SIZE + 2)}

    first_page = (await sara.get("/activity")).json()
    second_page = (await sara.get("/activity", params={"cursor": first_page["nextCursor"]})).json()

    assert sorted(item["refId"] for item in first_page["items"] + second_page["items"]) == sorted(ref_ids)


async def test_statement_count_does_not_grow_with_items(sara, record_statements):
    for _ in range(5):
        await add_item(sara, SampleNotification())

    with record_statements() as statements:
        await list_items(sara)

    assert len(statements) == 2


async def test_only_the_selected_item_becomes_read(sara, clock):
    await add_item(sara, SampleNotification())
    clock.advance(minutes=1)
    await add_item(sara, SampleNotification())
    newest_item, _ = await list_items(sara)

    await sara.post("/activity/read", json={"itemIds": [newest_item["id"]]})

    assert [item["read"] for item in await list_items(sara)] == [True, False]


async def test_item_of_another_user_stays_unread(sara, omar):
    await add_item(omar, SampleNotification())
    [item] = await list_items(omar)

    await sara.post("/activity/read", json={"itemIds": [item["id"]]})

    assert await list_items(omar) == [item]


async def test_mark_all_read_leaves_actions_in_the_counts(sara):
    await add_item(sara, SampleNotification())
    await add_item(sara, SampleAction())

    await sara.post("/activity/read-all")

    counts = (await sara.get("/activity/counts")).json()
    assert counts == {"unreadNotifications": 0, "openActions": 1, "unreadAnnouncements": 0}


async def test_reading_notifies_the_other_devices(sara, sign_in):
    await add_item(sara, SampleNotification())
    tablet_socket = await (await sign_in(sara.user)).connect()

    await sara.post("/activity/read-all")

    assert (await tablet_socket.receive("changed"))["topic"] == "activity"


async def test_closed_action_leaves_the_list(sara, runtime):
    ref_id = await add_item(sara, SampleAction())

    async with runtime.begin() as transaction:
        await close_actions(transaction, ref_id)

    assert await list_items(sara, "action") == []


async def test_action_stays_open_when_its_transaction_rolls_back(sara, runtime):
    ref_id = await add_item(sara, SampleAction())

    with suppress(ValueError):
        async with runtime.begin() as transaction:
            await close_actions(transaction, ref_id)
            raise ValueError("The change of the subject failed")

    assert [item["actionState"] for item in await list_items(sara, "action")] == ["open"]


async def test_new_item_is_pushed_in_both_languages(sara):
    socket = await sara.connect()

    ref_id = await add_item(sara, SampleAction())

    assert await socket.receive("push") == {
        "type": "push",
        "notificationId": f"test.action:{ref_id}",
        "channel": "approvals",
        "refType": "document",
        "refId": str(ref_id),
        "ar": {"title": "ar title Budget", "body": "ar body"},
        "en": {"title": "en title Budget", "body": "en body"},
    }


async def test_rolled_back_item_is_not_pushed(sara, runtime):
    socket = await sara.connect()

    with suppress(ValueError):
        async with runtime.begin() as transaction:
            await add_activity_items(transaction, [sara.user.id], SampleNotification(), uuid.uuid4())
            raise ValueError("The change of the subject failed")

    assert await sara.list_events(socket, "push") == []
