from datetime import date
from zoneinfo import ZoneInfo

import pytest

from sadu.assistant.answers.context import shorten_text
from sadu.assistant.answers.date_ranges import describe_period, resolve_period
from sadu.assistant.answers.wording import Writer

# A Wednesday.
TODAY = date(2027, 1, 13)
ARABIC, ENGLISH = (Writer(language, ZoneInfo("Asia/Riyadh"), TODAY) for language in ("ar", "en"))
SUNDAY, MONDAY = 0, 1


@pytest.mark.parametrize(
    ("name", "is_future", "expected_start", "expected_end"),
    [
        ("this_week", False, "2027-01-10", "2027-01-16"),
        ("last_week", False, "2027-01-03", "2027-01-09"),
        ("weeks_ago:2", False, "2026-12-27", "2027-01-02"),
        ("last_month", False, "2026-12-01", "2026-12-31"),
        ("next_month", True, "2027-02-01", "2027-02-28"),
        ("last_quarter", False, "2026-10-01", "2026-12-31"),
        ("last_year", False, "2026-01-01", "2026-12-31"),
        ("last_30_days", False, "2026-12-15", "2027-01-13"),
        ("month:4", False, "2026-04-01", "2026-04-30"),
        ("month:4", True, "2027-04-01", "2027-04-30"),
        ("month:1", False, "2027-01-01", "2027-01-31"),
        ("date:2:31", True, "2027-02-28", "2027-02-28"),
        ("weekday:1", False, "2027-01-11", "2027-01-11"),
        ("weekday:1", True, "2027-01-18", "2027-01-18"),
        ("weekday:3:last", True, "2027-01-06", "2027-01-06"),
    ],
)
def test_period_resolves_to_its_days(name, is_future, expected_start, expected_end):
    period = resolve_period(name, TODAY, SUNDAY, is_future=is_future)

    assert (period.start.isoformat(), period.end.isoformat()) == (expected_start, expected_end)


def test_week_follows_the_organization_week_start():
    assert resolve_period("this_week", TODAY, MONDAY).start == date(2027, 1, 11)


@pytest.mark.parametrize(
    ("writer", "name", "expected_text"),
    [
        (ENGLISH, "last_week", "last week (3 – 9 Jan)"),
        (ENGLISH, "last_month", "in December 2026"),
        (ARABIC, "last_7_days", "في آخر ٧ أيام (٧ – ١٣ يناير)"),
        (ARABIC, "this_year", "في ٢٠٢٧"),
    ],
)
def test_period_is_stated_with_its_dates(writer, name, expected_text):
    assert describe_period(resolve_period(name, TODAY, SUNDAY), writer) == expected_text


@pytest.mark.parametrize(
    ("minutes", "expected_text"),
    [
        (60, "ساعة واحدة"),
        (122, "ساعتين ودقيقتين"),
        (185, "٣ ساعات و٥ دقائق"),
        (690, "١١ ساعة و٣٠ دقيقة"),
        (6000, "١٠٠ ساعة"),
        (6180, "١٠٣ ساعات"),
        (0, "أقل من دقيقة"),
    ],
)
def test_arabic_duration_uses_the_plural_form_of_each_count(minutes, expected_text):
    assert ARABIC.format_duration(minutes) == expected_text


def test_shortened_text_keeps_numbers_whole():
    assert shorten_text("The limit is 45000 riyals", max_length=16) == "The limit is…"
