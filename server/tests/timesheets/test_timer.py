import asyncio
import uuid
from datetime import timedelta

import pytest

from sadu.timesheets.tasks import warn_about_long_timers
from tests.support.projects import (
    SUNDAY,
    build_entry,
    create_task,
    get_week,
    list_activity_kinds,
    list_day_minutes,
    log_time,
    submit_week,
)

SATURDAY = "2027-01-09"


def build_run(project_id, start=f"{SUNDAY}T08:00", **fields):
    """Times are in Riyadh, where the fake clock reads Sunday 09:00."""
    return {"id": str(uuid.uuid4()), "projectId": project_id, "startedAt": f"{start}+03:00", **fields}


async def start_timer(client, run):
    return await client.post("/timer/start", json=run)


async def stop_timer(client, run, stop=f"{SUNDAY}T09:00"):
    response = await client.post("/timer/stop", json={**run, "stoppedAt": f"{stop}+03:00"})
    return response.raise_for_status().json()


async def get_timer(client):
    return (await client.get("/timer")).json()["timer"]


async def list_entry_minutes(client):
    return sorted(entry["minutes"] for entry in (await get_week(client))["entries"])


async def list_conflicts(client):
    conflicts = (await client.get("/time-conflicts")).json()["items"]
    return [(conflict["reason"], conflict["minutes"]) for conflict in conflicts]


@pytest.fixture
async def run(sara, banking):
    """Sara's timer, running since 08:00."""
    run = build_run(banking)
    await start_timer(sara, run)
    return run


@pytest.fixture
async def conflict_path(sara, banking, run):
    """Forty minutes that did not fit in Sunday."""
    await log_time(sara, banking, 1420)
    return f"/time-conflicts/{(await stop_timer(sara, run))['conflicts'][0]['id']}"


async def test_saturday_night_run_is_split_between_two_weeks(sara, banking):
    run = build_run(banking, f"{SATURDAY}T23:30")
    await start_timer(sara, run)

    await stop_timer(sara, run, f"{SUNDAY}T00:20")

    weeks = [await get_week(sara, day) for day in (SATURDAY, SUNDAY)]
    assert [list_day_minutes(week["entries"]) for week in weeks] == [[(SATURDAY, 30)], [(SUNDAY, 20)]]


async def test_three_day_run_gives_an_entry_a_day(sara, banking):
    result = await stop_timer(sara, build_run(banking, "2027-01-08T22:00"))

    assert list_day_minutes(result["entries"]) == [("2027-01-08", 120), (SATURDAY, 1440), (SUNDAY, 540)]


async def test_midnight_follows_the_time_zone_of_the_organization(runtime, organization, sara, banking):
    async with runtime.begin() as transaction:
        (await transaction.session.merge(organization)).time_zone = "Europe/London"

    result = await stop_timer(sara, build_run(banking, f"{SUNDAY}T02:30"), f"{SUNDAY}T03:20")

    assert list_day_minutes(result["entries"]) == [(SATURDAY, 30), (SUNDAY, 20)]


async def test_start_reaches_the_other_devices(sara, sign_in, banking):
    other_device = await sign_in(sara.user)
    socket = await other_device.connect()

    await start_timer(sara, build_run(banking))

    assert (await socket.receive("changed"))["topic"] == "timer"
    assert (await get_timer(other_device))["projectName"] == "Banking"


async def test_stop_on_two_devices_records_once(sara, sign_in, run):
    other_device = await sign_in(sara.user)

    results = await asyncio.gather(stop_timer(sara, run), stop_timer(other_device, run))

    assert sorted(result["outcome"] for result in results) == ["already_stopped", "recorded"]
    assert await list_entry_minutes(sara) == [60]


async def test_repeated_stop_of_an_offline_run_records_once(sara, banking):
    run = build_run(banking)

    await stop_timer(sara, run)
    await stop_timer(sara, run)

    assert await list_entry_minutes(sara) == [60]


async def test_repeated_start_does_not_restart_a_stopped_run(sara, run):
    await stop_timer(sara, run)

    await start_timer(sara, run)

    assert await get_timer(sara) is None


async def test_second_timer_stops_the_first(sara, data_center, run):
    await start_timer(sara, build_run(data_center, f"{SUNDAY}T08:45"))

    assert (await get_timer(sara))["projectId"] == data_center
    assert await list_entry_minutes(sara) == [45]


async def test_late_start_of_an_older_run_leaves_the_newer_one_running(sara, data_center, run):
    await start_timer(sara, build_run(data_center, f"{SUNDAY}T07:40"))

    assert (await get_timer(sara))["id"] == run["id"]
    assert await list_entry_minutes(sara) == [20]


async def test_offline_run_stops_the_timer_that_was_running_at_its_start(sara, data_center, run):
    await stop_timer(sara, build_run(data_center, f"{SUNDAY}T08:10"))

    assert await list_entry_minutes(sara) == [10, 50]


async def test_run_under_a_minute_is_discarded(sara, run):
    result = await stop_timer(sara, run, f"{SUNDAY}T08:00:59")

    assert (result["outcome"], await list_entry_minutes(sara), await get_timer(sara)) == (
        "discarded",
        [],
        None,
    )


async def test_device_clock_that_is_ahead_loses_no_minutes(sara, banking):
    await stop_timer(sara, build_run(banking, f"{SUNDAY}T08:50"), f"{SUNDAY}T09:20")

    assert await list_entry_minutes(sara) == [30]


async def test_late_start_from_a_clock_that_is_ahead_loses_no_minutes(sara, run):
    await stop_timer(sara, run, f"{SUNDAY}T09:20")

    assert await list_entry_minutes(sara) == [80]


async def test_late_stop_from_a_clock_that_is_ahead_adds_no_minutes(clock, sara, banking):
    run = build_run(banking, f"{SUNDAY}T09:02")
    await start_timer(sara, run)
    clock.time += timedelta(minutes=8)

    await stop_timer(sara, run, f"{SUNDAY}T09:07")

    assert await list_entry_minutes(sara) == [5]


async def test_time_past_24_hours_is_kept_as_a_conflict(sara, conflict_path):
    assert await list_entry_minutes(sara) == [20, 1420]
    assert await list_conflicts(sara) == [("day_full", 40)]


async def test_conflict_is_reported_in_activity(sara, conflict_path):
    assert await list_activity_kinds(sara) == ["time_conflict"]


async def test_stop_in_a_submitted_week_stops_and_keeps_the_time(sara, banking, run):
    await log_time(sara, banking)
    await submit_week(sara)

    await stop_timer(sara, run)

    assert (await get_timer(sara), await list_conflicts(sara)) == (None, [("week_submitted", 60)])


async def test_stop_after_removal_from_the_project_keeps_the_time(sara, layla, banking, set_members, run):
    await set_members(banking, leads=[layla])

    await stop_timer(sara, run)

    assert await list_conflicts(sara) == [("project_unavailable", 60)]


async def test_non_member_cannot_start_a_timer(noura, banking):
    assert (await start_timer(noura, build_run(banking))).status_code == 404


async def test_offline_run_of_a_non_member_logs_nothing_on_the_project(noura, banking):
    result = await stop_timer(noura, build_run(banking))

    assert (result["entries"], result["conflicts"][0]["projectId"]) == ([], None)


async def test_resolved_conflict_becomes_an_entry(sara, banking, conflict_path):
    await sara.post(f"{conflict_path}/resolve", json=build_entry(banking, 40, "2027-01-11"))

    assert (await list_entry_minutes(sara), await list_conflicts(sara)) == ([20, 40, 1420], [])


async def test_retried_correction_succeeds_without_a_second_entry(sara, banking, conflict_path):
    correction = build_entry(banking, 40, "2027-01-11")
    await sara.post(f"{conflict_path}/resolve", json=correction)

    response = await sara.post(f"{conflict_path}/resolve", json=correction)

    assert (response.status_code, await list_entry_minutes(sara)) == (201, [20, 40, 1420])


async def test_refused_correction_keeps_the_conflict(sara, banking, conflict_path):
    await sara.post(f"{conflict_path}/resolve", json=build_entry(banking, 40))

    assert await list_conflicts(sara) == [("day_full", 40)]


async def test_only_its_owner_discards_a_conflict(sara, layla, conflict_path):
    assert [(await client.delete(conflict_path)).status_code for client in (layla, sara)] == [404, 204]


async def test_timer_on_an_own_task_starts_the_task(sara, layla, banking):
    task = await create_task(layla, banking, assigneeId=sara.id)

    await start_timer(sara, build_run(banking, taskId=task["id"]))

    assert (await sara.get(f"/tasks/{task['id']}")).json()["status"] == "in_progress"


@pytest.mark.parametrize(
    ("elapsed", "expected_kinds"),
    [(timedelta(hours=9, minutes=59), []), (timedelta(hours=10), ["long_timer_warning"])],
)
async def test_warning_is_sent_once_after_ten_hours(runtime, clock, sara, run, elapsed, expected_kinds):
    clock.time += elapsed - timedelta(hours=1)

    await warn_about_long_timers(runtime)
    await warn_about_long_timers(runtime)

    assert await list_activity_kinds(sara) == expected_kinds
