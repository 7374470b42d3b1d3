from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sadu.timesheets.calendar import Week, get_calendar_week, resolve_week, split_minutes_by_day

RIYADH = ZoneInfo("Asia/Riyadh")
ZONE_NAMES = ["Asia/Riyadh", "Europe/London", "Africa/Cairo", "America/Santiago", "Australia/Lord_Howe"]


def split_local_run(start, stop, zone=RIYADH):
    started_at, stopped_at = (datetime.fromisoformat(time).replace(tzinfo=zone) for time in (start, stop))
    return {str(day): minutes for day, minutes in split_minutes_by_day(started_at, stopped_at, zone).items()}


def test_fraction_of_a_second_does_not_move_a_minute_across_midnight():
    assert split_local_run("2027-01-09 23:30:00.4", "2027-01-10 00:20:00.9") == {
        "2027-01-09": 30,
        "2027-01-10": 20,
    }


def test_seconds_before_midnight_count_after_it():
    assert split_local_run("2027-01-09 23:59:40", "2027-01-10 00:00:50") == {"2027-01-10": 1}


def test_seconds_after_midnight_count_before_it():
    assert split_local_run("2027-01-09 23:58:10", "2027-01-10 00:00:15") == {"2027-01-09": 2}


def test_run_under_a_minute_has_no_days():
    assert split_local_run("2027-01-09 23:59:30", "2027-01-10 00:00:29") == {}


@pytest.mark.parametrize(
    ("start", "stop", "expected_minutes"),
    [
        ("2027-03-27 23:00", "2027-03-28 04:00", [60, 180]),
        ("2027-10-30 23:00", "2027-10-31 04:00", [60, 300]),
    ],
)
def test_daylight_saving_night_counts_real_minutes(start, stop, expected_minutes):
    assert list(split_local_run(start, stop, ZoneInfo("Europe/London")).values()) == expected_minutes


@given(
    started_at=st.datetimes(datetime(2026, 1, 1), datetime(2028, 1, 1), timezones=st.just(UTC)),  # noqa: DTZ001
    duration=st.timedeltas(timedelta(), timedelta(days=200)),
    zone_name=st.sampled_from(ZONE_NAMES),
)
def test_parts_add_up_to_the_whole(started_at, duration, zone_name):
    parts = split_minutes_by_day(started_at, started_at + duration, ZoneInfo(zone_name))

    assert sum(parts.values()) == duration // timedelta(minutes=1)
    assert all(minutes > 0 for minutes in parts.values())


@pytest.mark.parametrize(("week_start", "expected_day"), [(0, 10), (1, 11), (6, 9)])
def test_week_begins_on_the_week_start(week_start, expected_day):
    assert get_calendar_week(date(2027, 1, 13), week_start).start == date(2027, 1, expected_day)


@given(week_start=st.integers(0, 6), stored_week_start=st.integers(0, 6))
def test_weeks_never_overlap_after_a_change_of_week_start(week_start, stored_week_start):
    stored_week = get_calendar_week(date(2027, 1, 13), stored_week_start)
    days = [date(2027, 1, number) for number in range(1, 29)]

    weeks: set[Week] = {resolve_week(day, week_start, [stored_week]) for day in days}

    assert stored_week in weeks
    assert all(sum(day in week for week in weeks) == 1 for day in days)
