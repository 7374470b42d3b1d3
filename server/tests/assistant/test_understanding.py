import subprocess
import sys
import uuid
from pathlib import Path

import pytest
from hypothesis import given, strategies

from dev.assistant_training import compute_training_digest
from sadu.assistant.accuracy import interpret_questions, print_accuracy
from sadu.assistant.answers.catalog import HANDLERS
from sadu.assistant.understanding.classifier import load_classifier
from sadu.assistant.understanding.examples import load_examples
from sadu.assistant.understanding.names import Name
from sadu.assistant.understanding.parser import Directory, parse_question
from sadu.assistant.understanding.words import split_words

EVALUATION_PATH = Path(__file__).parents[2] / "evaluation" / "assistant-questions.jsonl"
PROJECTS = ["Mobile Banking", "Staff Portal", "Riyadh Data Center", "Jeddah Data Center", "بوابة الموظفين"]
PEOPLE = [
    "Omar Haddad",
    "Sara Alharbi",
    "Sara Alzahrani",
    "فهد العتيبي",
    "نورة القحطاني",
    "عبدالله الشهري",
    "علي الشهري",
]
NAMES = {name: Name(uuid.uuid4(), name) for name in [*PROJECTS, *PEOPLE]}
DIRECTORY = Directory([NAMES[name] for name in PROJECTS], [NAMES[name] for name in PEOPLE])


def parse(question, previous=None):
    return parse_question(question, DIRECTORY, "en", parse(previous) if previous else None)


def get_ids(names):
    return [NAMES[name].id for name in names]


@pytest.mark.parametrize(
    ("phrase", "expected_period"),
    [
        ("yesterdy", "yesterday"),
        ("last wk", "last_week"),
        ("in the past 30 days", "last_30_days"),
        ("over the last two weeks", "last_14_days"),
        ("in March", "month:3"),
        ("in June 2026", "month:6:2026"),
        ("on the 5th of January", "date:1:5"),
        ("last Tuesday", "weekday:2:last"),
        ("in Q3", "quarter:3"),
        ("هالشهر", "this_month"),
        ("الأسبوع اللي فات", "last_week"),
        ("والشهر الماضي", "last_month"),
        ("خلال الثلاثين يومًا الماضية", "last_30_days"),
        ("آخر ٣ أشهر", "last_90_days"),
        ("في شهر ٩", "month:9"),
        ("بكرة", "tomorrow"),
        ("البارح", "yesterday"),
        ("أول أمس", "day:-2"),
        ("منذ بداية السنة", "this_year"),
        ("كل يوم", None),
        ("may I see them", None),
    ],
)
def test_period_is_extracted(phrase, expected_period):
    assert parse(f"hours {phrase}").period == expected_period


@pytest.mark.parametrize(
    ("question", "expected_names"),
    [
        ("who is omar hadad", ["Omar Haddad"]),
        ("Fahad's email", ["فهد العتيبي"]),
        ("مين عمر", ["Omar Haddad"]),
        ("كيف أوصل لنوره", ["نورة القحطاني"]),
        ("ايميل عبد الله", ["عبدالله الشهري"]),
        ("who is Sara", ["Sara Alharbi", "Sara Alzahrani"]),
        ("who is Sara Alharbi", ["Sara Alharbi"]),
        ("tell me more", []),
        ("مين علي الشهري", ["علي الشهري"]),
        ("مين دق علي", []),
    ],
)
def test_person_is_recognized(question, expected_names):
    assert parse(question).person_ids == get_ids(expected_names)


@pytest.mark.parametrize(
    ("question", "expected_names"),
    [
        ("progress of mobile bankng", ["Mobile Banking"]),
        ("وين وصلنا بالبوابة", ["بوابة الموظفين"]),
        ("who is on the data center project", ["Riyadh Data Center", "Jeddah Data Center"]),
        ("who is on Riyadh Data Center", ["Riyadh Data Center"]),
        ("staff hours", []),
    ],
)
def test_project_is_recognized(question, expected_names):
    assert parse(question).project_ids == get_ids(expected_names)


@pytest.mark.parametrize(
    ("question", "expected_language"),
    [
        ("who is on بوابة الموظفين", "en"),
        ("what did فهد العتيبي say", "en"),
        ("وش وضع Riyadh Data Center", "ar"),
        ("وش الـ overdue tasks", "ar"),
        ("Omar Haddad مين", "ar"),
    ],
)
def test_language_ignores_names_and_borrowed_terms(question, expected_language):
    assert parse(question).language == expected_language


@pytest.mark.parametrize(
    ("follow_up", "expected_fields"),
    [
        ("and last month?", {"period": "last_month"}),
        ("والشهر الماضي؟", {"period": "last_month", "language": "ar"}),
        ("as a pie", {"period": "this_week", "chart_kind": "pie"}),
        ("خلها أعمدة", {"chart_kind": "bar"}),
        ("what about Staff Portal?", {"period": "this_week", "project_ids": get_ids(["Staff Portal"])}),
    ],
)
def test_follow_up_changes_only_what_it_names(follow_up, expected_fields):
    interpretation = parse(follow_up, previous="hours per day this week")

    assert interpretation.model_dump(include={"intent", *expected_fields}) == {
        "intent": "hours_by_day",
        **expected_fields,
    }


@pytest.mark.parametrize(
    ("question", "expected_intent"),
    [
        ("meetings tomorrow", "meetings_list"),
        ("Omar Haddad", "person_lookup"),
        ("وش عندي بكرة", "meetings_list"),
    ],
)
def test_complete_question_is_not_a_follow_up(question, expected_intent):
    assert parse(question, previous="hours per day this week").intent == expected_intent


@pytest.mark.parametrize(
    "intent",
    [
        "hours_total",
        "hours_by_project",
        "hours_by_day",
        "tasks_open",
        "tasks_due",
        "tasks_overdue",
        "tasks_by_status",
        "meetings_list",
        "meeting_next",
        "approvals_pending",
        "unread_summary",
    ],
)
def test_suggested_question_has_its_own_intent(intent):
    assert [parse(question).intent for question in HANDLERS[intent].question] == [intent, intent]


@pytest.mark.parametrize(
    ("question", "is_expected"),
    [
        ("hours on project Zeta", True),
        ("how is the Zeta project going", True),
        ("كم ساعة سجلت في مشروع زيتا", True),
        ("which project swallowed my time", False),
        ("وش اكثر مشروع شفط وقتي", False),
    ],
)
def test_unknown_project_name_is_noticed(question, is_expected):
    assert parse(question).names_unknown_project is is_expected


@pytest.mark.parametrize(
    "question",
    [
        "hours of Zaid",
        "zaid tasks",
        "kwame tasks",
        "tasks for ahmed",
        "how many hours did kwame log last week",
        "Kwame's timesheet",
        "meetings with Kwame",
        "did Zaid call me",
        "what did Zaid say about the budget",
        "ما عدد ساعات جيفري هذا الشهر",
        "المهام المسندة لزيد",
        "وش عند زيد مهام",
        "زيد دق علي؟",
    ],
)
def test_unknown_person_name_is_noticed(question):
    assert parse(question).names_unknown_person


@pytest.mark.parametrize(
    "question",
    [
        "hours of Omar",
        "urgent tasks",
        "tasks for onboarding",
        "billable hours",
        "hours for March",
        "tasks for Mobile Banking",
        "messages about Zaid",
        "find Zaid's contract",
        "مهام عاجلة",
        "بيّن لي حصة كل مشروع من وقتي",
    ],
)
def test_other_word_is_not_an_unknown_person_name(question):
    assert not parse(question).names_unknown_person


@pytest.mark.parametrize("question", ["can i wfh on thursdays", "أقدر اشتغل من البيت يوم الخميس"])
def test_rule_about_a_weekday_is_searched_in_the_policies(question):
    assert parse(question).intent == "passage_search"


def test_project_name_answers_the_question_of_which_project():
    assert parse("Mobile Banking", previous="who is on the project").intent == "project_members"


@given(strategies.text(max_size=2000))
def test_any_text_gets_an_intent(question):
    assert parse(question, previous="my hours").intent in HANDLERS


@pytest.mark.parametrize("variety", ["en", "msa", "saudi"])
def test_intent_accuracy_reaches_90_percent(variety):
    results = [result for result in interpret_questions(EVALUATION_PATH) if result[0].variety == variety]

    assert sum(label.intent == result.intent for label, result in results) / len(results) >= 0.9


def test_language_accuracy_reaches_99_percent():
    results = interpret_questions(EVALUATION_PATH)

    assert sum(label.lang == result.language for label, result in results) / len(results) >= 0.99


def test_accuracy_command_prints_a_row_for_each_variety(capsys):
    print_accuracy(EVALUATION_PATH)

    rows = [line.split()[:2] for line in capsys.readouterr().out.splitlines()[1:]]
    assert rows == [["en", "33"], ["mixed", "7"], ["msa", "27"], ["saudi", "33"], ["all", "100"]]


def test_stored_model_matches_the_examples():
    assert load_classifier().training_digest == compute_training_digest(), "Run python -m dev train-assistant"


def test_server_does_not_import_scikit_learn():
    """Only the development lock file has it."""
    script = "import sys, sadu.app; print('sklearn' in sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=EVALUATION_PATH.parents[1], text=True
    )

    assert output.strip() == "False"


def test_no_evaluation_question_is_a_training_example():
    examples = {tuple(split_words(example.template)) for example in load_examples()}
    questions = [label.question for label, _ in interpret_questions(EVALUATION_PATH)]

    assert [question for question in questions if tuple(split_words(question)) in examples] == []
