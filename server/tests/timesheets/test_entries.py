import asyncio
import uuid

import pytest

from sadu.users.models import Organization
from tests.support.projects import (
    SUNDAY,
    build_entry,
    create_task,
    get_week,
    list_day_minutes,
    log_time,
    submit_week,
)

CLIENT_ID = str(uuid.uuid4())


@pytest.fixture
async def entry_path(sara, banking):
    """Ten hours of sara's on Sunday."""
    return f"/time-entries/{(await log_time(sara, banking, 600)).json()['id']}"


async def test_week_holds_its_own_seven_days(sara, banking):
    for day in ("2027-01-09", SUNDAY, "2027-01-16", "2027-01-17"):
        await log_time(sara, banking, 30, day)

    week = await get_week(sara, "2027-01-13")

    assert list_day_minutes(week["entries"]) == [(SUNDAY, 30), ("2027-01-16", 30)]
    assert (week["weekStart"], week["state"], week["totalMinutes"]) == (SUNDAY, "draft", 60)


async def test_day_may_hold_exactly_24_hours(sara, data_center, entry_path):
    assert (await log_time(sara, data_center, 840)).status_code == 201


async def test_day_limit_counts_every_project(sara, data_center, entry_path):
    assert (await log_time(sara, data_center, 841)).json()["code"] == "day_limit_exceeded"


async def test_edit_does_not_count_the_replaced_minutes(sara, banking, entry_path):
    assert (await sara.put(entry_path, json=build_entry(banking, 1440))).json()["minutes"] == 1440


async def test_deleted_entry_leaves_the_week(sara, entry_path):
    await sara.delete(entry_path)

    assert (await get_week(sara))["entries"] == []


async def test_concurrent_retries_create_one_entry(sara, banking):
    responses = await asyncio.gather(*(log_time(sara, banking, 800, clientId=CLIENT_ID) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert (await get_week(sara))["totalMinutes"] == 800


async def test_retry_with_other_minutes_updates_the_entry(sara, banking):
    await log_time(sara, banking, 60, clientId=CLIENT_ID)

    await log_time(sara, banking, 90, clientId=CLIENT_ID)

    assert list_day_minutes((await get_week(sara))["entries"]) == [(SUNDAY, 90)]


async def test_client_id_of_a_colleague_creates_a_separate_entry(sara, omar, banking):
    await log_time(sara, banking, 60, clientId=CLIENT_ID)

    await log_time(omar, banking, 90, clientId=CLIENT_ID)

    assert [(await get_week(client))["totalMinutes"] for client in (sara, omar)] == [60, 90]


async def test_concurrent_entries_cannot_pass_24_hours(sara, banking):
    await asyncio.gather(*(log_time(sara, banking, 800) for _ in range(6)))

    assert (await get_week(sara))["totalMinutes"] == 800


async def test_entry_cannot_slip_into_a_week_during_its_submission(sara, banking, entry_path):
    requests = [log_time(sara, banking, 10) for _ in range(8)]
    requests.insert(4, submit_week(sara))

    await asyncio.gather(*requests)

    week = await get_week(sara)
    assert week["totalMinutes"] == week["reviews"][0]["minutes"]


async def test_submitted_week_is_read_only(sara, banking, entry_path):
    await submit_week(sara)

    responses = [
        await log_time(sara, banking),
        await sara.put(entry_path, json=build_entry(banking, date="2027-01-20")),
        await sara.delete(entry_path),
    ]

    assert [response.json()["code"] for response in responses] == ["week_submitted"] * 3


async def test_non_member_cannot_log_time(noura, banking):
    assert (await log_time(noura, banking)).status_code == 404


async def test_task_must_belong_to_the_project(sara, banking, data_center):
    task = await create_task(sara, data_center)

    assert (await log_time(sara, banking, taskId=task["id"])).status_code == 404


async def test_lead_cannot_delete_the_entry_of_a_member(layla, entry_path):
    assert (await layla.delete(entry_path)).status_code == 404


async def test_deleting_a_task_keeps_its_hours(sara, banking):
    task = await create_task(sara, banking)
    await log_time(sara, banking, 45, taskId=task["id"])

    await sara.delete(f"/tasks/{task['id']}")

    assert (await get_week(sara))["totalMinutes"] == 45


async def test_only_a_lead_sees_the_time_of_the_team_on_a_task(sara, omar, layla, banking):
    task = await create_task(sara, banking)
    await log_time(sara, banking, 45, taskId=task["id"])
    await log_time(omar, banking, 30, taskId=task["id"])

    times = [(await client.get(f"/tasks/{task['id']}/time")).json() for client in (sara, layla)]

    assert times == [{"ownMinutes": 45, "teamMinutes": None}, {"ownMinutes": 0, "teamMinutes": 75}]


async def test_change_of_week_start_does_not_regroup_a_submitted_week(runtime, sara, entry_path):
    await submit_week(sara)

    async with runtime.begin() as transaction:
        organization = await transaction.session.get_one(Organization, sara.user.organization_id)
        organization.week_start, organization.time_zone = 1, "America/New_York"

    weeks = [await get_week(sara, day) for day in ("2027-01-09", "2027-01-11", "2027-01-17")]
    assert [(week["weekStart"], week["weekEnd"], week["totalMinutes"]) for week in weeks] == [
        ("2027-01-04", "2027-01-09", 0),
        ("2027-01-10", "2027-01-16", 600),
        ("2027-01-17", "2027-01-17", 0),
    ]
