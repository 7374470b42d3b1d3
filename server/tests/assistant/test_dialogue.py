import pytest

from sadu.assistant.answers.catalog import HANDLERS
from sadu.assistant.history import delete_expired_turns
from sadu.assistant.understanding import parser
from sadu.assistant.understanding.classifier import IntentClassifier, Reading
from tests.support.assistant import ask_question, get_series, list_questions, select_choice
from tests.support.projects import log_time


@pytest.fixture
def set_scores(monkeypatch):
    def set_readings(**scores):
        readings = [Reading(intent, score) for intent, score in scores.items()]
        monkeypatch.setattr(IntentClassifier, "rank_intents", lambda _classifier, _words: readings)

    return set_readings


async def test_follow_ups_accumulate(sara, banking):
    await log_time(sara, banking, 120, "2026-12-15")
    await ask_question(sara, "hours per project this month")
    await ask_question(sara, "والشهر الماضي؟")

    turn = await ask_question(sara, "as a pie")

    assert (turn["lang"], turn["chart"]["kind"], get_series(turn)) == ("en", "pie", [("Banking", 2)])


async def test_suggestions_after_a_chart_refine_it(sara, banking):
    await log_time(sara, banking)
    first_turn = await ask_question(sara, "الساعات لكل مشروع هذا الشهر")

    turns = [await ask_question(sara, suggestion) for suggestion in reversed(first_turn["suggestions"][:2])]

    assert turns[0]["chart"]["kind"] == "pie"
    assert "ديسمبر ٢٠٢٦" in turns[1]["answerText"]


async def test_unsure_question_gets_readings_and_no_answer(sara, set_scores):
    score = parser.MIN_ANSWER_SCORE - 0.1
    set_scores(tasks_open=score, meetings_list=score, unread_summary=score, hours_total=score)

    turn = await ask_question(sara, "things")

    assert turn["summary"].startswith("I am not sure")
    assert [choice["intent"] for choice in turn["choices"]] == [
        "tasks_open",
        "meetings_list",
        "unread_summary",
    ]


async def test_close_second_reading_is_offered_beside_the_answer(sara, set_scores):
    set_scores(tasks_open=0.2, tasks_due=0.1, hours_total=-1)

    turn = await ask_question(sara, "things")

    assert (turn["summary"], [choice["intent"] for choice in turn["choices"]]) == (
        "You have no open tasks.",
        ["tasks_due"],
    )


async def test_chosen_reading_keeps_the_period(sara, set_scores):
    set_scores(tasks_due=0.2, meetings_list=0.1)
    turn = await ask_question(sara, "things tomorrow")

    answer = await select_choice(sara, turn, turn["choices"][0])

    assert answer["answerText"] == "You have no meetings tomorrow (Mon 11 Jan)."


@pytest.fixture
async def ambiguous_turn(sara, create_user):
    for family_name in ("Alotaibi", "Alqahtani"):
        await create_user(display_name=f"Fahad {family_name}")
    return await ask_question(sara, "did Fahad call me")


async def test_ambiguous_name_is_resolved_by_a_choice(sara, ambiguous_turn):
    turn = await select_choice(sara, ambiguous_turn, ambiguous_turn["choices"][1])

    assert turn["answerText"].startswith("You have no missed calls from Fahad Alqahtani")


async def test_ambiguous_name_is_resolved_by_typing_the_family_name(sara, ambiguous_turn):
    assert (await ask_question(sara, "Alotaibi"))["answerText"].startswith(
        "You have no missed calls from Fahad Alotaibi"
    )


async def test_unknown_project_is_not_answered_with_all_projects(sara, banking):
    await log_time(sara, banking)

    turn = await ask_question(sara, "how many hours did I log on project Zeta")

    assert (turn["sources"], [choice["label"] for choice in turn["choices"]]) == ([], ["Banking"])


@pytest.fixture
async def unknown_person_turn(sara, banking):
    await log_time(sara, banking)
    return await ask_question(sara, "hours of Zaid")


async def test_unknown_person_is_not_answered_with_own_hours(unknown_person_turn):
    assert unknown_person_turn["answerText"].startswith("I found no colleague")


async def test_unknown_person_is_replaced_by_typing_a_colleagues_name(sara, omar, unknown_person_turn):
    assert (await ask_question(sara, "Omar"))["intent"] == "team_hours"


async def test_choice_after_an_unknown_person_answers_without_the_name(sara, unknown_person_turn):
    turn = await select_choice(sara, unknown_person_turn, unknown_person_turn["choices"][0])

    assert turn["answerText"].startswith("You logged")


async def test_out_of_scope_question_gets_suggestions(sara):
    turn = await ask_question(sara, "كيف الجو اليوم")

    assert (turn["intent"], turn["sources"], len(turn["suggestions"])) == ("out_of_scope", [], 3)


@pytest.mark.parametrize("language_index", [0, 1])
async def test_every_intent_answers_a_user_with_no_data(sara, language_index):
    first_turn = await ask_question(sara, ["hello", "السلام عليكم"][language_index])

    turns = [
        await select_choice(sara, first_turn, {"label": "Choice", "intent": intent}) for intent in HANDLERS
    ]

    assert [(turn["intent"], turn["chart"]) for turn in turns] == [(intent, None) for intent in HANDLERS]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 200), (2001, 422)])
async def test_question_length_is_limited(sara, length, expected_status):
    assert (await sara.post("/assistant", json={"question": "س" * length})).status_code == expected_status


async def test_history_has_only_own_turns_newest_first(sara, omar):
    for client, question in [(sara, "my tasks"), (omar, "my hours"), (sara, "next meeting")]:
        await ask_question(client, question)

    assert await list_questions(sara) == ["next meeting", "my tasks"]


async def test_clearing_deletes_only_own_turns(sara, omar):
    for client in (sara, omar):
        await ask_question(client, "my tasks")

    await sara.delete("/assistant/turns")

    assert (await list_questions(sara), await list_questions(omar)) == ([], ["my tasks"])


async def test_turns_expire_after_90_days(runtime, clock, sara, sign_in):
    await ask_question(sara, "my tasks")
    clock.advance(days=91)

    await delete_expired_turns(runtime)

    assert await list_questions(await sign_in(sara.user)) == []
