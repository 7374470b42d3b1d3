import asyncio

import pytest

from sadu.timesheets.access import select_approved_time_entries
from sadu.timesheets.tasks import reassign_review_actions
from tests.support.projects import get_week, list_activity_kinds, list_open_actions, log_time, submit_week


@pytest.fixture
async def timesheet_path(sara, banking, data_center):
    """Sara's submitted week: two hours for layla to review, and half an hour for khalid."""
    await log_time(sara, banking, 120)
    await log_time(sara, data_center, 30)
    return f"/timesheets/{(await submit_week(sara)).json()['id']}"


async def reject(client, timesheet_path, comment="Wrong project"):
    return await client.post(f"{timesheet_path}/reject", json={"comment": comment})


async def list_action_minutes(client):
    return [action.parameters["minutes"] for action in await list_open_actions(client)]


async def list_exported_minutes(client):
    async with client.runtime.begin() as transaction:
        entries = await transaction.session.scalars(select_approved_time_entries(client.user))
        return sorted(entry.minutes for entry in entries)


async def test_each_lead_is_asked_about_their_own_hours(layla, khalid, timesheet_path):
    assert [await list_action_minutes(lead) for lead in (layla, khalid)] == [[120], [30]]


async def test_lead_sees_only_the_hours_of_their_projects(khalid, timesheet_path):
    timesheet = (await khalid.get(timesheet_path)).json()

    assert [item["projectName"] for item in timesheet["entries"] + timesheet["reviews"]] == [
        "Data center"
    ] * 2
    assert timesheet["totalMinutes"] == 30


async def test_pending_list_has_the_hours_of_the_reviewer(khalid, timesheet_path):
    pending = (await khalid.get("/pending-timesheets")).json()["items"]

    assert [(item["user"]["displayName"], item["minutes"]) for item in pending] == [("Sara", 30)]


async def test_timesheet_is_not_found_for_other_users(omar, administrator, outsider, timesheet_path):
    responses = [await client.get(timesheet_path) for client in (omar, administrator, outsider)]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_week_waits_for_the_other_lead(sara, layla, khalid, timesheet_path):
    await layla.post(f"{timesheet_path}/approve")

    assert (await get_week(sara))["state"] == "submitted"
    assert [await list_action_minutes(lead) for lead in (layla, khalid)] == [[], [30]]


async def test_concurrent_approvals_by_all_leads_approve_the_week_once(sara, layla, khalid, timesheet_path):
    await asyncio.gather(*(lead.post(f"{timesheet_path}/approve") for lead in (layla, khalid)))

    assert (await get_week(sara))["state"] == "approved"
    assert await list_activity_kinds(sara) == ["timesheet_approved"]


async def test_rejection_shows_its_comment_to_the_owner(sara, khalid, timesheet_path):
    await reject(khalid, timesheet_path)

    review = (await get_week(sara))["reviews"][1]
    assert (review["state"], review["reviewerName"], review["comment"]) == (
        "rejected",
        "Khalid",
        "Wrong project",
    )


async def test_one_rejection_makes_the_week_editable(sara, layla, khalid, banking, timesheet_path):
    await layla.post(f"{timesheet_path}/approve")
    await reject(khalid, timesheet_path)

    assert (await log_time(sara, banking)).status_code == 201


async def test_rejection_closes_the_actions_of_every_lead(layla, khalid, timesheet_path):
    await reject(khalid, timesheet_path)

    assert await list_open_actions(layla) + await list_open_actions(khalid) == []


async def test_rejection_needs_a_comment(khalid, timesheet_path):
    assert (await reject(khalid, timesheet_path, "  ")).status_code == 422


async def test_decision_after_a_rejection_is_refused(layla, khalid, timesheet_path):
    await reject(khalid, timesheet_path)

    assert (await layla.post(f"{timesheet_path}/approve")).json()["code"] == "timesheet_already_decided"


async def test_resubmission_asks_every_lead_again(sara, layla, khalid, banking, timesheet_path):
    await layla.post(f"{timesheet_path}/approve")
    await reject(khalid, timesheet_path)
    await log_time(sara, banking, 15)

    await submit_week(sara)

    assert [await list_action_minutes(lead) for lead in (layla, khalid)] == [[135], [30]]


async def test_week_cannot_be_submitted_twice(sara, timesheet_path):
    assert (await submit_week(sara)).json()["code"] == "week_submitted"


async def test_empty_week_cannot_be_submitted(sara):
    assert (await submit_week(sara)).json()["code"] == "timesheet_empty"


async def test_hours_of_a_lead_go_to_another_lead(layla, khalid, administrator, create_project):
    await log_time(layla, await create_project("Portal", leads=[layla, khalid]))

    await submit_week(layla)

    assert [await list_action_minutes(client) for client in (layla, khalid, administrator)] == [[], [60], []]


async def test_hours_of_the_only_lead_go_to_an_administrator(layla, administrator, banking):
    await log_time(layla, banking)
    timesheet = (await submit_week(layla)).json()

    response = await administrator.post(f"/timesheets/{timesheet['id']}/approve")

    assert response.json()["state"] == "approved"


async def test_lead_cannot_approve_their_own_hours(layla, administrator, banking):
    await log_time(layla, banking)
    timesheet = (await submit_week(layla)).json()

    assert (await layla.post(f"/timesheets/{timesheet['id']}/approve")).status_code == 403


async def test_submission_with_no_reviewer_is_refused_and_leaves_a_draft(layla, banking):
    await log_time(layla, banking)

    response = await submit_week(layla)

    assert response.json()["code"] == "no_timesheet_reviewer"
    assert (await get_week(layla))["state"] == "draft"


async def test_pending_action_follows_a_change_of_lead(
    runtime, sara, omar, layla, banking, set_members, timesheet_path
):
    await set_members(banking, members=[sara], leads=[omar])

    await reassign_review_actions(runtime)
    await reassign_review_actions(runtime)

    assert [await list_action_minutes(client) for client in (layla, omar)] == [[], [120]]


async def test_only_an_administrator_exports_only_approved_weeks(
    sara, layla, khalid, administrator, banking, timesheet_path
):
    await log_time(sara, banking, 45, "2027-01-17")
    for lead in (layla, khalid):
        await lead.post(f"{timesheet_path}/approve")

    assert [await list_exported_minutes(client) for client in (administrator, layla)] == [[30, 120], []]
