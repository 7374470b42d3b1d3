"""The user's own hours, and a lead's team hours."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date
from typing import Any

from sqlalchemy import Row, Select, func

from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext, cite_item
from sadu.assistant.answers.date_ranges import DateRange, format_dates
from sadu.assistant.answers.wording import DAYS, Noun, Phrase
from sadu.assistant.schemas import AssistantAnswer, AssistantChart, AssistantChartPoint, AssistantSource
from sadu.assistant.understanding.interpretation import ChartKind
from sadu.core.formatting import format_minutes, isolate_text
from sadu.projects.access import select_led_project_ids, select_project_ids, select_projects
from sadu.projects.models import Project
from sadu.timesheets.access import select_own_time_entries, select_team_time_entries
from sadu.timesheets.calendar import DAY
from sadu.timesheets.models import TimeEntry
from sadu.users.models import User

PROJECTS = Noun("project", "projects", "مشروع واحد", "مشروعين", "مشاريع", "مشروعًا", "مشروع")
MAX_DAILY_POINTS = 31
MAX_DAILY_BARS = 7
MAX_RANKED_POINTS = 12


def filter_entries(
    context: AnswerContext, entries: Select[TimeEntry], period: DateRange
) -> Select[TimeEntry]:
    entries = entries.where(TimeEntry.date.between(period.start, period.end))
    return entries.where(TimeEntry.project_id == context.project.id) if context.project else entries


def build_hours_chart(
    context: AnswerContext,
    title: Phrase,
    period: DateRange,
    points: Iterable[tuple[str, int]],
    kind: ChartKind,
) -> AssistantChart:
    writer = context.writer
    project_name = isolate_text(context.project.name) if context.project else None
    parts = (writer.choose_text(*title), project_name, format_dates(period, writer))
    return AssistantChart(
        kind=context.interpretation.chart_kind or kind,
        title=writer.choose_text(", ", "، ").join(filter(None, parts)),
        series=[
            AssistantChartPoint(
                label=label, value=round(minutes / 60, 2), value_text=format_minutes(minutes, writer.language)
            )
            for label, minutes in points
        ],
    )


def merge_smallest(context: AnswerContext, points: list[tuple[str, int]]) -> list[tuple[str, int]]:
    if len(points) <= MAX_RANKED_POINTS:
        return points
    other_minutes = sum(minutes for _, minutes in points[MAX_RANKED_POINTS - 1 :])
    return [*points[: MAX_RANKED_POINTS - 1], (context.writer.choose_text("Others", "البقية"), other_minutes)]


def cite_week(context: AnswerContext, day: date) -> AssistantSource:
    title = context.writer.choose_text("Timesheet", "سجل الساعات")
    return AssistantSource(type="week", id=day.isoformat(), title=title)


def cite_own_hours(context: AnswerContext, period: DateRange) -> AssistantSource:
    return cite_week(context, max(period.start, min(period.end, context.writer.today)))


def answer_no_hours(context: AnswerContext, period: DateRange) -> AssistantAnswer:
    scope = context.describe_scope(period)
    summary = context.writer.choose_text(f"You logged no time{scope}.", f"لم تسجّل أي ساعات{scope}.")
    return AssistantAnswer(summary=summary, sources=[cite_own_hours(context, period)])


async def sum_project_minutes(context: AnswerContext, period: DateRange) -> Sequence[Row[*tuple[Any, ...]]]:
    """Own hours stay visible after the user leaves a project, but then the project cannot be opened."""
    minutes = func.sum(TimeEntry.minutes).label("minutes")
    is_visible = Project.id.in_(select_project_ids(context.user)).label("is_visible")
    result = await context.session.execute(
        filter_entries(context, select_own_time_entries(context.user), period)
        .join(Project, Project.id == TimeEntry.project_id)
        .with_only_columns(Project.id, Project.name, minutes, is_visible)
        .group_by(Project.id)
        .order_by(minutes.desc(), Project.name)
    )
    return result.all()


async def answer_project_hours(
    context: AnswerContext, period: DateRange, *, has_chart: bool
) -> AssistantAnswer:
    writer = context.writer
    rows = await sum_project_minutes(context, period)
    if not rows:
        return answer_no_hours(context, period)
    total = writer.format_duration(sum(row.minutes for row in rows))
    scope, top_name = context.describe_scope(period), isolate_text(rows[0].name)
    projects = writer.format_count(len(rows), PROJECTS)
    if context.project:
        spread = ""
    elif len(rows) == 1:
        spread = writer.choose_text(f", all on {top_name}", f"، كلها في {top_name}")
    else:
        spread = writer.choose_text(
            f" across {projects}, most on {top_name}", f" على {projects}، أكثرها في {top_name}"
        )
    points = merge_smallest(context, [(row.name, row.minutes) for row in rows])
    title = Phrase("Hours per project", "الساعات لكل مشروع")
    project_sources = [cite_item("project", row.id, row.name) for row in rows if row.is_visible]
    return AssistantAnswer(
        summary=writer.choose_text(f"You logged {total}{scope}{spread}.", f"سجّلت {total}{scope}{spread}."),
        emphasis=total,
        chart=build_hours_chart(context, title, period, points, "bar") if has_chart else None,
        sources=[cite_own_hours(context, period), *project_sources[:MAX_LISTED_ITEMS]],
    )


async def answer_hours_total(context: AnswerContext) -> AssistantAnswer:
    has_chart = context.interpretation.chart_kind is not None
    return await answer_project_hours(context, context.get_period("this_month"), has_chart=has_chart)


async def answer_hours_by_project(context: AnswerContext) -> AssistantAnswer:
    return await answer_project_hours(context, context.get_period("this_month"), has_chart=True)


def list_time_points(
    context: AnswerContext, period: DateRange, minutes_by_day: dict[date, int]
) -> list[tuple[str, int]]:
    """One point a day, or a month in a long period. Days after today are left out unless they have time."""
    last_day = max(min(period.end, context.writer.today), *minutes_by_day)
    if period.day_count > MAX_DAILY_POINTS:
        pattern = "MMM y"
    elif period.day_count > MAX_DAILY_BARS:
        pattern = "d MMM"
    else:
        pattern = "EEE d"
    minutes_by_label: Counter[str] = Counter()
    for offset in range((last_day - period.start).days + 1):
        day = period.start + offset * DAY
        minutes_by_label[context.writer.format_date(day, pattern)] += minutes_by_day.get(day, 0)
    return list(minutes_by_label.items())


async def answer_hours_by_day(context: AnswerContext) -> AssistantAnswer:
    writer, period = context.writer, context.get_period("last_7_days")
    rows = await context.session.execute(
        filter_entries(context, select_own_time_entries(context.user), period)
        .with_only_columns(TimeEntry.date, func.sum(TimeEntry.minutes))
        .group_by(TimeEntry.date)
        .order_by(TimeEntry.date)
    )
    minutes_by_day: dict[date, int] = {row[0]: row[1] for row in rows}
    if not minutes_by_day:
        return answer_no_hours(context, period)
    total_minutes = sum(minutes_by_day.values())
    total, scope = writer.format_duration(total_minutes), context.describe_scope(period)
    days = writer.format_count(len(minutes_by_day), DAYS)
    average = format_minutes(round(total_minutes / len(minutes_by_day)), writer.language)
    longest_day = max(minutes_by_day, key=minutes_by_day.__getitem__)
    longest = (
        f"{writer.format_day(longest_day)} ({format_minutes(minutes_by_day[longest_day], writer.language)})"
    )
    is_daily = period.day_count <= MAX_DAILY_POINTS
    title = (
        Phrase("Hours per day", "الساعات لكل يوم")
        if is_daily
        else Phrase("Hours per month", "الساعات لكل شهر")
    )
    points = list_time_points(context, period, minutes_by_day)
    return AssistantAnswer(
        summary=writer.choose_text(
            f"You logged {total}{scope} over {days}, {average} a day on average. The longest was {longest}.",
            f"سجّلت {total}{scope} خلال {days}، بمتوسط {average} في اليوم. أطولها {longest}.",
        ),
        emphasis=total,
        chart=build_hours_chart(
            context, title, period, points, "line" if len(points) > MAX_DAILY_BARS else "bar"
        ),
        sources=[cite_own_hours(context, period)],
    )


async def list_led_projects(context: AnswerContext) -> Sequence[Project]:
    query = select_projects(context.user).where(Project.id.in_(select_led_project_ids(context.user)))
    if context.project:
        query = query.where(Project.id == context.project.id)
    return (await context.session.scalars(query.order_by(Project.name))).all()


async def sum_member_minutes(context: AnswerContext, period: DateRange) -> list[tuple[str, int]]:
    entries = filter_entries(context, select_team_time_entries(context.user), period)
    if context.person:
        entries = entries.where(TimeEntry.user_id == context.person.id)
    minutes = func.sum(TimeEntry.minutes)
    rows = await context.session.execute(
        entries.join(User, User.id == TimeEntry.user_id)
        .with_only_columns(User.display_name, minutes)
        .group_by(User.id)
        .order_by(minutes.desc(), User.display_name)
    )
    return [(name, member_minutes) for name, member_minutes in rows]


async def answer_team_hours(context: AnswerContext) -> AssistantAnswer:
    if context.person and context.person.id == context.user.id:
        return await answer_hours_total(context)
    writer, period = context.writer, context.get_period("this_month")
    led_projects = await list_led_projects(context)
    if not led_projects:
        return AssistantAnswer(
            summary=writer.choose_text(
                "Only a project's leads can see colleagues' hours on it. I can show you your own.",
                "لا يطّلع على ساعات الزملاء في المشروع إلا قادته. يمكنني عرض ساعاتك أنت.",
            ),
            suggestions=[writer.choose_text("My hours per project", "ساعاتي لكل مشروع")],
        )
    points = await sum_member_minutes(context, period)
    scope = context.describe_scope(period)
    if not context.project:
        scope = writer.choose_text(" on the projects you lead", " في المشاريع التي تقودها") + scope
    subject = (
        isolate_text(context.person.display_name)
        if context.person
        else writer.choose_text("Your team", "فريقك")
    )
    sources = [cite_item("project", project.id, project.name) for project in led_projects[:MAX_LISTED_ITEMS]]
    if not points:
        summary = writer.choose_text(
            f"{subject} logged no time{scope}.", f"لا توجد ساعات مسجّلة لدى {subject}{scope}."
        )
        return AssistantAnswer(summary=summary, sources=sources)
    total = writer.format_duration(sum(minutes for _, minutes in points))
    title = Phrase("Hours per person", "الساعات لكل عضو")
    return AssistantAnswer(
        summary=writer.choose_text(
            f"{subject} logged {total}{scope}.", f"بلغت ساعات {subject} {total}{scope}."
        ),
        emphasis=total,
        chart=None
        if context.person
        else build_hours_chart(context, title, period, merge_smallest(context, points), "bar"),
        sources=sources,
    )
