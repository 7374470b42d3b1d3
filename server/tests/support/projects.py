"""Fixtures and requests that the project and timesheet tests share."""

import uuid

import pytest
from sqlalchemy import select

from sadu.activity.models import ActivityItem
from sadu.projects import service
from sadu.projects.models import Project

# The fake clock starts on this Sunday.
SUNDAY = "2027-01-10"


@pytest.fixture
async def layla(create_user, sign_in):
    return await sign_in(await create_user("layla"))


@pytest.fixture
async def khalid(create_user, sign_in):
    return await sign_in(await create_user("khalid"))


@pytest.fixture
def set_members(runtime, sara):
    async def set_project_members(project_id, *, members=(), leads=()):
        async with runtime.begin() as transaction:
            project = await transaction.session.get_one(Project, uuid.UUID(project_id))
            member_ids, lead_ids = ([client.user.id for client in clients] for clients in (members, leads))
            await service.set_project_members(transaction, sara.user, project, member_ids, lead_ids)

    return set_project_members


@pytest.fixture
def create_project(runtime, sara, set_members):
    async def create(name, **membership):
        async with runtime.begin() as transaction:
            project = await service.create_project(transaction, sara.user, name)
        await set_members(str(project.id), **membership)
        return str(project.id)

    return create


@pytest.fixture
async def banking(create_project, sara, omar, layla):
    """The id of a project that layla leads, with sara and omar."""
    return await create_project("Banking", members=[sara, omar], leads=[layla])


@pytest.fixture
async def data_center(create_project, sara, khalid):
    """The id of a project that khalid leads, with sara."""
    return await create_project("Data center", members=[sara], leads=[khalid])


async def list_activity(client, *conditions):
    async with client.runtime.begin() as transaction:
        query = select(ActivityItem).where(ActivityItem.user_id == client.user.id, *conditions)
        return list(await transaction.session.scalars(query))


async def list_open_actions(client):
    return await list_activity(client, ActivityItem.action_state == "open")


async def list_activity_kinds(client):
    return [item.kind for item in await list_activity(client)]


async def create_task(client, project_id, title="Review limits", **fields):
    response = await client.post(f"/projects/{project_id}/tasks", json={"title": title, **fields})
    return response.raise_for_status().json()


def build_entry(project_id, minutes=60, date=SUNDAY, **fields):
    return {"projectId": project_id, "minutes": minutes, "date": date, **fields}


async def log_time(client, *arguments, **fields):
    return await client.post("/time-entries", json=build_entry(*arguments, **fields))


async def get_week(client, day=SUNDAY):
    return (await client.get(f"/weeks/{day}/timesheet")).raise_for_status().json()


async def submit_week(client, day=SUNDAY):
    return await client.post(f"/weeks/{day}/timesheet/submit")


def list_day_minutes(items):
    return [(item["date"], item["minutes"]) for item in items]
