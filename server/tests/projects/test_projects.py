import uuid

import pytest

from sadu.projects.models import Project
from sadu.projects.service import update_project
from tests.support.projects import create_task, list_open_actions


async def list_project_names(client):
    return [project["name"] for project in (await client.get("/projects")).json()["items"]]


async def test_hub_lists_only_the_projects_of_the_user(omar, banking, data_center):
    assert await list_project_names(omar) == ["Banking"]


async def test_progress_is_the_fraction_of_done_tasks(sara, banking):
    tasks = [await create_task(sara, banking) for _ in range(4)]

    await sara.put(f"/tasks/{tasks[0]['id']}/status", json={"status": "done"})

    assert (await sara.get(f"/projects/{banking}")).json()["progress"] == 0.25


async def test_project_without_tasks_has_no_progress(sara, banking):
    assert (await sara.get(f"/projects/{banking}")).json()["progress"] == 0


async def test_members_are_listed_with_leads_first(sara, banking):
    members = (await sara.get(f"/projects/{banking}")).json()["members"]

    assert [(member["displayName"], member["isLead"]) for member in members] == [
        ("Layla", True),
        ("Omar", False),
        ("Sara", False),
    ]


@pytest.mark.parametrize("path", ["/projects/{}", "/projects/{}/tasks"])
async def test_project_is_not_found_for_non_members(noura, administrator, outsider, banking, path):
    responses = [await client.get(path.format(banking)) for client in (noura, administrator, outsider)]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_removed_member_loses_open_tasks_and_their_actions(sara, layla, banking, set_members):
    task = await create_task(layla, banking, assigneeId=sara.id)

    await set_members(banking, leads=[layla])

    assert (await layla.get(f"/tasks/{task['id']}")).json()["assignee"] is None
    assert await list_open_actions(sara) == []


async def test_archived_project_leaves_the_hub_and_pending_actions(runtime, sara, layla, banking):
    await create_task(layla, banking, assigneeId=sara.id)

    async with runtime.begin() as transaction:
        project = await transaction.session.get_one(Project, uuid.UUID(banking))
        await update_project(transaction, project, name="Banking", description="", is_archived=True)

    assert await list_project_names(sara) == []
    assert await list_open_actions(sara) == []


@pytest.mark.parametrize("path", ["/projects", "/tasks"])
async def test_statement_count_does_not_grow_with_rows(
    sara, banking, create_project, record_statements, path
):
    with record_statements() as statements_before:
        await sara.get(path)
    for name in "ABC":
        await create_task(sara, await create_project(name, members=[sara]), assigneeId=sara.id)

    with record_statements() as statements_after:
        await sara.get(path)

    assert len(statements_after) == len(statements_before)
