"""Sara has private data for every intent. Her colleague Noura, and an outsider, have none."""

import json
from typing import get_args

import pytest

from sadu.assistant.understanding.interpretation import Intent
from sadu.users.service import get_or_create_department
from tests.support.assistant import (
    add_missed_call,
    add_text_document,
    ask_question,
    post_announcement,
    select_choice,
    start_timer,
)
from tests.support.chat import create_group, send_message
from tests.support.meetings import schedule_meeting
from tests.support.projects import create_task, log_time, submit_week

# The question of each intent, and what its answer reveals to Sara.
CASES = {
    "hours_total": ("how many hours did I log this month", "Zephyr"),
    "hours_by_project": ("hours per project this month", "Zephyr"),
    "hours_by_day": ("my hours per day this month", "7:13"),
    "team_hours": ("my team's hours this month", "7:13"),
    "timesheet_status": ("timesheet status", "7:13"),
    "timer_status": ("is my timer running", "Zephyr"),
    "tasks_open": ("what open tasks does Sara have", "Zephyr"),
    "tasks_due": ("which tasks of Sara are due this week", "Zephyr"),
    "tasks_overdue": ("does Sara have overdue tasks", "Zephyr"),
    "tasks_by_status": ("tasks of Sara by status", "Zephyr"),
    "project_progress": ("show progress for all projects", "Zephyr"),
    "project_members": ("which projects is Sara on", "Zephyr"),
    "meetings_list": ("any meetings with Omar today", "Zephyr"),
    "meeting_next": ("when is my next meeting with Omar", "Zephyr"),
    "approvals_pending": ("what needs my approval", "Zephyr"),
    "document_status": ("has the merger contract been approved", "Zephyr"),
    "document_search": ("find the merger contract", "Zephyr"),
    "message_search": ("find messages about the merger", "Zephyr"),
    "passage_search": ("what is the policy on the merger bonus", "Zephyr"),
    "announcements_recent": ("any new announcements", "Zephyr"),
    "unread_summary": ("what did I miss", "Zephyr"),
    "missed_calls": ("did I miss any calls", "Omar"),
}


def serialize_answer(turn):
    return json.dumps(
        {field: value for field, value in turn.items() if field not in ("question", "createdAt")}
    )


@pytest.fixture
async def project_id(create_project, sara, omar):
    project_id = await create_project("Zephyr", members=[omar], leads=[sara])
    await log_time(sara, project_id, 433)
    await start_timer(sara, project_id)
    await log_time(omar, project_id, 60)
    await submit_week(omar)
    for due_date in ("2027-01-05", "2027-01-12"):
        await create_task(sara, project_id, "Zephyr task", assigneeId=sara.id, dueDate=due_date)
    return project_id


@pytest.fixture
async def private_data(runtime, organization, sara, omar, layla, administrator, library, project_id):
    await schedule_meeting(omar, sara, title="Zephyr meeting")
    await add_missed_call(omar, sara)
    await send_message(omar, await create_group(omar, sara, layla, title="Zephyr group"), "The merger is on")
    folder_id = await library.create_folder(writers=[omar], approvers=[sara])
    await add_text_document(omar, folder_id, "Zephyr merger contract.txt", "The merger bonus is 9 salaries.")
    async with runtime.begin() as transaction:
        department = await get_or_create_department(transaction, organization, "Legal")
        (await transaction.session.merge(sara.user)).department_id = department.id
    await post_announcement(administrator, "Zephyr announcement", "For Legal only.", department.id)


def test_every_intent_that_reads_private_data_has_a_case():
    assert set(get_args(Intent)) - set(CASES) == {"person_lookup", "out_of_scope"}


@pytest.mark.parametrize("intent", CASES)
async def test_private_data_reaches_only_its_owner(sara, noura, outsider, private_data, intent):
    question, secret = CASES[intent]

    turns = [await ask_question(client, question) for client in (sara, noura, outsider)]

    assert [turn["intent"] for turn in turns[:2]] == [intent, intent]
    assert [secret in serialize_answer(turn) for turn in turns] == [True, False, False]


async def test_person_lookup_stays_inside_the_organization(sara, outsider):
    assert "sara@" not in serialize_answer(await ask_question(outsider, "what is Sara's email"))


async def test_choice_of_an_invisible_project_reveals_nothing(noura, project_id):
    turn = await ask_question(noura, "project progress")

    answer = await select_choice(noura, turn, {"label": "That one", "projectId": project_id})

    assert answer["answerText"] == "I found no project with that name among yours."


async def test_choice_of_a_person_in_another_organization_reveals_nothing(sara, outsider):
    turn = await ask_question(outsider, "who is Sara")

    answer = await select_choice(outsider, turn, {"label": "That one", "personId": sara.id})

    assert answer["sources"] == []


async def test_follow_up_respects_a_removal_from_the_project(sara, omar, project_id, set_members):
    await ask_question(omar, "tasks by status in Zephyr")
    await set_members(project_id, leads=[sara])

    assert "Zephyr" not in serialize_answer(await ask_question(omar, "as bars"))


async def test_turn_of_another_user_cannot_be_clarified(sara, omar):
    turn = await ask_question(sara, "my open tasks")
    clarification = {"turnId": turn["id"], "choice": {"label": "Tasks"}}

    response = await omar.post("/assistant", json={"question": "Tasks", "clarification": clarification})

    assert response.status_code == 404
