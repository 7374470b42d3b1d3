import asyncio
import uuid

import pytest

from tests.support.projects import create_task, list_activity_kinds, list_open_actions


@pytest.fixture
async def task_path(sara, layla, banking):
    """A task that layla has assigned to sara."""
    return f"/tasks/{(await create_task(layla, banking, assigneeId=sara.id))['id']}"


async def list_titles(client, **parameters):
    return [task["title"] for task in (await client.get("/tasks", params=parameters)).json()["items"]]


async def test_my_tasks_are_sorted_by_due_date_with_done_ones_last(sara, banking):
    due_dates = {"done": "2027-01-01", "undated": None, "later": "2027-02-01", "overdue": "2027-01-05"}
    tasks = [
        await create_task(sara, banking, title, assigneeId=sara.id, dueDate=due_date)
        for title, due_date in due_dates.items()
    ]
    await sara.put(f"/tasks/{tasks[0]['id']}/status", json={"status": "done"})

    assert await list_titles(sara) == ["overdue", "later", "undated", "done"]


async def test_my_tasks_exclude_those_of_colleagues(omar, task_path):
    assert await list_titles(omar) == []


async def test_status_filter_lists_only_that_status(sara, banking, task_path):
    await create_task(sara, banking, "Not started", assigneeId=sara.id)
    await sara.put(f"{task_path}/status", json={"status": "in_progress"})

    assert await list_titles(sara, status="todo") == ["Not started"]


async def test_pages_cover_every_task_once(sara, banking):
    expected_titles = [f"Task {index:02}" for index in range(52)]
    for title in expected_titles:
        await create_task(sara, banking, title, assigneeId=sara.id)

    first_page = (await sara.get("/tasks")).json()
    second_titles = await list_titles(sara, cursor=first_page["nextCursor"])

    assert [task["title"] for task in first_page["items"]] + second_titles == expected_titles


async def test_member_cannot_assign_a_colleague(sara, omar, banking):
    response = await sara.post(f"/projects/{banking}/tasks", json={"title": "A", "assigneeId": omar.id})

    assert response.json()["code"] == "forbidden"


async def test_lead_cannot_assign_a_non_member(layla, noura, banking):
    response = await layla.post(f"/projects/{banking}/tasks", json={"title": "A", "assigneeId": noura.id})

    assert response.json()["code"] == "assignee_not_member"


async def test_assignment_is_a_pending_action_of_the_assignee(sara, task_path):
    assert [f"/tasks/{action.ref_id}" for action in await list_open_actions(sara)] == [task_path]


async def test_concurrent_retries_create_and_assign_one_task(sara, layla, banking):
    fields = {"assigneeId": sara.id, "clientId": str(uuid.uuid4())}

    tasks = await asyncio.gather(*(create_task(layla, banking, **fields) for _ in range(3)))

    assert len({task["id"] for task in tasks}) == 1
    assert len(await list_open_actions(sara)) == 1


async def test_self_assignment_is_no_pending_action(sara, banking):
    await create_task(sara, banking, assigneeId=sara.id)

    assert await list_open_actions(sara) == []


@pytest.mark.parametrize("status", ["in_progress", "done"])
async def test_starting_or_finishing_closes_the_action(sara, task_path, status):
    await sara.put(f"{task_path}/status", json={"status": status})

    assert await list_open_actions(sara) == []


async def test_reassignment_moves_the_action(sara, omar, layla, task_path):
    await layla.put(task_path, json={"title": "Review limits", "assigneeId": omar.id})

    assert [len(await list_open_actions(client)) for client in (sara, omar)] == [0, 1]


async def test_reassigning_a_started_task_only_notifies(sara, omar, layla, task_path):
    await sara.put(f"{task_path}/status", json={"status": "in_progress"})

    await layla.put(task_path, json={"title": "Review limits", "assigneeId": omar.id})

    assert await list_activity_kinds(omar) == ["task_assignment_notice"]


async def test_deletion_closes_the_action(sara, layla, task_path):
    await layla.delete(task_path)

    assert await list_open_actions(sara) == []


async def test_only_the_creator_or_a_lead_edits_or_deletes(omar, task_path):
    responses = [await omar.put(task_path, json={"title": "Other"}), await omar.delete(task_path)]

    assert [response.status_code for response in responses] == [403, 403]


async def test_task_is_not_found_for_a_non_member(noura, task_path):
    responses = [await noura.get(task_path), await noura.put(f"{task_path}/status", json={"status": "done"})]

    assert [response.status_code for response in responses] == [404, 404]


async def test_status_change_reaches_the_other_members(sara, omar, task_path):
    socket = await omar.connect()

    await sara.put(f"{task_path}/status", json={"status": "done"})

    assert (await socket.receive("changed"))["topic"] == "projects"
