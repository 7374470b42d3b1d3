"""The fake clock starts on Sunday 10 January 2027, at 09:00 in Riyadh."""

import pytest

from tests.support.assistant import ask_question, get_series, start_timer
from tests.support.projects import log_time, submit_week


@pytest.fixture
async def entries(sara, omar, banking, data_center):
    for client, project_id, minutes, day in [
        (sara, banking, 480, "2026-12-31"),
        (sara, banking, 300, "2027-01-03"),
        (sara, data_center, 90, "2027-01-03"),
        (sara, banking, 120, "2027-01-05"),
        (sara, data_center, 60, "2027-01-10"),
        (omar, banking, 45, "2027-01-04"),
    ]:
        (await log_time(client, project_id, minutes, day)).raise_for_status()


async def test_hours_total_sums_the_stated_period(sara, entries):
    turn = await ask_question(sara, "How many hours did I log last week?")

    assert (
        turn["answerText"]
        == "You logged 8 hours 30 minutes last week (3 – 9 Jan) across 2 projects, most on Banking."
    )


async def test_hours_total_narrows_to_a_named_project(sara, entries):
    turn = await ask_question(sara, "total hours on the data center in January")

    assert turn["answerText"] == "You logged 2 hours 30 minutes on Data center in January 2027."


async def test_hours_by_project_answers_in_arabic_with_a_bar_chart(sara, entries):
    turn = await ask_question(sara, "الساعات لكل مشروع هذا الشهر")

    assert turn["answerText"] == "سجّلت ٩ ساعات و٣٠ دقيقة في يناير ٢٠٢٧ على مشروعين، أكثرها في Banking."
    assert (turn["lang"], turn["chart"]["kind"]) == ("ar", "bar")
    assert get_series(turn) == [("Banking", 7), ("Data center", 2.5)]


async def test_hours_by_day_has_a_point_for_each_day(sara, entries):
    turn = await ask_question(sara, "my hours per day last week")

    assert [value for _, value in get_series(turn)] == [6.5, 0, 2, 0, 0, 0, 0]


async def test_hours_by_day_groups_a_long_period_by_month(sara, entries):
    turn = await ask_question(sara, "daily hours in the last 60 days")

    assert get_series(turn) == [("Nov 2026", 0), ("Dec 2026", 8), ("Jan 2027", 9.5)]


async def test_today_follows_the_organization_time_zone(sara, entries, clock):
    # 22:00 UTC on Sunday is 01:00 on Monday in Riyadh.
    clock.advance(hours=16)

    turn = await ask_question(sara, "how many hours did I log yesterday")

    assert turn["answerText"] == "You logged 1 hour yesterday (Sun 10 Jan), all on Data center."


async def test_team_hours_cover_only_the_projects_that_the_user_leads(layla, entries):
    turn = await ask_question(layla, "my team's hours this month")

    assert get_series(turn) == [("Sara", 7), ("Omar", 0.75)]


async def test_team_hours_narrow_to_a_named_member(layla, entries):
    assert (await ask_question(layla, "how many hours did Omar log this month"))["emphasis"] == "45 minutes"


@pytest.mark.parametrize(
    "question", ["team hours this month", "how many hours did Sara log", "كم اشتغلت سارة على Banking"]
)
async def test_member_who_is_not_a_lead_gets_no_colleague_hours(omar, entries, question):
    turn = await ask_question(omar, question)

    assert (turn["intent"], turn["chart"], turn["sources"]) == ("team_hours", None, [])
    assert not any(character.isdigit() for character in turn["answerText"])


async def test_former_lead_gets_no_colleague_hours(sara, layla, banking, entries, set_members):
    await ask_question(layla, "team hours this month")
    await set_members(banking, members=[layla], leads=[sara])

    assert (await ask_question(layla, "and last month?"))["chart"] is None


async def test_timesheet_status_covers_this_week_and_the_last(sara, entries):
    await submit_week(sara, "2027-01-03")

    turn = await ask_question(sara, "timesheet status")

    assert turn["items"] == [
        {"title": "10 – 16 Jan", "detail": "not submitted yet · 1:00"},
        {"title": "3 – 9 Jan", "detail": "waiting for approval · 8:30"},
    ]


async def test_timesheet_status_gives_the_reason_for_a_rejection(omar, layla, entries):
    timesheet = (await submit_week(omar, "2027-01-03")).json()
    await layla.post(f"/timesheets/{timesheet['id']}/reject", json={"comment": "Monday is missing"})

    turn = await ask_question(omar, "was my timesheet for last week approved")

    assert turn["answerText"].endswith("rejected · 0:45 · Monday is missing")


async def test_timer_status_counts_from_the_start(sara, banking, clock):
    await start_timer(sara, banking)
    clock.advance(minutes=84)

    turn = await ask_question(sara, "is my timer running")

    assert (
        turn["answerText"]
        == "Your timer has been running on Banking for 1 hour 24 minutes, since today 09:00."
    )


async def test_timesheet_status_leads_with_the_week_that_awaits_approval(sara, entries):
    await submit_week(sara, "2027-01-03")

    turn = await ask_question(sara, "has my timesheet been approved")

    assert turn["summary"] == "Your timesheet for 3 – 9 Jan is waiting for approval."


async def test_timer_question_about_a_colleague_says_whose_timer_it_is(sara, omar):
    turn = await ask_question(sara, "does Omar have a timer running")

    assert turn["summary"] == "I can check only your own. You have no timer running."
