"""Date arithmetic with no database access."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAY = timedelta(days=1)
MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class Week:
    """Both bounds are inclusive. It has fewer than seven days only next to a change of week start."""

    start: date
    end: date

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end


def get_calendar_week(day: date, week_start: int) -> Week:
    """`week_start` is 0 for Sunday."""
    start = day - DAY * ((day.isoweekday() - week_start) % 7)
    return Week(start, start + 6 * DAY)


def resolve_week(day: date, week_start: int, stored_weeks: Iterable[Week]) -> Week:
    """The stored week that contains `day`, else its calendar week without the days of stored weeks."""
    week = get_calendar_week(day, week_start)
    for stored_week in stored_weeks:
        if day in stored_week:
            return stored_week
        if stored_week.end < day:
            week = Week(max(week.start, stored_week.end + DAY), week.end)
        else:
            week = Week(week.start, min(week.end, stored_week.start - DAY))
    return week


def split_minutes_by_day(started_at: datetime, stopped_at: datetime, zone: ZoneInfo) -> dict[date, int]:
    """Divide the whole minutes of a run among the days of `zone`. A run under a minute has no days.

    Each midnight is rounded to the nearest minute of the run, so the parts add up to the whole.
    """
    start = started_at.astimezone(UTC)
    total_minutes = (stopped_at.astimezone(UTC) - start) // MINUTE
    minutes_by_day: dict[date, int] = {}
    counted_minutes = 0
    day = start.astimezone(zone).date()
    while counted_minutes < total_minutes:
        next_midnight = datetime.combine(day + DAY, time(), zone).astimezone(UTC)
        elapsed_minutes = min(total_minutes, round((next_midnight - start) / MINUTE))
        if elapsed_minutes > counted_minutes:
            minutes_by_day[day] = elapsed_minutes - counted_minutes
            counted_minutes = elapsed_minutes
        day += DAY
    return minutes_by_day
