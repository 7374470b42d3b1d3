"""Resolves a period name to days, and describes them."""

import re
from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from sadu.assistant.answers.wording import DAYS, Phrase, Writer
from sadu.assistant.understanding.compound_periods import UNCLEAR_PERIOD
from sadu.timesheets.calendar import DAY, get_calendar_week

MAX_RANGE_DAYS = 2 * 366
# A name that states no week or year.
RECURRING_NAME = re.compile(r"(?:weekday|month|quarter|date:\d+):\d+")
OFFSETS = {"last": -1, "this": 0, "next": 1}
DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1}
MONTHS_BY_UNIT = {"month": 1, "quarter": 3, "year": 12}
PERIOD_PHRASES = {
    "yesterday": Phrase("yesterday", "أمس"),
    "today": Phrase("today", "اليوم"),
    "tomorrow": Phrase("tomorrow", "غدًا"),
    "last_week": Phrase("last week", "الأسبوع الماضي"),
    "this_week": Phrase("this week", "هذا الأسبوع"),
    "next_week": Phrase("next week", "الأسبوع القادم"),
}


class UnclearPeriodError(ValueError):
    """The question states a period that cannot be resolved, so no other period may stand in for it."""


@dataclass(frozen=True)
class DateRange:
    """Both bounds are inclusive."""

    name: str
    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def build_time_condition(
        self, column: SQLColumnExpression[datetime], zone: ZoneInfo
    ) -> ColumnElement[bool]:
        start, end = (datetime.combine(day, time(), zone) for day in (self.start, self.end + DAY))
        return and_(column >= start, column < end)


def get_month_span(year: int, month: int, month_count: int = 1) -> tuple[date, date]:
    """`month` may be outside 1 to 12, and then counts from January of `year`."""
    first_year, first_index = divmod(year * 12 + month - 1, 12)
    last_year, last_index = divmod(year * 12 + month + month_count - 2, 12)
    last_day = monthrange(last_year, last_index + 1)[1]
    return date(first_year, first_index + 1, 1), date(last_year, last_index + 1, last_day)


def find_month_span(month: int, month_count: int, today: date, *, is_future: bool) -> tuple[date, date]:
    """The nearest such months that have not ended (`is_future`), or that have begun."""
    start, end = get_month_span(today.year, month, month_count)
    year_offset = int(end < today) if is_future else -int(start > today)
    return get_month_span(today.year + year_offset, month, month_count)


def find_weekday(weekday: int, today: date, direction: str) -> date:
    days_ahead = (weekday - today.isoweekday()) % 7
    days_behind = -days_ahead % 7
    offsets = {
        "future": days_ahead,
        "next": days_ahead or 7,
        "past": -days_behind,
        "last": -(days_behind or 7),
    }
    return today + offsets[direction] * DAY


def find_day(name: str, today: date, *, is_future: bool) -> date | None:
    match name.split(":"):
        case ["day", offset]:
            return today + int(offset) * DAY
        case ["weekday", weekday]:
            return find_weekday(int(weekday), today, "future" if is_future else "past")
        case ["weekday", weekday, direction]:
            return find_weekday(int(weekday), today, direction)
        case ["date", month, day]:
            start, end = find_month_span(int(month), 1, today, is_future=is_future)
            return start.replace(day=min(int(day), end.day))
    return today + DAY_OFFSETS[name] * DAY if name in DAY_OFFSETS else None


def find_span(name: str, today: date, week_start: int, *, is_future: bool) -> tuple[date, date]:
    def get_week_span(offset: int) -> tuple[date, date]:
        week = get_calendar_week(today + 7 * offset * DAY, week_start)
        return week.start, week.end

    match name.replace("_", ":").split(":"):
        case ["last", count, "days"]:
            return today - (int(count) - 1) * DAY, today
        case ["next", count, "days"]:
            return today, today + (int(count) - 1) * DAY
        case ["weeks", "ago", count]:
            return get_week_span(-int(count))
        case ["months", "ago", count]:
            return get_month_span(today.year, today.month - int(count))
        case ["month", month]:
            return find_month_span(int(month), 1, today, is_future=is_future)
        case ["month", month, year]:
            return get_month_span(int(year), int(month))
        case ["quarter", quarter]:
            return find_month_span(3 * int(quarter) - 2, 3, today, is_future=is_future)
        case ["year", year]:
            return get_month_span(int(year), 1, 12)
        case [position, "week"]:
            return get_week_span(OFFSETS[position])
        case [position, unit]:
            month_count = MONTHS_BY_UNIT[unit]
            first_month = ((today.month - 1) // month_count + OFFSETS[position]) * month_count + 1
            return get_month_span(today.year, first_month, month_count)
    raise ValueError(f"name: {name!r} is not a period name")


def find_bounds(name: str, today: date, week_start: int, *, is_future: bool) -> tuple[date, date]:
    inner_name, _, outer_name = name.partition("@")
    if outer_name:
        outer_start, _ = find_span(outer_name, today, week_start, is_future=is_future)
        return find_bounds(inner_name, outer_start, week_start, is_future=True)
    day = find_day(name, today, is_future=is_future)
    return (day, day) if day else find_span(name, today, week_start, is_future=is_future)


def find_range_bounds(
    first_name: str, last_name: str, today: date, week_start: int, *, is_future: bool
) -> tuple[date, date]:
    """An end that states no week or year is the occurrence nearest to the other end."""
    if RECURRING_NAME.fullmatch(last_name):
        start, _ = find_bounds(first_name, today, week_start, is_future=is_future)
        return start, find_bounds(last_name, start, week_start, is_future=True)[1]
    _, end = find_bounds(last_name, today, week_start, is_future=is_future)
    reference_day = end if RECURRING_NAME.fullmatch(first_name) else today
    return find_bounds(first_name, reference_day, week_start, is_future=False)[0], end


def find_compound_bounds(name: str, today: date, week_start: int, *, is_future: bool) -> tuple[date, date]:
    match re.split(r"(\.\.|/)", name):
        case [first_name, "..", last_name]:
            return find_range_bounds(first_name, last_name, today, week_start, is_future=is_future)
        case ["since", "/", first_name]:
            return find_bounds(first_name, today, week_start, is_future=False)[0], today
        case ["until", "/", last_name] if is_future:
            return today, find_bounds(last_name, today, week_start, is_future=True)[1]
        case ["before", "/", next_name] if is_future:
            return today, find_bounds(next_name, today, week_start, is_future=True)[0] - DAY
    raise UnclearPeriodError(f"name: {name!r} states no first day")


def resolve_period(name: str, today: date, week_start: int, *, is_future: bool = False) -> DateRange:
    """`is_future` decides which June, or which Monday, a name without a year or a week means."""
    if name != UNCLEAR_PERIOD and ".." not in name and "/" not in name:
        return DateRange(name, *find_bounds(name, today, week_start, is_future=is_future))
    period = DateRange("range", *find_compound_bounds(name, today, week_start, is_future=is_future))
    if not 1 <= period.day_count <= MAX_RANGE_DAYS:
        raise UnclearPeriodError(f"name: {name!r} has {period.day_count} days, not 1 to {MAX_RANGE_DAYS}")
    return period


def format_dates(period: DateRange, writer: Writer) -> str:
    """The days in absolute terms, which stay true in the history and in a shared chart."""
    start, end = period.start, period.end
    if start == end:
        return writer.format_day(start)
    if (start, end) == get_month_span(start.year, start.month):
        return writer.format_date(start, "MMMM y")
    if (start, end) == get_month_span(start.year, 1, 12):
        return writer.format_number(start.year)
    pattern = writer.choose_text("d MMM", "d MMMM") + (
        "" if start.year == end.year == writer.today.year else " y"
    )
    start_pattern = "d" if (start.year, start.month) == (end.year, end.month) else pattern
    return f"{writer.format_date(start, start_pattern)} – {writer.format_date(end, pattern)}"


def describe_period(period: DateRange, writer: Writer) -> str:
    """An adverbial, such as "last week (3 – 9 Jan)" or "in January 2027"."""
    dates = format_dates(period, writer)
    if period.name in PERIOD_PHRASES:
        return f"{writer.choose_text(*PERIOD_PHRASES[period.name])} ({dates})"
    if period.name.endswith("_days"):
        days = writer.format_count(period.day_count, DAYS)
        if period.name.startswith("last"):
            return writer.choose_text(f"in the last {days} ({dates})", f"في آخر {days} ({dates})")
        return writer.choose_text(f"in the next {days} ({dates})", f"خلال {days} ({dates})")
    if period.day_count == 1:
        return writer.choose_text(f"on {dates}", f"يوم {dates}")
    if "–" in dates:
        return writer.choose_text(f"during {dates}", f"في الفترة {dates}")
    return writer.choose_text(f"in {dates}", f"في {dates}")
