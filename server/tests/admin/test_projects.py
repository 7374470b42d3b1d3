from datetime import datetime

import pytest

from tests.support.console import get_text, read_sheet
from tests.support.projects import get_week, log_time, submit_week

FORMULA_NOTE = '=HYPERLINK("مراجعة")'
SETTINGS = {"name": "Al Nakheel", "time_zone": "Asia/Riyadh", "week_start": 0, "city": "riyadh"}


@pytest.fixture
async def approved_week(sara, layla, banking):
    await log_time(sara, banking, 90, note=FORMULA_NOTE)
    timesheet = (await submit_week(sara)).json()
    (await layla.post(f"/timesheets/{timesheet['id']}/approve")).raise_for_status()


async def test_new_project_reaches_its_members(console, sara, layla):
    await console.submit("/projects/new", name="Portal", lead_ids=layla.id, member_ids=["", sara.id])
    projects = [(await client.get("/projects")).json()["items"][0] for client in (sara, layla)]
    assert [(project["name"], project["isLead"]) for project in projects] == [
        ("Portal", False),
        ("Portal", True),
    ]


async def test_project_without_a_lead_is_refused_and_keeps_its_members(console, sara):
    response = await console.submit("/projects/new", name="Portal", lead_ids="", member_ids=sara.id)
    assert "This field is required" in get_text(response)
    assert f'name="member_ids" value="{sara.id}"' in response.text


async def test_member_of_another_organization_is_refused(console, layla, outsider):
    await console.submit("/projects/new", name="Portal", lead_ids=layla.id, member_ids=outsider.id)
    assert "No projects yet" in await console.read_page("/projects")


async def test_archived_project_leaves_the_app(console, banking, layla):
    await console.submit(f"/projects/{banking}", name="Banking", lead_ids=layla.id, is_archived="true")
    assert (await layla.get("/projects")).json()["items"] == []


async def test_export_holds_only_approved_hours(console, approved_week, omar, banking):
    await log_time(omar, banking)
    await submit_week(omar)
    _, *rows = read_sheet(await console.get("/hours/export")).values
    day = datetime.fromisoformat("2027-01-10")
    assert rows == [(day, "Sara", "sara", None, "Banking", None, FORMULA_NOTE, 90, 1.5)]


async def test_exported_note_is_text_and_not_a_formula(console, approved_week):
    assert read_sheet(await console.get("/hours/export"))["G2"].data_type == "s"


async def test_hours_page_totals_each_project(console, approved_week):
    assert "Banking 1 1:30" in await console.read_page("/hours")


async def test_settings_change_does_not_regroup_submitted_hours(console, approved_week, sara):
    expected_week = await get_week(sara)
    response = await console.submit(
        "/settings", **SETTINGS | {"week_start": 1, "time_zone": "America/Chicago"}
    )
    assert "Changes saved" in get_text(response)
    assert await get_week(sara) == expected_week


@pytest.mark.parametrize("changes", [{"time_zone": "../etc"}, {"week_start": 7}, {"city": "atlantis"}])
async def test_invalid_setting_is_refused(console, changes):
    assert (await console.submit("/settings", **SETTINGS | changes)).status_code == 422
