"""The state of the user's timesheets and timer."""

from sqlalchemy import func, select

from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext, cite_item, shorten_text
from sadu.assistant.answers.date_ranges import DateRange, format_dates
from sadu.assistant.answers.hours import cite_week
from sadu.assistant.answers.wording import Phrase
from sadu.assistant.schemas import AssistantAnswer, AssistantListItem
from sadu.core.formatting import format_minutes, isolate_text
from sadu.projects.access import select_projects
from sadu.projects.models import Project
from sadu.timesheets.access import select_own_time_entries, select_running_timer
from sadu.timesheets.calendar import DAY, MINUTE
from sadu.timesheets.models import TimeEntry, Timesheet, TimesheetReview, TimesheetState
from sadu.timesheets.weeks import find_timesheet

STATE_PHRASES: dict[TimesheetState, Phrase] = {
    "draft": Phrase("not submitted yet", "مسودة لم تُرسل بعد"),
    "submitted": Phrase("waiting for approval", "بانتظار الاعتماد"),
    "approved": Phrase("approved", "معتمد"),
    "rejected": Phrase("rejected", "مرفوض"),
}
UNSETTLED_STATES: frozenset[TimesheetState] = frozenset({"submitted", "rejected"})


def describe_own_scope(context: AnswerContext) -> str:
    """A sentence that precedes the answer if the question names a colleague."""
    if set(context.interpretation.person_ids) <= {context.user.id}:
        return ""
    return context.writer.choose_text("I can check only your own. ", "يمكنني الاطلاع على ما يخصك فقط. ")


async def list_asked_timesheets(context: AnswerContext) -> list[Timesheet]:
    """The newest weeks of the period. With no period, this week and the last, which may await a decision."""
    period = context.get_period("last_8_days")
    day = max(period.start, min(period.end, context.writer.today))
    timesheets: list[Timesheet] = []
    while day >= period.start and len(timesheets) < MAX_LISTED_ITEMS:
        timesheets.append(await find_timesheet(context.transaction, context.user, day))
        day = timesheets[-1].week_start - DAY
    return timesheets


async def describe_timesheet(context: AnswerContext, timesheet: Timesheet) -> AssistantListItem:
    writer = context.writer
    minutes = await context.session.scalar(
        select_own_time_entries(context.user)
        .where(TimeEntry.date.between(timesheet.week_start, timesheet.week_end))
        .with_only_columns(func.sum(TimeEntry.minutes))
    )
    comment = None
    if timesheet.state == "rejected":
        comment = await context.session.scalar(
            select(TimesheetReview.comment).where(
                TimesheetReview.timesheet_id == timesheet.id, TimesheetReview.state == "rejected"
            )
        )
    return AssistantListItem(
        title=format_dates(DateRange("week", timesheet.week_start, timesheet.week_end), writer),
        detail=writer.join_details(
            writer.choose_text(*STATE_PHRASES[timesheet.state]),
            format_minutes(minutes or 0, writer.language),
            isolate_text(shorten_text(comment)) if comment else None,
        ),
    )


async def answer_timesheet_status(context: AnswerContext) -> AssistantAnswer:
    writer = context.writer
    timesheets = await list_asked_timesheets(context)
    items = [await describe_timesheet(context, timesheet) for timesheet in timesheets]
    # A week that awaits a decision or a correction matters more than the current draft.
    index = next((index for index, item in enumerate(timesheets) if item.state in UNSETTLED_STATES), 0)
    week, state = items[index].title, writer.choose_text(*STATE_PHRASES[timesheets[index].state])
    return AssistantAnswer(
        summary=describe_own_scope(context)
        + writer.choose_text(f"Your timesheet for {week} is {state}.", f"سجل ساعاتك لأسبوع {week} {state}."),
        emphasis=state,
        items=items,
        sources=[
            cite_week(context, timesheet.week_start).model_copy(update={"title": item.title})
            for timesheet, item in zip(timesheets, items, strict=True)
        ],
    )


async def answer_timer_status(context: AnswerContext) -> AssistantAnswer:
    writer = context.writer
    timer = await context.session.scalar(select_running_timer(context.user))
    if timer is None:
        summary = writer.choose_text("You have no timer running.", "ليس لديك مؤقت يعمل الآن.")
        return AssistantAnswer(summary=describe_own_scope(context) + summary)
    project = await context.session.scalar(
        select_projects(context.user).where(Project.id == timer.project_id)
    )
    elapsed = writer.format_duration(max(0, (context.transaction.now - timer.started_at) // MINUTE))
    start = writer.format_moment(timer.started_at)
    scope = f" {writer.choose_text('on', 'على')} {isolate_text(project.name)}" if project else ""
    return AssistantAnswer(
        summary=describe_own_scope(context)
        + writer.choose_text(
            f"Your timer has been running{scope} for {elapsed}, since {start}.",
            f"مؤقتك يعمل{scope} منذ {elapsed}، وقد بدأ {start}.",
        ),
        emphasis=elapsed,
        sources=[cite_item("project", project.id, project.name)] if project else [],
    )
