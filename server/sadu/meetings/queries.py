import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, time

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_

from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.meetings.access import select_meetings
from sadu.meetings.models import Meeting, MeetingParticipant
from sadu.meetings.schemas import Attendee, AvailabilityQuery, MeetingDetails, MeetingTime
from sadu.users.access import get_organization
from sadu.users.models import User
from sadu.users.schemas import UserSummary

SORT_KEY_ADAPTER = TypeAdapter(tuple[MeetingTime, uuid.UUID])


def build_meeting_details(meeting: Meeting, attendees: list[Attendee]) -> MeetingDetails:
    return MeetingDetails(
        id=meeting.id,
        title=meeting.title,
        agenda=meeting.agenda,
        start_at=meeting.start_at,
        end_at=meeting.end_at,
        join_opens_at=meeting.join_opens_at,
        room_name=meeting.room_name,
        reminder_min=meeting.reminder_min,
        organizer_id=meeting.organizer_id,
        participant_ids=[attendee.id for attendee in attendees],
        attendees=sorted(attendees, key=lambda attendee: attendee.id != meeting.organizer_id),
        is_cancelled=meeting.cancelled_at is not None,
    )


async def load_meeting_details(transaction: Transaction, meetings: Sequence[Meeting]) -> list[MeetingDetails]:
    rows = await transaction.session.execute(
        select(MeetingParticipant, User)
        .join(User)
        .where(MeetingParticipant.meeting_id.in_([meeting.id for meeting in meetings]))
        .order_by(User.display_name, User.id)
    )
    attendees_by_meeting = defaultdict(list)
    for participant, user in rows:
        attendee = Attendee(**dict(UserSummary.model_validate(user)), response=participant.response)
        attendees_by_meeting[participant.meeting_id].append(attendee)
    return [build_meeting_details(meeting, attendees_by_meeting[meeting.id]) for meeting in meetings]


async def list_upcoming_meetings(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[MeetingDetails]:
    """List the meetings of today, in the organization's time zone, and later ones."""
    zone_info = (await get_organization(transaction, user)).zone_info
    midnight = datetime.combine(transaction.now.astimezone(zone_info).date(), time(), zone_info)
    query = (
        select_meetings(user)
        .where(Meeting.cancelled_at.is_(None), Meeting.end_at > midnight)
        .order_by(Meeting.start_at, Meeting.id)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        query = query.where(tuple_(Meeting.start_at, Meeting.id) > decode_cursor(cursor, SORT_KEY_ADAPTER))
    rows = (await transaction.session.scalars(query)).all()
    meetings, next_cursor = split_page(rows, lambda meeting: (meeting.start_at, meeting.id))
    return Page(items=await load_meeting_details(transaction, meetings), next_cursor=next_cursor)


async def list_busy_user_ids(
    transaction: Transaction, user: User, availability_query: AvailabilityQuery
) -> list[uuid.UUID]:
    query = (
        select(MeetingParticipant.user_id)
        .distinct()
        .join(Meeting)
        .where(
            MeetingParticipant.user_id.in_([user.id, *availability_query.participant_ids]),
            MeetingParticipant.response != "declined",
            Meeting.organization_id == user.organization_id,
            Meeting.id != availability_query.ignored_meeting_id,
            Meeting.cancelled_at.is_(None),
            Meeting.start_at < availability_query.end_at,
            Meeting.end_at > availability_query.start_at,
        )
    )
    return list(await transaction.session.scalars(query))


async def list_participants(transaction: Transaction, meeting: Meeting) -> list[User]:
    query = select(User).join(MeetingParticipant).where(MeetingParticipant.meeting_id == meeting.id)
    return list(await transaction.session.scalars(query))
