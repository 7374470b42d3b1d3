from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given, strategies

from sadu.assistant.answers.date_ranges import UnclearPeriodError, resolve_period
from sadu.assistant.understanding.compound_periods import extract_period
from sadu.assistant.understanding.words import split_words
from tests.support.assistant import ask_question, list_titles
from tests.support.chat import create_group, send_message
from tests.support.projects import log_time

# A Wednesday.
TODAY = date(2027, 1, 13)
SUNDAY = 0
PERIOD_FRAGMENTS = [
    *("from", "to", "between", "and", "since", "by", "before", "of", "من", "الى", "قبل", "3", "31", "2026"),
    *("feb", "monday", "last week", "next year", "q4", "today", "in 3 days", "999 months ago", "2099"),
]


def resolve_phrase(phrase, *, is_future=False):
    name, _ = extract_period(split_words(phrase))
    period = resolve_period(name or "today", TODAY, SUNDAY, is_future=is_future)
    return period.start.isoformat(), period.end.isoformat()


@pytest.mark.parametrize(
    ("phrase", "expected_start", "expected_end"),
    [
        ("from 3 to 9 Jan", "2027-01-03", "2027-01-09"),
        ("Jan 3-9", "2027-01-03", "2027-01-09"),
        ("from Dec 20 to Jan 5", "2026-12-20", "2027-01-05"),
        ("from March to May 2025", "2025-03-01", "2025-05-31"),
        ("between Monday and Thursday", "2027-01-11", "2027-01-14"),
        ("since December", "2026-12-01", "2027-01-13"),
        ("from November until now", "2026-11-01", "2027-01-13"),
        ("Monday last week", "2027-01-04", "2027-01-04"),
        ("5 December 2025", "2025-12-05", "2025-12-05"),
        ("Q4 2025", "2025-10-01", "2025-12-31"),
        ("2027-01-05", "2027-01-05", "2027-01-05"),
        ("3 days ago", "2027-01-10", "2027-01-10"),
        ("من ١ إلى ٧ يناير", "2027-01-01", "2027-01-07"),
        ("من الأحد للخميس", "2027-01-10", "2027-01-14"),
        ("من الأحد", "2027-01-10", "2027-01-13"),
        ("الشهر قبل الماضي", "2026-11-01", "2026-11-30"),
        ("يناير السنة اللي فاتت", "2026-01-01", "2026-01-31"),
        ("باليوم الشهر الماضي", "2026-12-01", "2026-12-31"),
    ],
)
def test_past_phrase_resolves_to_its_days(phrase, expected_start, expected_end):
    assert resolve_phrase(phrase) == (expected_start, expected_end)


@pytest.mark.parametrize(
    ("phrase", "expected_start", "expected_end"),
    [
        ("by Sunday", "2027-01-13", "2027-01-17"),
        ("before February", "2027-01-13", "2027-01-31"),
        ("in 3 days", "2027-01-13", "2027-01-16"),
        ("اليوم وبكرة", "2027-01-13", "2027-01-14"),
        ("from 2 to 4 tomorrow", "2027-01-14", "2027-01-14"),
    ],
)
def test_future_phrase_resolves_to_its_days(phrase, expected_start, expected_end):
    assert resolve_phrase(phrase, is_future=True) == (expected_start, expected_end)


@pytest.mark.parametrize(
    "phrase",
    [
        "this month vs last month",
        "the first week of January",
        "on 5/1",
        "from 3 to 9 this month",
        "until yesterday",
        "from 2000 to 2099",
        "في رجب",
        "يوم ٥",
    ],
)
def test_unreadable_period_is_not_replaced_by_another(phrase):
    with pytest.raises(UnclearPeriodError):
        resolve_phrase(phrase)


@given(strategies.lists(strategies.sampled_from(PERIOD_FRAGMENTS), max_size=8), strategies.booleans())
def test_any_combination_is_ordered_or_unclear(fragments, is_future):
    with suppress(UnclearPeriodError):
        start, end = resolve_phrase(" ".join(fragments), is_future=is_future)

        assert start <= end


async def test_reply_to_the_question_of_which_period_keeps_the_intent(sara, banking):
    await log_time(sara, banking, 120, "2026-12-15")

    turns = [
        await ask_question(sara, text) for text in ("how many hours did I log in Rajab", "14 to 16 December")
    ]

    assert turns[0]["summary"].startswith("Which period do you mean?")
    assert turns[1]["summary"].startswith("You logged 2 hours during 14 – 16 Dec 2026")


async def test_past_tense_selects_the_last_such_month(sara):
    turn = await ask_question(sara, "what meetings did I have in December")

    assert turn["summary"] == "You have no meetings in December 2026."


async def test_month_of_a_message_search_is_not_a_search_word(sara, omar, layla):
    await send_message(omar, await create_group(omar, sara, layla), "The build is ready")

    assert list_titles(await ask_question(sara, "messages from Omar in January")) == ["The build is ready"]
