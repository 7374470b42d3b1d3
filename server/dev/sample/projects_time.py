"""Two months of logged time. Older weeks are inserted as approved rows, which keeps the sample quick."""

import random
import uuid
from collections import Counter
from datetime import date, timedelta

from dev.sample.context import Sample
from sadu.projects.models import Project, Task
from sadu.timesheets.calendar import DAY, Week, get_calendar_week
from sadu.timesheets.models import TimeEntry, Timesheet, TimesheetReview
from sadu.timesheets.review_service import approve_timesheet, reject_timesheet, submit_week

WEEK = 7 * DAY
WORK_DAY_COUNT = 5
PROJECT_KEYS_BY_USERNAME = {
    "sara": ["banking", "data_center", "portal"],
    "noura": ["portal", "transformation", "data_center"],
    "omar": ["banking", "data_center"],
    "hessa": ["portal", "banking"],
    "priya": ["banking"],
}
PAST_WEEK_COUNT_BY_USERNAME = {"sara": 9, "noura": 9, "omar": 1, "hessa": 1, "priya": 1}
LEAD_BY_PROJECT_KEY = {
    "banking": "layla",
    "portal": "layla",
    "data_center": "khalid",
    "transformation": "khalid",
}
NOTES_BY_LANGUAGE = {
    "en": ["Code review", "Sprint planning", "Pairing session", None, None],
    "ar": ["ورشة عمل", "اجتماع المتابعة", "تحديث الوثائق", None, None],
}
REJECTION_COMMENT_BY_USERNAME = {
    "sara": "Tuesday's workshop belongs under Mobile Banking. Please move it.",
    "noura": "ساعات ورشة الثلاثاء تتبع بوابة الموظفين، أرجو نقلها.",
}


def build_week_entries(
    sample: Sample, username: str, projects: list[Project], tasks: list[Task], week: Week, today: date
) -> list[TimeEntry]:
    """Eight hours on each work day. Today has some time even at the weekend."""
    user = sample.users[username]
    generator = random.Random(f"{username}{(today - week.start) // WEEK}")
    started_tasks = [task for task in tasks if task.assignee_id == user.id and task.status != "todo"]
    work_days = {week.start + index * DAY for index in range(WORK_DAY_COUNT)}
    entries = []
    for index, day in enumerate(sorted(day for day in {*work_days, today} if day in week and day <= today)):
        day_minutes = 300 if day == today else 480
        main_project, *other_projects = projects
        minutes_by_project = {main_project: day_minutes}
        if other_projects:
            other_minutes = generator.randrange(60, day_minutes // 2, 15)
            minutes_by_project[main_project] -= other_minutes
            minutes_by_project[other_projects[index % len(other_projects)]] = other_minutes
        for project, minutes in minutes_by_project.items():
            task_ids = [task.id for task in started_tasks if task.project_id == project.id]
            entries.append(
                TimeEntry(
                    user_id=user.id,
                    project_id=project.id,
                    task_id=generator.choice(task_ids) if task_ids and today - day < WEEK else None,
                    date=day,
                    minutes=minutes,
                    note=generator.choice(NOTES_BY_LANGUAGE[user.locale]),
                    source="timer" if project is main_project else "manual",
                    created_at=sample.now - (today - day),
                )
            )
    return entries


def build_approved_week(
    week: Week, entries: list[TimeEntry], lead_ids: dict[uuid.UUID, uuid.UUID]
) -> tuple[Timesheet, list[TimesheetReview]]:
    decided_at = entries[-1].created_at
    timesheet = Timesheet(
        id=uuid.uuid4(),
        user_id=entries[0].user_id,
        week_start=week.start,
        week_end=week.end,
        state="approved",
        submitted_at=decided_at,
    )
    minutes_by_project_id: Counter[uuid.UUID] = Counter()
    for entry in entries:
        minutes_by_project_id[entry.project_id] += entry.minutes
    return timesheet, [
        TimesheetReview(
            timesheet_id=timesheet.id,
            project_id=project_id,
            minutes=minutes,
            state="approved",
            reviewer_id=lead_ids[project_id],
            decided_at=decided_at,
        )
        for project_id, minutes in minutes_by_project_id.items()
    ]


async def load_time(sample: Sample, projects: dict[str, Project], tasks: list[Task]) -> None:
    """For sara and noura, last week is submitted, the one before rejected, and the rest approved."""
    today = sample.now.astimezone(sample.organization.zone_info).date()
    lead_ids = {projects[key].id: sample.users[lead].id for key, lead in LEAD_BY_PROJECT_KEY.items()}
    async with sample.begin() as transaction:
        reviews: list[TimesheetReview] = []
        for username, project_keys in PROJECT_KEYS_BY_USERNAME.items():
            own_projects = [projects[key] for key in project_keys]
            for age in range(PAST_WEEK_COUNT_BY_USERNAME[username] + 1):
                week = get_calendar_week(today - age * WEEK, sample.organization.week_start)
                entries = build_week_entries(sample, username, own_projects, tasks, week, today)
                transaction.session.add_all(entries)
                if age > 2:
                    timesheet, week_reviews = build_approved_week(week, entries, lead_ids)
                    transaction.session.add(timesheet)
                    reviews += week_reviews
        await transaction.session.flush()
        transaction.session.add_all(reviews)

    async with sample.begin(timedelta(days=2)) as transaction:
        for username, comment in REJECTION_COMMENT_BY_USERNAME.items():
            timesheet = await submit_week(transaction, sample.users[username], today - 2 * WEEK)
            await approve_timesheet(transaction, sample.users["layla"], timesheet)
            await reject_timesheet(transaction, sample.users["khalid"], timesheet, comment)
    async with sample.begin(timedelta(hours=2)) as transaction:
        for username in ("sara", "noura", "omar"):
            await submit_week(transaction, sample.users[username], today - WEEK)
