"""The fake clock starts on Sunday 10 January 2027, at 09:00 in Riyadh."""

from datetime import timedelta

import pytest

from tests.support.assistant import add_missed_call, ask_question, get_series, list_titles, post_announcement
from tests.support.chat import create_direct_chat, create_group, request_frame, send_message
from tests.support.meetings import decline_meeting, schedule_meeting
from tests.support.projects import create_task


@pytest.fixture
async def tasks(sara, omar, layla, banking):
    for title, assignee, due_date, status in [
        ("Late", sara, "2027-01-09", "in_progress"),
        ("Today", sara, "2027-01-10", "todo"),
        ("Later", sara, "2027-01-20", "todo"),
        ("Finished", sara, "2027-01-02", "done"),
        ("Delegated", omar, "2027-01-08", "todo"),
    ]:
        task = await create_task(layla, banking, title, assigneeId=assignee.id, dueDate=due_date)
        (await assignee.put(f"/tasks/{task['id']}/status", json={"status": status})).raise_for_status()


@pytest.mark.parametrize(
    ("question", "expected_titles"),
    [
        ("what are my open tasks", ["Late", "Today", "Later"]),
        ("what is due this week", ["Today"]),
        ("what is due next week", ["Later"]),
        ("وش المهام المتأخرة علي", ["Late"]),
        ("does Omar have overdue tasks", ["Delegated"]),
    ],
)
async def test_task_list_has_the_matching_tasks(sara, tasks, question, expected_titles):
    assert list_titles(await ask_question(sara, question)) == expected_titles


async def test_long_task_list_states_the_full_count(sara, banking):
    for index in range(8):
        await create_task(sara, banking, f"Task {index}", assigneeId=sara.id)

    assert (await ask_question(sara, "my open tasks"))[
        "summary"
    ] == "You have 8 open tasks. Here are the first 6."


async def test_tasks_by_status_counts_the_user_tasks(sara, tasks):
    assert get_series(await ask_question(sara, "my tasks by status")) == [
        ("To do", 2),
        ("In progress", 1),
        ("Done", 1),
    ]


async def test_tasks_by_status_counts_every_task_of_a_named_project(sara, tasks):
    turn = await ask_question(sara, "tasks by status in Banking")

    assert get_series(turn) == [("To do", 3), ("In progress", 1), ("Done", 1)]


async def test_project_progress_is_the_share_of_done_tasks(sara, tasks):
    assert (await ask_question(sara, "how is Banking going"))[
        "answerText"
    ] == "Banking is 20% complete. Tasks done: 1 of 5."


async def test_project_progress_is_rounded_down(sara, banking, tasks):
    await create_task(sara, banking, "Sixth")

    turn = await ask_question(sara, "how is Banking going")

    assert turn["answerText"] == "Banking is 16% complete. Tasks done: 1 of 6."


async def test_project_members_are_listed_after_the_lead(sara, banking, data_center):
    assert list_titles(await ask_question(sara, "who is on Banking")) == ["Layla", "Omar", "Sara"]


async def test_project_members_answers_about_one_person(sara, banking, data_center):
    assert (await ask_question(sara, "is Khalid a member of Banking"))[
        "answerText"
    ] == "Khalid is not on Banking."


async def test_meetings_list_has_the_attended_meetings_of_the_day(sara, omar):
    await schedule_meeting(omar, sara, title="Today")
    await schedule_meeting(omar, sara, title="Just after midnight", start_min=15 * 60 + 30)
    await decline_meeting(sara, await schedule_meeting(omar, sara, title="Declined", start_min=25 * 60))

    turn = await ask_question(sara, "what meetings do I have tomorrow")

    assert turn["items"] == [{"title": "Just after midnight", "detail": "tomorrow 00:30 – 01:00"}]


async def test_meeting_next_counts_down_to_the_start(sara, omar):
    await schedule_meeting(omar, sara, title="Second", start_min=200)
    await schedule_meeting(omar, sara, title="First", start_min=90)

    turn = await ask_question(sara, "when is my next meeting")

    assert turn["answerText"].startswith("Your next meeting is First, today 10:30, in 1 hour 30 minutes.")


async def test_meeting_next_narrows_to_a_named_person(sara, omar, noura):
    await schedule_meeting(omar, sara, title="With Omar")
    await schedule_meeting(noura, sara, title="With Noura", start_min=200)

    assert list_titles(await ask_question(sara, "متى اجتماعي الجاي مع نورة")) == ["With Noura"]


async def test_missed_calls_are_those_of_the_period(sara, omar, noura):
    await add_missed_call(omar, sara)
    await add_missed_call(noura, sara, age=timedelta(days=1))

    assert (await ask_question(sara, "who called me today"))["items"] == [
        {"title": "Omar", "detail": "today 08:00"}
    ]


async def test_message_search_finds_a_sender_message_on_the_topic(sara, omar, noura):
    group_id = await create_group(sara, omar, noura)
    message = await send_message(omar, group_id, "The budget is approved")
    await send_message(omar, group_id, "Lunch at noon")
    await send_message(noura, group_id, "Which budget?")

    turn = await ask_question(sara, "what did Omar say about the budget")

    assert [(source["id"], source["sequence"]) for source in turn["sources"]] == [(message["id"], 1)]


async def test_message_search_lists_messages_with_every_word_before_newer_ones(sara, omar, clock):
    chat_id = await create_direct_chat(omar, sara)
    for text in ("Warehouse budget", "Warehouse keys", "Lunch", "Warehouse budget again", "Travel budget"):
        await send_message(omar, chat_id, text)
        clock.advance(seconds=1)

    turn = await ask_question(sara, "find messages about the warehouse budget")

    assert list_titles(turn) == [
        "Warehouse budget again",
        "Warehouse budget",
        "Travel budget",
        "Warehouse keys",
    ]


async def test_message_search_ranks_partial_matches_by_their_word_count(sara, omar, clock):
    chat_id = await create_direct_chat(omar, sara)
    for text in ("Warehouse roof budget", "Warehouse budget", "Warehouse"):
        await send_message(omar, chat_id, text)
        clock.advance(seconds=1)

    turn = await ask_question(sara, "find messages about the warehouse roof insulation budget")

    assert list_titles(turn) == ["Warehouse roof budget", "Warehouse budget"]


async def test_message_search_skips_a_deleted_message(sara, omar):
    message = await send_message(omar, await create_direct_chat(omar, sara), "The budget is approved")
    await request_frame(omar, "message.delete", messageId=message["id"])

    assert (await ask_question(sara, "find messages about the budget"))["sources"] == []


async def test_unread_summary_counts_messages_and_announcements(sara, omar, administrator):
    chat_id = await create_direct_chat(omar, sara)
    await send_message(omar, chat_id, "One")
    await send_message(omar, chat_id, "Two")
    await post_announcement(administrator, "New badges", "Collect yours.")

    turn = await ask_question(sara, "what did I miss")

    assert turn["summary"] == "Right now you have 2 unread messages and 1 unread announcement."


async def test_announcements_are_listed_newest_first(sara, administrator, clock):
    await post_announcement(administrator, "Older", "Text")
    clock.advance(minutes=1)
    await post_announcement(administrator, "Newer", "Text")

    assert list_titles(await ask_question(sara, "any new announcements?")) == ["Newer", "Older"]


async def test_person_lookup_gives_title_and_email(sara, create_user):
    await create_user("reem", display_name="ريم الدوسري", title="Accountant")

    assert (await ask_question(sara, "who is Reem"))[
        "answerText"
    ] == "ريم الدوسري: Accountant\n• Email: reem@example.com"
