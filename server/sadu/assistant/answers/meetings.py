"""Meetings and missed calls."""

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from sadu.assistant.answers.context import AnswerContext, cite_item
from sadu.assistant.answers.wording import Noun
from sadu.assistant.schemas import AssistantAnswer, AssistantListItem
from sadu.calls.access import select_missed_calls
from sadu.calls.models import Call
from sadu.core.formatting import isolate_text
from sadu.meetings.access import select_attended_meetings
from sadu.meetings.models import Meeting, MeetingParticipant
from sadu.meetings.queries import list_participants
from sadu.timesheets.calendar import DAY, MINUTE
from sadu.users.models import User

MEETINGS = Noun("meeting", "meetings", "اجتماع واحد", "اجتماعان", "اجتماعات", "اجتماعًا", "اجتماع")
MISSED_CALLS = Noun(
    "missed call",
    "missed calls",
    "مكالمة فائتة واحدة",
    "مكالمتان فائتتان",
    "مكالمات فائتة",
    "مكالمة فائتة",
    "مكالمة فائتة",
)
MAX_NAMED_PARTICIPANTS = 8


def select_asked_meetings(context: AnswerContext) -> Select[Meeting]:
    query = select_attended_meetings(context.user).order_by(Meeting.start_at, Meeting.title)
    if context.person is None:
        return query
    other = aliased(MeetingParticipant)
    shared_ids = select(other.meeting_id).where(
        other.user_id == context.person.id, other.response != "declined"
    )
    return query.where(Meeting.id.in_(shared_ids))


def describe_person(context: AnswerContext, english_preposition: str, arabic_preposition: str) -> str:
    if context.person is None:
        return ""
    preposition = context.writer.choose_text(english_preposition, arabic_preposition)
    return f" {preposition} {isolate_text(context.person.display_name)}"


def describe_meeting_time(context: AnswerContext, meeting: Meeting) -> str:
    writer = context.writer
    return f"{writer.format_moment(meeting.start_at)} – {writer.format_clock_time(meeting.end_at)}"


async def answer_meetings_list(context: AnswerContext) -> AssistantAnswer:
    default_name = "last_7_days" if context.interpretation.is_past_tense else "next_7_days"
    writer, period = context.writer, context.get_period(default_name, is_future=True)
    rows, total_count = await context.fetch_listed_rows(
        select_asked_meetings(context).where(period.build_time_condition(Meeting.start_at, writer.zone))
    )
    scope = describe_person(context, "with", "مع") + context.describe_scope(period)
    if not rows:
        return AssistantAnswer(
            summary=writer.choose_text(f"You have no meetings{scope}.", f"ليست لديك اجتماعات{scope}.")
        )
    count = writer.format_count(total_count, MEETINGS)
    if period.end < writer.today:
        summary = writer.choose_text(f"You had {count}{scope}.", f"كان لديك {count}{scope}.")
    else:
        summary = writer.choose_text(f"You have {count}{scope}.", f"لديك {count}{scope}.")
    return AssistantAnswer(
        summary=summary + context.describe_truncation(total_count),
        emphasis=count,
        items=[
            AssistantListItem(title=meeting.title, detail=describe_meeting_time(context, meeting))
            for meeting, _ in rows
        ],
        sources=[cite_item("meeting", meeting.id, meeting.title) for meeting, _ in rows],
    )


async def describe_next_meeting(context: AnswerContext, meeting: Meeting) -> AssistantAnswer:
    writer, time_left = context.writer, meeting.start_at - context.transaction.now
    title, start = isolate_text(meeting.title), writer.format_moment(meeting.start_at)
    company = describe_person(context, "with", "مع")
    if time_left.total_seconds() <= 0:
        summary = writer.choose_text(
            f"{title} is on now. It started {start}.", f"اجتماع {title} منعقد الآن، وقد بدأ {start}."
        )
    else:
        duration = writer.format_duration(time_left // MINUTE)
        countdown = writer.choose_text(f", in {duration}", f"، بعد {duration}") if time_left < DAY else ""
        summary = writer.choose_text(
            f"Your next meeting{company} is {title}, {start}{countdown}.",
            f"اجتماعك القادم{company} هو {title}، {start}{countdown}.",
        )
    participants = await list_participants(context.transaction, meeting)
    names = sorted(isolate_text(user.display_name) for user in participants if user.id != context.user.id)
    guests = writer.join_names(names) if 0 < len(names) <= MAX_NAMED_PARTICIPANTS else None
    return AssistantAnswer(
        summary=summary,
        emphasis=start,
        items=[
            AssistantListItem(
                title=meeting.title,
                detail=writer.join_details(describe_meeting_time(context, meeting), guests),
            )
        ],
        sources=[cite_item("meeting", meeting.id, meeting.title)],
    )


async def answer_meeting_next(context: AnswerContext) -> AssistantAnswer:
    """The first meeting that has not ended, within the period if the question has one."""
    query = select_asked_meetings(context).where(Meeting.end_at > context.transaction.now)
    period = context.get_period("today", is_future=True) if context.interpretation.period else None
    if period:
        query = query.where(period.build_time_condition(Meeting.start_at, context.writer.zone))
    if meeting := await context.session.scalar(query.limit(1)):
        return await describe_next_meeting(context, meeting)
    scope = describe_person(context, "with", "مع") + context.describe_scope(period)
    return AssistantAnswer(
        summary=context.writer.choose_text(
            f"You have no upcoming meetings{scope}.", f"ليست لديك اجتماعات قادمة{scope}."
        )
    )


async def answer_missed_calls(context: AnswerContext) -> AssistantAnswer:
    writer, period = context.writer, context.get_period("last_7_days")
    query = (
        select_missed_calls(context.user)
        .add_columns(User)
        .join(User, User.id == Call.caller_id)
        .where(period.build_time_condition(Call.created_at, writer.zone))
        .order_by(Call.created_at.desc())
    )
    rows, total_count = await context.fetch_listed_rows(
        query.where(User.id == context.person.id) if context.person else query
    )
    scope = describe_person(context, "from", "من") + context.describe_scope(period)
    if not rows:
        return AssistantAnswer(
            summary=writer.choose_text(
                f"You have no missed calls{scope}.", f"ليست لديك مكالمات فائتة{scope}."
            )
        )
    count = writer.format_count(total_count, MISSED_CALLS)
    callers = {caller.id: caller.display_name for _, caller, _ in rows}
    return AssistantAnswer(
        summary=writer.choose_text(f"You have {count}{scope}.", f"لديك {count}{scope}.")
        + context.describe_truncation(total_count),
        emphasis=count,
        items=[
            AssistantListItem(title=caller.display_name, detail=writer.format_moment(call.created_at))
            for call, caller, _ in rows
        ],
        sources=[cite_item("person", caller_id, name) for caller_id, name in callers.items()],
    )
